import { sizes, spacing } from '@garbi/shared';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapInsets } from '../services/map-view';

const TOP_CONTROLS_HEIGHT = sizes.button + 2 * spacing.sm;

/** Mapbox's terms require its logo and attribution button to stay visible. */
const ATTRIBUTION_HEIGHT = 32;

/** Above a tall sheet, the map also uses the space between the top controls to reach this height. */
const MIN_VISIBLE_MAP_HEIGHT = 72;

function useTopControlsInset(): number {
  return useSafeAreaInsets().top + TOP_CONTROLS_HEIGHT;
}

export function useMaxSheetHeight(): number {
  return useWindowDimensions().height - useTopControlsInset() - ATTRIBUTION_HEIGHT;
}

export function useMapInsets(bottomInset: number): MapInsets {
  const maxTopInset = useWindowDimensions().height - bottomInset - MIN_VISIBLE_MAP_HEIGHT;
  return { top: Math.min(useTopControlsInset(), maxTopInset), bottom: bottomInset };
}
