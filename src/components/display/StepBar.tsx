import {STATUS_SEQUENCE, type RequestStatus} from '@permea/domain';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {REQUEST_STATUS_STYLES} from './RequestStatusChip';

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

type RequestStepBarProps = {status: RequestStatus; isOnGradient?: boolean};

export function RequestStepBar({status, isOnGradient = false}: RequestStepBarProps) {
  return (
    <StepBar
      stepCount={STATUS_SEQUENCE.length}
      completedCount={STATUS_SEQUENCE.indexOf(status) + 1}
      color={isOnGradient ? 'onGradientAccent' : REQUEST_STATUS_STYLES[status].variant}
      trackColor={isOnGradient ? 'onGradientContainer' : 'border'}
    />
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: spacing.xs},
  step: {flex: 1, height: 5, borderRadius: radius.pill},
});
