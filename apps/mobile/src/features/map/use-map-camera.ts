import type { Position } from '@garbi/shared';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapCamera, MapInsets } from '../../services/map-view';
import { fitCamera } from './fit-camera';

export const STREET_ZOOM = 15.5;

/** The map keeps `positions` in view until the rider moves it, and again whenever `key` changes. */
export interface MapFocus {
  key: string;
  positions: readonly Position[];
  maxZoom?: number;
}

interface MapCameraState {
  fittedCamera: MapCamera;
  camera: MapCamera | null;
  /** Replaces the fitted camera until the focus key changes. `null` leaves the map where it is. */
  overrideCamera: (camera: MapCamera | null) => void;
}

/** `sideInsetPoints` is extra room at the left and right edges. */
export function useMapCamera(focus: MapFocus, insets: MapInsets, sideInsetPoints: number): MapCameraState {
  const { width, height } = useWindowDimensions();
  const [cameraOverride, overrideCamera] = useState<MapCamera | null>();
  const [focusKey, setFocusKey] = useState(focus.key);
  if (focus.key !== focusKey) {
    setFocusKey(focus.key);
    overrideCamera(undefined);
  }

  const visibleSize = { width: width - 2 * sideInsetPoints, height: height - insets.top - insets.bottom };
  const { center, zoom } = fitCamera(focus.positions, visibleSize, focus.maxZoom ?? STREET_ZOOM);
  const { lat, lon } = center;
  const fittedCamera = useMemo(() => ({ center: { lat, lon }, zoom }), [lat, lon, zoom]);

  return {
    fittedCamera,
    camera: cameraOverride === undefined ? fittedCamera : cameraOverride,
    overrideCamera,
  };
}
