import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR } from '@/theme/metrics';

/** The inset of iOS has empty space above the home indicator. Android's can be a button bar. */
const INSET_OFFSET = Platform.OS === 'android' ? SPACING.sm : -SPACING.sm;

/** Returns the distance from the bottom edge at which floating controls sit. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + INSET_OFFSET, TAB_BAR.minBottomMargin);
}

/** Returns the bottom padding that keeps scrolled content clear of the tab bar or home indicator. */
export function useBottomClearance(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + SPACING.lg + (isInsideTabs ? TAB_BAR.height : 0);
}
