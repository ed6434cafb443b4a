import type { MapState } from '@rnmapbox/maps';
import { useEffect, useRef } from 'react';
import { toPosition } from '../map-overlays';
import type { MapViewProps } from '../map-view';

const MOVE_END_DELAY_MS = 120;

/** Returns a handler for `onCameraChanged`. Mapbox's `onMapIdle` also waits for tiles, which would delay the pins. */
export function useMapboxCameraEvents({ onGesture, onMoveEnd }: MapViewProps): (state: MapState) => void {
  const moveEndTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const wasGestureActive = useRef(false);

  useEffect(() => () => clearTimeout(moveEndTimer.current), []);

  return ({ gestures: { isGestureActive }, properties: { center, zoom } }) => {
    if (isGestureActive && !wasGestureActive.current) onGesture();
    wasGestureActive.current = isGestureActive;

    clearTimeout(moveEndTimer.current);
    moveEndTimer.current = setTimeout(() => {
      wasGestureActive.current = false;
      onMoveEnd({ center: toPosition(center), zoom });
    }, MOVE_END_DELAY_MS);
  };
}
