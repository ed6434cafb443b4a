import { toCoordinates } from '@garbi/shared';
import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../map-overlays';
import type { MapCamera, MapInsets, MapViewProps } from '../map-view';

const MOVE_DURATION_MS = 450;

function toCameraStop({ center, zoom }: MapCamera, insets: MapInsets): CameraStop {
  return {
    centerCoordinate: toCoordinates(center),
    zoomLevel: zoom,
    padding: { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: 0, paddingRight: 0 },
  };
}

type MapboxCameraProps = Pick<MapViewProps, 'initialCamera' | 'camera' | 'insets'>;

export function MapboxCamera({ initialCamera, camera, insets }: MapboxCameraProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [initialStop] = useState(() => toCameraStop(initialCamera, insets));
  return (
    <Camera
      {...(camera && toCameraStop(camera, insets))}
      defaultSettings={initialStop}
      minZoomLevel={MIN_MAP_ZOOM}
      maxZoomLevel={MAX_MAP_ZOOM}
      animationMode="easeTo"
      animationDuration={isMotionReduced ? 0 : MOVE_DURATION_MS}
    />
  );
}
