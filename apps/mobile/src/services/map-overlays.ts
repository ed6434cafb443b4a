import { toCoordinates, type Position } from '@garbi/shared';
import type { LineString } from 'geojson';

export const MIN_MAP_ZOOM = 8;
export const MAX_MAP_ZOOM = 18;

/** Dash lengths are multiples of `width`. With round caps, a dash of length 0 is a dot. */
export const WALKING_PATH_LINE = { width: 5, dashes: [0, 2] };
export const RIDING_ZONE_LINE = { width: 2.5, dashes: [3, 2] };

export function toLineString(path: readonly Position[]): LineString {
  return { type: 'LineString', coordinates: path.map(toCoordinates) };
}

export function toPosition([lon = 0, lat = 0]: readonly number[]): Position {
  return { lat, lon };
}
