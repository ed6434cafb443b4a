import { subMinutes } from 'date-fns/subMinutes';
import type { VehicleRow } from '../database/schema';

const REACHABILITY_TIMEOUT_MINUTES = 2;

/** Returns whether the latest report of `vehicle` is recent enough to finish a trip or to send a lock command on. */
export function isReachable(vehicle: Pick<VehicleRow, 'reportedAt'>, now: Date): boolean {
  return vehicle.reportedAt !== null && vehicle.reportedAt >= subMinutes(now, REACHABILITY_TIMEOUT_MINUTES);
}
