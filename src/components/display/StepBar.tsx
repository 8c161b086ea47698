import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';

type Props = {stepCount: number; completedCount: number; color: ColorName; trackColor: ColorName};

/** Decorative: the text beside it states the step. */
export function StepBar({stepCount, completedCount, color, trackColor}: Props) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.step,
            {backgroundColor: colors[index < completedCount ? color : trackColor]},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: spacing.xs},
  step: {flex: 1, height: 5, borderRadius: radius.pill},
});
