import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../theme/metrics';

/** Returns the distance that a bottom control keeps from the screen's edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, sizes.tabBarInset);
}

/** Returns padding that lets scrolling content clear the system bar and the floating tab bar. */
export function useContentPadding(): ViewStyle {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: useBottomInset() + (isInsideTabs ? sizes.tabBar + spacing.lg : spacing.xs),
  };
}
