import { calculateDistanceMeters, type Position } from '@garbi/shared';
import { minutesInHour } from 'date-fns/constants';

/** The assumed ratio of the road distance to the straight line. */
const DETOUR_FACTOR = 1.3;
/** The first kilometres are on city streets, and the rest on ring roads and motorways. */
const URBAN_DISTANCE_KM = 5;
const URBAN_SPEED_KMH = 22;
const INTERURBAN_SPEED_KMH = 60;
/** Unplugging, putting on the helmet, parking and plugging in are billed too. */
const HANDLING_MINUTES = 4;

export function estimateRideMinutes(from: Position, to: Position): number {
  const distanceKm = (calculateDistanceMeters(from, to) / 1000) * DETOUR_FACTOR;
  const urbanKm = Math.min(distanceKm, URBAN_DISTANCE_KM);
  const ridingHours = urbanKm / URBAN_SPEED_KMH + (distanceKm - urbanKm) / INTERURBAN_SPEED_KMH;
  return Math.ceil(ridingHours * minutesInHour) + HANDLING_MINUTES;
}
