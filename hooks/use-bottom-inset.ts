import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

/** The bottom padding that ends scrolling content above the floating tab bar or the home bar. */
export function useBottomInset(): number {
  const safeAreaInset = useSafeAreaInsets().bottom;
  return (useContext(BottomTabBarHeightContext) ?? safeAreaInset) + SPACING.lg;
}
