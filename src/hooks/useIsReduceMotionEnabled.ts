import {AccessibilityInfo} from 'react-native';
import {create} from 'zustand';

export const useIsReduceMotionEnabled = create<boolean>(setIsEnabled => {
  AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
  return false;
});
