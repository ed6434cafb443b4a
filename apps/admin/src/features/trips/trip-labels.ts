import type { PaymentState, TripState } from '@garbi/shared';
import type { BadgeProps } from '../../ui/Badge';

export const TRIP_STATE_BADGES: Record<TripState, BadgeProps> = {
  unlocking: { label: 'Unlocking', tone: 'info' },
  active: { label: 'In progress', tone: 'info' },
  ending: { label: 'Locking', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  disputed: { label: 'Disputed', tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const PAYMENT_BADGES: Record<PaymentState, BadgeProps> = {
  pending: { label: 'Pending', tone: 'neutral' },
  submitted: { label: 'Submitted', tone: 'info' },
  confirmed: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

export function formatRoute(startCarParkName: string, endCarParkName: string | null | undefined): string {
  return endCarParkName ? `${startCarParkName} to ${endCarParkName}` : `From ${startCarParkName}`;
}
