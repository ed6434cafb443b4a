import { MIN_RESERVABLE_BATTERY_PCT, type VehicleState } from '@garbi/shared';
import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { reservations, vehicles } from '../database/schema';

/** A vehicle that has sent no telemetry for this time is not offered. */
export const MAX_TELEMETRY_AGE_MINUTES = 10;

/** Returns the state of a vehicle that has no rider and is not in maintenance. */
export function buildParkedState(batteryPct: SQLWrapper = vehicles.batteryPct): SQL<VehicleState> {
  return sql`(
    case when ${batteryPct} < ${MIN_RESERVABLE_BATTERY_PCT} then 'charging_blocked' else 'available' end
  )::vehicle_state`;
}

/** Matches the vehicles that are offered at `now`. A reservation past `expiresAt` no longer holds its vehicle. */
export function matchReservableVehicles(now: Date | Placeholder): SQL<boolean> {
  return sql`(
    ${vehicles.isLocked}
    and ${vehicles.batteryPct} >= ${MIN_RESERVABLE_BATTERY_PCT}
    and ${vehicles.reportedAt} + make_interval(mins => ${MAX_TELEMETRY_AGE_MINUTES}) > ${now}
    and (
      ${vehicles.state} = 'available'
      or ${vehicles.id} in (
        select ${reservations.vehicleId} from ${reservations}
        where ${reservations.state} = 'active' and ${reservations.expiresAt} <= ${now}
      )
    )
  ) is true`;
}
