import { darkColors, lightColors, type Colors } from '@garbi/shared';
import { useThemeName } from '@tamagui/core';

export function useIsDarkTheme(): boolean {
  return useThemeName() === 'dark';
}

/** Returns the theme's colour values, for components that do not accept Tamagui tokens. */
export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}
