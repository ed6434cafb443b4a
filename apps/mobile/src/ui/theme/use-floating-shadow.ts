import { darkColors, FLOATING_SHADOW } from '@garbi/shared';
import { useIsDarkTheme } from './use-colors';

const DARK_OUTLINE = `0px 0px 0px 1px ${darkColors.border}`;

/** Returns the `boxShadow` of a floating element. It is an outline in the dark theme, where a shadow is invisible. */
export function useFloatingShadow(): string {
  return useIsDarkTheme() ? DARK_OUTLINE : FLOATING_SHADOW;
}
