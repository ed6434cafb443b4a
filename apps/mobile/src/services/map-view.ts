import type { Position, RidingZone } from '@garbi/shared';
import type { ReactElement } from 'react';

export interface MapMarker {
  id: string;
  position: Position;
  /** The point of `element` that lies on `position`. */
  anchor: 'bottom' | 'center';
  /** Draws the marker above the others. */
  isRaised?: boolean;
  /** Without it, touches pass through the marker. */
  isInteractive?: boolean;
  element: ReactElement;
}

export interface MapCamera {
  center: Position;
  zoom: number;
}

/** The heights, in points, that other content covers at the top and bottom of the map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  /** Where the map starts. */
  initialCamera: MapCamera;
  /** The map moves here, centred between `insets`, when either changes. With `null` it stays where it is. */
  camera: MapCamera | null;
  insets: MapInsets;
  /** `false` under another screen, where a native map may stop loading. */
  isVisible: boolean;
  markers: readonly MapMarker[];
  walkingPath?: readonly Position[];
  ridingZone?: RidingZone;
  /** Called when the rider pans or zooms. */
  onGesture: () => void;
  /** Called when any movement ends. */
  onMoveEnd: (camera: MapCamera) => void;
  /** Without tiles, the markers show over a plain background. */
  onTileAvailabilityChange?: (areTilesAvailable: boolean) => void;
  onPress?: () => void;
}
