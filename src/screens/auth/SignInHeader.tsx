import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AssetArt} from '../../components/artwork/AssetArt';
import {WaveBackground} from '../../components/artwork/WaveBackground';
import {TextButton} from '../../components/controls/TextButton';
import {AppText} from '../../components/display/AppText';
import {BrandHeader} from '../../components/layout/BrandHeader';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {selectLanguage, useLanguage} from '../../store/settingsStore';
import {gradients} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';

const MIN_WINDOW_HEIGHT_FOR_TAGLINE = 660;

/** Omits the tagline when the form needs its space: small window, large text or open keyboard. */
export function SignInHeader() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {width, height, fontScale} = useWindowDimensions();
  const isFocused = useIsFocused();
  const otherLanguage = useLanguage() === 'en' ? 'hi' : 'en';
  const hasTagline = !useIsKeyboardVisible() && height / fontScale >= MIN_WINDOW_HEIGHT_FOR_TAGLINE;

  return (
    <View style={[styles.header, {paddingTop: insets.top + spacing.lg}]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <WaveBackground />
      <BrandHeader
        color="onGradient"
        trailing={
          <TextButton
            icon="translate"
            color="onGradient"
            label={t(`profile.languages.${otherLanguage}`)}
            onPress={() => selectLanguage(otherLanguage)}
          />
        }
      />
      {hasTagline && (
        <View style={styles.taglineRow}>
          <AppText
            variant="display"
            color="onGradient"
            allowFontScaling={false}
            style={styles.tagline}
          >
            {t('auth.signIn.tagline')}
          </AppText>
          <AssetArt type="ro_system" size={Math.min(136, width / 3)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The gradient continues behind the rounded corners of the panel below.
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: radius.sheet + 20,
    marginBottom: -radius.sheet,
    backgroundColor: gradients.hero.end,
  },
  taglineRow: {flexDirection: 'row', alignItems: 'center'},
  tagline: {flex: 1},
});
