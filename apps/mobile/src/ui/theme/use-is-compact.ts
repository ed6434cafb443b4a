import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 720;

/** Returns whether the screen is short for the rider's text size. Header panels and titles then shrink. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}
