import { distance } from '@turf/distance';
import type { Position } from '../contracts/fields';
import { MAX_START_DISTANCE_METERS } from './limits';

export const METERS_PER_LATITUDE_DEGREE = 111_195;

const WALKING_METERS_PER_MINUTE = 80;

/** Returns `position` in GeoJSON order. */
export function toCoordinates(position: Position): [lon: number, lat: number] {
  return [position.lon, position.lat];
}

export function calculateDistanceMeters(from: Position, to: Position): number {
  return distance(toCoordinates(from), toCoordinates(to), { units: 'meters' });
}

export function isWithinStartDistance(riderPosition: Position, carPark: Position): boolean {
  return calculateDistanceMeters(riderPosition, carPark) <= MAX_START_DISTANCE_METERS;
}

/** Returns `items`, nearest to `origin` first, each with its `distanceMeters`. */
export function sortByDistance<T extends Position>(
  items: readonly T[],
  origin: Position,
): (T & { distanceMeters: number })[] {
  return items
    .map((item) => ({ ...item, distanceMeters: calculateDistanceMeters(origin, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function estimateWalkingSeconds(distanceMeters: number): number {
  return Math.round((distanceMeters / WALKING_METERS_PER_MINUTE) * 60);
}

/** Returns whole minutes for display, at least 1. */
export function estimateWalkingMinutes(distanceMeters: number): number {
  return Math.max(1, Math.round(distanceMeters / WALKING_METERS_PER_MINUTE));
}
