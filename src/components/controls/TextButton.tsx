import {StyleSheet} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  isDisabled = false,
  accessibilityLabel = label,
}: Props) {
  const textColor = isDisabled ? 'neutral' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={18} color={textColor} />}
      <AppText weight={600} color={textColor} style={styles.label}>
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
    gap: spacing.xs,
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    // The touch target extends beyond the text without making its row taller.
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  label: {flexShrink: 1},
});
