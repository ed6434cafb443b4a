import { useIsDarkTheme } from '../theme/use-colors';

/** The colours of depicted objects, which are the same in both themes. */
export const PALETTE = {
  black: '#15201F',
  darkGrey: '#3B4A4A',
  grey: '#8A9A9A',
  lightGrey: '#C9D4D4',
  white: '#FFFFFF',
  deepTeal: '#06342F',
  darkTeal: '#008C79',
  teal: '#00B39A',
  lightTeal: '#4AD6C0',
  yellow: '#FFCF3F',
  lightYellow: '#FFF6D0',
  orange: '#FF7A59',
  blue: '#2563C9',
  lightBlue: '#8FD8E8',
} as const;

interface SceneryColors {
  sky: string;
  backdrop: string;
  ground: string;
}

const LIGHT_SCENERY: SceneryColors = { sky: '#E3F6F2', backdrop: '#C2EBE3', ground: '#A3DED3' };
/** Lighter than the dark theme's panels, so that the motorbike's black parts stay visible. */
const DARK_SCENERY: SceneryColors = { sky: '#2A6B63', backdrop: '#357D74', ground: '#429086' };

export function useSceneryColors(): SceneryColors {
  return useIsDarkTheme() ? DARK_SCENERY : LIGHT_SCENERY;
}
