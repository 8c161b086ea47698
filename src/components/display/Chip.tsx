import {StyleSheet, View} from 'react-native';
import type {ColorName, ColorVariant} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export type StatusStyle = {icon: IconName; variant: ColorVariant};

type Props = StatusStyle & {label: string; fill?: ColorName};

export function Chip({icon, variant, label, fill = `${variant}Container`}: Props) {
  const {colors} = useTheme();
  return (
    <View style={[styles.chip, {backgroundColor: colors[fill]}]}>
      <Icon name={icon} size={15} color={variant} />
      <AppText variant="caption" weight={500} color={variant} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1},
});
