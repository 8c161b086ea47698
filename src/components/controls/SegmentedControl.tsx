import {StyleSheet, View} from 'react-native';
import {radius, sizes, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../display/AppText';
import {TAB_ROLE, Touchable} from './Touchable';

export type Option<Value> = {value: Value; label: string};

type Props<Value> = {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: Props<Value>) {
  const {colors, cardElevation} = useTheme();
  const selectedStyle = {backgroundColor: colors.surfaceRaised, boxShadow: cardElevation.boxShadow};
  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: colors.surfaceInset, borderColor: colors.border}]}
    >
      {options.map(({value, label}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText
              weight={500}
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: 2, borderWidth: 1, borderRadius: radius.sheet},
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.hero,
  },
});
