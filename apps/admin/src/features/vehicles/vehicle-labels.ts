import type { VehicleState } from '@garbi/shared';
import type { BadgeProps } from '../../ui/Badge';

export const VEHICLE_STATE_BADGES: Record<VehicleState, BadgeProps> = {
  available: { label: 'Available', tone: 'success' },
  reserved: { label: 'Reserved', tone: 'info' },
  in_trip: { label: 'On a trip', tone: 'info' },
  charging_blocked: { label: 'Low battery', tone: 'warning' },
  maintenance: { label: 'Maintenance', tone: 'error' },
};
