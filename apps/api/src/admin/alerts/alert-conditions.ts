import { LONG_TRIP_HOURS, type AlertType } from '@garbi/shared/admin/alerts';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { eq, lt, sql, type SQL } from 'drizzle-orm';
import { carParks, tripEvents, trips, vehicles } from '../../database/schema';
import { RIDING_ZONE } from '../../riding-zone/riding-zone';
import { MAX_TELEMETRY_AGE_MINUTES } from '../../vehicles/availability';

const MAX_METERS_PER_DEGREE = 112_000;

function matchInsideRing(ring: readonly number[][]): SQL {
  return sql`point(${vehicles.lon}, ${vehicles.lat}) <@ ${ring.flat().join(',')}::polygon`;
}

/**
 * In SQL, so that listing alerts does not load the whole fleet. The first ring of a GeoJSON polygon is its outline,
 * and the others are holes.
 */
const IS_OUTSIDE_ZONE = sql.join(
  RIDING_ZONE.coordinates.map((ring, index) =>
    index === 0 ? sql`not ${matchInsideRing(ring)}` : matchInsideRing(ring),
  ),
  sql` or `,
);

/** Holds for most of the fleet, and costs a small fraction of `IS_OUTSIDE_ZONE`. */
const IS_IN_ITS_CAR_PARK = sql`
  (abs(${vehicles.lat} - ${carParks.lat}) + abs(${vehicles.lon} - ${carParks.lon})) * ${MAX_METERS_PER_DEGREE}
    <= ${carParks.geofenceRadiusMeters}`;

const HAS_REFUSED_FINISH = sql`(
  select count(*) > 0 from ${tripEvents}
  where ${tripEvents.tripId} = ${trips.id} and ${tripEvents.type} in ('finish_refused', 'lock_refused')
)`;

type TripAlertType = 'unable_to_finish' | 'long_trip';

/** Returns the conditions on an unfinished row of `trips`. */
export function buildTripConditions(now: Date): Record<TripAlertType, SQL> {
  return {
    unable_to_finish: sql`${trips.id} is not null and ${trips.state} = 'active' and ${HAS_REFUSED_FINISH}`,
    long_trip: lt(trips.startAt, subHours(now, LONG_TRIP_HOURS)),
  };
}

/** Returns the conditions on `vehicles` left-joined to their `carParks`. */
export function buildVehicleConditions(now: Date): Record<Exclude<AlertType, TripAlertType>, SQL> {
  const { state, reportedAt, isLocked, isPluggedIn } = vehicles;
  return {
    unlocked_without_trip: sql`not ${isLocked} and ${state} <> 'in_trip'`,
    outside_zone: sql`case when ${IS_IN_ITS_CAR_PARK} then false else ${IS_OUTSIDE_ZONE} end`,
    silent: sql`${reportedAt} is null or ${reportedAt} <= ${subMinutes(now, MAX_TELEMETRY_AGE_MINUTES)}`,
    parked_unplugged: sql`
      not ${isPluggedIn} and ${reportedAt} is not null and ${state} not in ('in_trip', 'maintenance')`,
    in_maintenance: eq(state, 'maintenance'),
  };
}
