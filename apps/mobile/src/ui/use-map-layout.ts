import { sizes, spacing } from '@garbi/shared';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TOP_CONTROLS_HEIGHT = sizes.button + 2 * spacing.sm;

/** Mapbox's terms require its logo and attribution button to stay visible. */
const ATTRIBUTION_HEIGHT = 32;

interface MapLayout {
  /** The distance from the top edge to the bottom of the controls that float over a map. */
  topInset: number;
  maxSheetHeight: number;
}

export function useMapLayout(): MapLayout {
  const topInset = useSafeAreaInsets().top + TOP_CONTROLS_HEIGHT;
  return { topInset, maxSheetHeight: useWindowDimensions().height - topInset - ATTRIBUTION_HEIGHT };
}
