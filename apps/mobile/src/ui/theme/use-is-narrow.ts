import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 330;

/** Returns whether the screen is narrow for the rider's text size. Rows then omit their pictures. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
