import {
  calculateDistanceMeters,
  estimateWalkingSeconds,
  toCoordinates,
  type Position,
  type WalkingRoute,
} from '@garbi/shared';
import { bearing } from '@turf/bearing';

const DEGREES_IN_CIRCLE = 360;

/** Returns the straight line between `from` and `to`. */
export function calculateWalkingRoute(from: Position, to: Position): WalkingRoute {
  const distanceMeters = Math.round(calculateDistanceMeters(from, to));
  const signedBearingDegrees = Math.round(bearing(toCoordinates(from), toCoordinates(to)));
  return {
    distanceMeters,
    durationSeconds: estimateWalkingSeconds(distanceMeters),
    bearingDegrees: (signedBearingDegrees + DEGREES_IN_CIRCLE) % DEGREES_IN_CIRCLE,
    path: [from, to],
  };
}
