import { METERS_PER_LATITUDE_DEGREE, type Position } from '@garbi/shared';
import { MIN_MAP_ZOOM } from '../../services/map-overlays';
import type { MapCamera } from '../../services/map-view';

/** Plaça de Catalunya. */
export const BARCELONA_CENTER: Position = { lat: 41.387, lon: 2.17 };

/** At zoom 0, the 360 degrees of longitude are 512 points wide. Each zoom level doubles that. */
const POINTS_PER_DEGREE = 512 / 360;

/** Room for the pins at the edges. */
const MARGIN_POINTS = 48;
const MIN_FITTED_POINTS = 32;

interface Size {
  width: number;
  height: number;
}

function measureRange(values: number[]): { middle: number; span: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { middle: (minimum + maximum) / 2, span: maximum - minimum };
}

function calculateZoom(spanDegrees: number, sizePoints: number): number {
  return Math.log2(Math.max(sizePoints, MIN_FITTED_POINTS) / (spanDegrees * POINTS_PER_DEGREE));
}

function getMercatorScale(latitude: number): number {
  return 1 / Math.cos((latitude * Math.PI) / 180);
}

/** Returns the zoom at which `distanceMeters` at `latitude` spans `sizePoints`. */
export function calculateZoomForDistance(
  distanceMeters: number,
  latitude: number,
  sizePoints: number,
): number {
  return calculateZoom(
    (distanceMeters / METERS_PER_LATITUDE_DEGREE) * getMercatorScale(latitude),
    sizePoints,
  );
}

/** Returns the closest camera, up to `maxZoom`, that shows all `positions` in `size`. With none, it shows Barcelona. */
export function fitCamera(positions: readonly Position[], size: Size, maxZoom: number): MapCamera {
  if (positions.length === 0) return { center: BARCELONA_CENTER, zoom: maxZoom };

  const latitudes = measureRange(positions.map(({ lat }) => lat));
  const longitudes = measureRange(positions.map(({ lon }) => lon));
  const zoom = Math.min(
    calculateZoom(longitudes.span, size.width - 2 * MARGIN_POINTS),
    calculateZoom(latitudes.span * getMercatorScale(latitudes.middle), size.height - 2 * MARGIN_POINTS),
    maxZoom,
  );
  return { center: { lat: latitudes.middle, lon: longitudes.middle }, zoom: Math.max(zoom, MIN_MAP_ZOOM) };
}
