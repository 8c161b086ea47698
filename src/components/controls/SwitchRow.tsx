import type {ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useAnimatedNumber} from '../../hooks/useAnimatedNumber';
import {radius, sizes, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {AppText} from '../display/AppText';
import {Touchable} from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type Props = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  leading?: ReactNode;
  isDisabled?: boolean;
};

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({label, isOn, onChange, leading, isDisabled = false}: Props) {
  const {colors} = useTheme();
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {leading}
      <AppText variant="strong" weight={400} style={styles.label}>
        {label}
      </AppText>
      <View
        style={[
          styles.track,
          {backgroundColor: isOn ? colors.primary : colors.inputBorder},
          isDisabled && styles.disabled,
        ]}
      >
        <Animated.View
          style={[styles.thumb, {backgroundColor: colors.onPrimary, transform: [{translateX}]}]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  label: {flex: 1},
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill},
  disabled: {opacity: 0.4},
});
