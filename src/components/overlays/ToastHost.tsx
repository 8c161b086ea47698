import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {radius, sizes, spacing} from '../../theme/metrics';
import {ThemeContext, themes, useTheme} from '../../theme/theme';
import type {ToastOptions} from '../../utils/showToast';
import {TextButton} from '../controls/TextButton';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';

const TOAST_ICONS: Record<ToastOptions['variant'], IconName> = {
  success: 'check-circle',
  danger: 'alert-circle',
  info: 'information',
};

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  message: ({isVisible, props}) => isVisible && <ToastCard {...props} />,
};

/** Shows toasts under the header, clear of the keyboard, the footer and the header's buttons. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    // Dark in both themes, so that a toast stands out from the cards under it.
    <ThemeContext value={themes.dark}>
      <Toast config={toastConfig} topOffset={insets.top + sizes.touchTarget + spacing.xl} />
    </ThemeContext>
  );
}

function ToastCard({variant, message, onRetry}: ToastOptions) {
  const {t} = useTranslation();
  const {colors, overlayElevation} = useTheme();
  return (
    <View
      role="alert"
      style={[
        styles.card,
        overlayElevation,
        {backgroundColor: colors.surfaceRaised, borderColor: colors.inputBorder},
      ]}
    >
      <Icon name={TOAST_ICONS[variant]} color={variant} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {onRetry && <TextButton label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    marginHorizontal: spacing.lg,
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  message: {flex: 1},
});
