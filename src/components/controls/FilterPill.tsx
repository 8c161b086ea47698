import {StyleSheet, type AccessibilityProps} from 'react-native';
import {radius, sizes, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {AppText} from '../display/AppText';
import {Icon} from '../display/Icon';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** An `option` is one of a radio group; a `menu` opens a list of options. */
  kind?: 'option' | 'menu';
  accessibilityLabel?: string;
};

export function FilterPill({
  label,
  isSelected,
  onPress,
  kind = 'option',
  accessibilityLabel = label,
}: Props) {
  const {colors} = useTheme();
  const textColor = isSelected ? 'onPrimary' : 'text';
  const roleProps: AccessibilityProps =
    kind === 'option' ? {role: 'radio', 'aria-checked': isSelected} : {};
  return (
    <Touchable
      {...roleProps}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[
        styles.pill,
        isSelected
          ? {backgroundColor: colors.primary, borderColor: colors.primary}
          : {backgroundColor: colors.surface, borderColor: colors.border},
      ]}
    >
      {kind === 'menu' && <Icon name="filter-variant" size={18} color={textColor} />}
      <AppText variant="label" color={textColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {kind === 'menu' && <Icon name="chevron-down" size={18} color={textColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1},
});
