import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ScreenGradient} from '../../components/artwork/ScreenGradient';
import {Button} from '../../components/controls/Button';
import {EmptyView} from '../../components/feedback/EmptyView';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';

// Not built on Screen, whose Offline banner reads data that may have caused the crash.
export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <SafeAreaView style={[styles.screen, {backgroundColor: colors.background}]}>
      <ScreenGradient />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyView
          artwork="error"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button icon="restart" label={t('common.crash.restart')} onPress={resetErrorBoundary} />
        </EmptyView>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
});
