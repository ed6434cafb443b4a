import { useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';

export const HIDDEN_TAB_BAR_STYLE = { display: 'none' } as const;

/** Lets a tab screen hide the floating tab bar, for example under a sheet. */
export function useTabBarVisibility(isVisible: boolean): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isVisible ? undefined : HIDDEN_TAB_BAR_STYLE });
  }, [navigation, isVisible]);
}
