import type { Database } from '@garbi/api/database/database';
import { carParks, tripEvents, trips } from '@garbi/api/database/schema/index';
import { sortByDistance, type Position } from '@garbi/shared';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { and, eq, gte } from 'drizzle-orm';
import { applyChanges, type SimulatedVehicle } from './simulated-vehicle';

const RIDE_DURATION_MS = 20_000;
const RIDE_BATTERY_USE_PCT = 4;
const PLUG_IN_DELAY_SECONDS = 3;

/** Returns the nearest car park whose geofence does not contain `origin`, or `origin` when there is none. */
async function findDestination(database: Database, origin: Position): Promise<Position> {
  const nearbyCarParks = sortByDistance(await database.select().from(carParks), origin);
  const { lat, lon } =
    nearbyCarParks.find((carPark) => carPark.distanceMeters > carPark.geofenceRadiusMeters) ?? origin;
  return { lat, lon };
}

/** The simulated rider plugs in shortly after the app first tells them to. */
async function findPlugInTime(
  database: Database,
  vehicleId: string,
  rideStartAt: Date,
): Promise<Date | undefined> {
  const [refusal] = await database
    .select({ createdAt: tripEvents.createdAt })
    .from(tripEvents)
    .innerJoin(trips, eq(trips.id, tripEvents.tripId))
    .where(
      and(
        eq(trips.vehicleId, vehicleId),
        eq(trips.state, 'active'),
        eq(tripEvents.detail, 'not_charging'),
        gte(tripEvents.createdAt, rideStartAt),
      ),
    )
    .orderBy(tripEvents.id)
    .limit(1);
  return refusal && addSeconds(refusal.createdAt, PLUG_IN_DELAY_SECONDS);
}

function interpolateValue(start: number, end: number, progress: number): number {
  return start + (end - start) * progress;
}

/** Returns `vehicle` unplugged and bound for the nearest other car park. */
export async function startRide(
  database: Database,
  vehicle: SimulatedVehicle,
  now: Date,
): Promise<SimulatedVehicle> {
  const origin = { lat: vehicle.lat, lon: vehicle.lon };
  const destination = await findDestination(database, origin);
  const ride = { origin, destination, startAt: now, startBatteryPct: vehicle.batteryPct };
  return applyChanges(vehicle, { isPluggedIn: false, ride }, now);
}

/** Returns `vehicle` as its ride leaves it at `now`. A plug-in that is due early skips the rest of the route. */
export async function advanceRide(
  database: Database,
  vehicle: SimulatedVehicle,
  now: Date,
): Promise<SimulatedVehicle> {
  if (!vehicle.ride) return vehicle;
  const { origin, destination, startAt, startBatteryPct } = vehicle.ride;

  const plugInAt = await findPlugInTime(database, vehicle.id, startAt);
  if (plugInAt && plugInAt <= now) {
    return applyChanges(
      vehicle,
      { ...destination, isMoving: false, isPluggedIn: true, ride: null },
      plugInAt,
    );
  }

  const progress = Math.min(1, differenceInMilliseconds(now, startAt) / RIDE_DURATION_MS);
  return {
    ...vehicle,
    lat: interpolateValue(origin.lat, destination.lat, progress),
    lon: interpolateValue(origin.lon, destination.lon, progress),
    batteryPct: Math.max(0, startBatteryPct - Math.round(RIDE_BATTERY_USE_PCT * progress)),
    isMoving: progress > 0 && progress < 1,
  };
}
