import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useIsReduceMotionEnabled} from './useIsReduceMotionEnabled';

const DURATION_MS = 260;

/** Returns a value that eases from `initialValue` to each `targetValue`, or jumps under Reduce Motion. */
export function useAnimatedNumber(targetValue: number, initialValue = targetValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isReduceMotionEnabled = useIsReduceMotionEnabled();

  useEffect(() => {
    if (isReduceMotionEnabled) {
      value.setValue(targetValue);
      return;
    }
    Animated.timing(value, {
      toValue: targetValue,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [value, targetValue, isReduceMotionEnabled]);

  return value;
}
