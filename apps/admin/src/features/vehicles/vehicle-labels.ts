import type { VehicleState } from '@garbi/shared';
import type { FleetVehicle } from '@garbi/shared/admin/fleet';
import type { BadgeProps } from '../../ui/Badge';

export const VEHICLE_STATE_BADGES: Record<VehicleState, BadgeProps> = {
  available: { label: 'Available', tone: 'success' },
  reserved: { label: 'Reserved', tone: 'info' },
  in_trip: { label: 'On a trip', tone: 'info' },
  charging_blocked: { label: 'Low battery', tone: 'warning' },
  maintenance: { label: 'Maintenance', tone: 'error' },
};

export function getVehicleBadge({ state, reportedAt }: FleetVehicle): BadgeProps {
  // A new vehicle has this state only because its battery is unknown.
  if (state === 'charging_blocked' && !reportedAt) return { label: 'Awaiting report', tone: 'neutral' };
  return VEHICLE_STATE_BADGES[state];
}
