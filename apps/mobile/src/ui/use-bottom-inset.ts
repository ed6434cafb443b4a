import { spacing } from '@garbi/shared';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 60;

/** The iOS inset includes a margin. Android's ends at the edge of the navigation bar. */
const NAVIGATION_BAR_MARGIN = Platform.OS === 'android' ? spacing.sm : 0;

/** Returns the distance that content keeps from the bottom edge, clear of the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + NAVIGATION_BAR_MARGIN, spacing.lg);
}

/** Returns the distance from the bottom edge to the top of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT;
}
