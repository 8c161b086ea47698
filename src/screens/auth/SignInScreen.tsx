import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Divider} from '../../components/display/Divider';
import {UrgentHelpRow} from '../../components/display/UrgentHelpRow';
import {Banner} from '../../components/feedback/Banner';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {useBottomInset} from '../../components/layout/contentInsets';
import {useSessionStore} from '../../store/sessionStore';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {SignInForm} from './SignInForm';
import {SignInHeader} from './SignInHeader';

export function SignInScreen() {
  const {t} = useTranslation();
  const backgroundColor = useTheme().colors.surface;
  const paddingBottom = useBottomInset();
  const isSessionExpired = useSessionStore(state => state.endReason === 'expired');

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, {backgroundColor}]}>
      <SignInHeader />
      <View style={[styles.panel, {backgroundColor}]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, {paddingBottom}]}
        >
          <OfflineBanner />
          {isSessionExpired && (
            <Banner
              variant="warning"
              icon="clock-alert-outline"
              message={t('errors.session_expired')}
            />
          )}
          <SignInForm />
          <View style={styles.footer}>
            <Divider />
            <UrgentHelpRow subtitle={t('auth.signIn.urgentHelp')} />
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  panel: {
    flex: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: {flexGrow: 1, gap: spacing.lg, padding: spacing.xl},
  footer: {marginTop: 'auto', gap: spacing.xs},
});
