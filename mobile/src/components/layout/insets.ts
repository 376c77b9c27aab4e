import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const useOnTab = () => useContext(BottomTabBarHeightContext) !== undefined;

/** The room that the home bar takes. On a tab, the tab bar has made it already. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useOnTab() ? 0 : bottom;
}
