import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the floating tab bar or the home indicator covers at the bottom of the page. */
export function useBottomClearance(): number {
  return Math.max(useContext(BottomTabBarHeightContext) ?? 0, useSafeAreaInsets().bottom);
}
