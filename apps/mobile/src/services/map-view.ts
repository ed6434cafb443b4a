import type { Position, RidingZone } from '@garbi/shared';
import type { ReactElement } from 'react';

export interface MapMarker {
  id: string;
  position: Position;
  /** The point of `element` that lies on `position`. */
  anchor: 'bottom' | 'center';
  element: ReactElement;
}

export interface MapCamera {
  center: Position;
  zoom: number;
  /** The points of the map that other content covers. `center` appears in the middle of the rest. */
  padding: { top: number; bottom: number };
}

export interface MapViewProps {
  /** The map moves whenever this is a new object. */
  camera: MapCamera;
  markers: readonly MapMarker[];
  walkingPath?: readonly Position[];
  ridingZone?: RidingZone;
  onZoomChange: (zoom: number) => void;
  /** Called when the tiles cannot be loaded. The markers then show over a plain background. */
  onTilesError: () => void;
  onPress?: () => void;
}
