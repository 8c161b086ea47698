import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {radius, sizes} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {Icon, type IconName} from '../display/Icon';
import {Touchable} from './Touchable';

const VARIANT_COLORS: Record<
  'raised' | 'plain' | 'onGradient',
  {icon: ColorName; fill?: ColorName}
> = {
  raised: {icon: 'text', fill: 'surfaceRaised'},
  plain: {icon: 'textMuted'},
  onGradient: {icon: 'onGradient', fill: 'onGradientContainer'},
};

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isBusy?: boolean;
  isDisabled?: boolean;
  badge?: ReactNode;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'raised',
  isBusy = false,
  isDisabled = false,
  badge,
}: Props) {
  const {colors} = useTheme();
  const {icon: iconColor, fill} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && {backgroundColor: colors[fill]},
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon name={icon} color={iconColor} />
      )}
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: {opacity: 0.4},
});
