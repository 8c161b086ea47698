import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {radius, sizes, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSecondary' | 'onGradient';

const BUTTON_COLORS: Record<ButtonVariant | 'disabled', {fill: ColorName; text: ColorName}> = {
  primary: {fill: 'primary', text: 'onPrimary'},
  secondary: {fill: 'primaryContainer', text: 'primary'},
  danger: {fill: 'danger', text: 'onPrimary'},
  dangerSecondary: {fill: 'dangerContainer', text: 'danger'},
  onGradient: {fill: 'onGradient', text: 'gradientText'},
  disabled: {fill: 'neutralContainer', text: 'neutral'},
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const {colors} = useTheme();
  const {fill, text} = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, {backgroundColor: colors[fill]}, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={text} />}
      <AppText
        variant={isCompact ? 'label' : 'strong'}
        weight={600}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.button,
  },
  compact: {minHeight: sizes.touchTarget, borderRadius: radius.input},
  label: {flexShrink: 1},
});
