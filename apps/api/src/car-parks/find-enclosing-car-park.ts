import { sortByDistance, type Position } from '@garbi/shared';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { carParks, type CarParkRow } from '../database/schema';

const MIN_METERS_PER_LATITUDE_DEGREE = 110_000;

/** Returns the nearest car park whose geofence contains `position`. */
export async function findEnclosingCarPark(
  executor: QueryExecutor,
  position: Position,
): Promise<CarParkRow | undefined> {
  const northSouthMeters = sql`abs(${carParks.lat} - ${position.lat}) * ${MIN_METERS_PER_LATITUDE_DEGREE}`;
  const candidates = await executor
    .select()
    .from(carParks)
    .where(sql`${northSouthMeters} <= ${carParks.geofenceRadiusMeters}`);
  return sortByDistance(candidates, position).find(
    ({ distanceMeters, geofenceRadiusMeters }) => distanceMeters <= geofenceRadiusMeters,
  );
}
