import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/metrics';
import {AppText} from '../display/AppText';
import {Icon} from '../display/Icon';
import type {Option} from './SegmentedControl';
import {Touchable} from './Touchable';

export function RadioIndicator({isSelected}: {isSelected: boolean}) {
  return isSelected ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="circle-outline" color="inputBorder" />
  );
}

type Props<Value> = {
  accessibilityLabel: string;
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
};

export function RadioGroup<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      {options.map(({value, label}) => (
        <Touchable
          key={String(value)}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.option}
        >
          <RadioIndicator isSelected={value === selectedValue} />
          <AppText variant="strong" weight={400} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  label: {flex: 1},
});
