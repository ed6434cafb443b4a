import { ALERT_TYPES, LONG_TRIP_HOURS, type AlertType } from '@garbi/shared/admin/alerts';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { TripRow, VehicleRow } from '../../database/schema';
import { isInsideRidingZone } from '../../riding-zone/riding-zone';
import { MAX_TELEMETRY_AGE_MINUTES } from '../../vehicles/availability';

export interface VehicleStatus extends Pick<
  VehicleRow,
  'state' | 'reportedAt' | 'lat' | 'lon' | 'isLocked' | 'isPluggedIn'
> {
  /** The unfinished trip. */
  trip: Pick<TripRow, 'state' | 'startAt'> | null;
  hasRefusedFinish: boolean;
}

/** Returns the alerts that apply to `vehicle`, most urgent first. */
export function listAlertTypes(vehicle: VehicleStatus, now: Date): AlertType[] {
  const { state, trip, reportedAt } = vehicle;
  const conditions: Record<AlertType, boolean> = {
    unable_to_finish: trip?.state === 'active' && vehicle.hasRefusedFinish,
    unlocked_without_trip: !trip && !vehicle.isLocked,
    outside_zone: !isInsideRidingZone(vehicle),
    long_trip: (trip?.startAt ?? now) < subHours(now, LONG_TRIP_HOURS),
    silent: !reportedAt || reportedAt <= subMinutes(now, MAX_TELEMETRY_AGE_MINUTES),
    parked_unplugged: !trip && state !== 'maintenance' && reportedAt !== null && !vehicle.isPluggedIn,
    in_maintenance: state === 'maintenance',
  };
  return ALERT_TYPES.filter((type) => conditions[type]);
}
