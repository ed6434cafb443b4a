import type { MapState } from '@rnmapbox/maps';
import { useEffect, useRef } from 'react';
import { toPosition } from '../map-overlays';
import type { MapViewProps } from '../map-view';

const MOVE_END_DELAY_MS = 120;
const ZOOM_TOLERANCE = 0.01;

/** A double tap or two-finger tap zooms by one level, and Android does not report it as a gesture. */
function isTapZoom(requestedZoom: number, zoom: number): boolean {
  return Math.abs(Math.abs(zoom - requestedZoom) - 1) < ZOOM_TOLERANCE;
}

/** Returns a handler for `onCameraChanged`. Mapbox's `onMapIdle` also waits for tiles, which would delay the pins. */
export function useMapboxCameraEvents({
  camera,
  onGesture,
  onMoveEnd,
}: MapViewProps): (state: MapState) => void {
  const moveEndTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const wasGestureActive = useRef(false);

  useEffect(() => () => clearTimeout(moveEndTimer.current), []);

  return ({ gestures: { isGestureActive }, properties: { center, zoom } }) => {
    if (isGestureActive && !wasGestureActive.current) onGesture();
    wasGestureActive.current = isGestureActive;

    clearTimeout(moveEndTimer.current);
    moveEndTimer.current = setTimeout(() => {
      wasGestureActive.current = false;
      if (camera && isTapZoom(camera.zoom, zoom)) onGesture();
      onMoveEnd({ center: toPosition(center), zoom });
    }, MOVE_END_DELAY_MS);
  };
}
