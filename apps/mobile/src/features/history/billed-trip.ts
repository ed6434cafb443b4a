import { BILLED_TRIP_STATES, type CarParkSummary, type PaymentState, type Trip } from '@garbi/shared';
import type { Translate } from '../../i18n/translate';
import type { StatusBadgeProps } from '../../ui/StatusBadge';
import type { Tone } from '../../ui/theme/tones';

export type BilledTrip = Trip & { startAt: string; endAt: string; endCarPark: CarParkSummary };

type ChargeStatus = PaymentState | 'disputed' | 'free';

const STATUS_TONES: Record<ChargeStatus, Tone> = {
  pending: 'warning',
  submitted: 'warning',
  confirmed: 'primary',
  failed: 'error',
  disputed: 'warning',
  free: 'neutral',
};

export function isBilledTrip(trip: Trip): trip is BilledTrip {
  return BILLED_TRIP_STATES.some((state) => state === trip.state);
}

function getChargeStatus({ state, totalCents, paymentState }: Trip): ChargeStatus {
  if (state === 'disputed') return 'disputed';
  return totalCents === 0 ? 'free' : paymentState;
}

export function getChargeBadge(trip: Trip, t: Translate): StatusBadgeProps {
  const status = getChargeStatus(trip);
  return { label: t(`history.chargeStatuses.${status}`), tone: STATUS_TONES[status] };
}

export function canDisputeTrip({ state, disputedAt, totalCents }: Trip): boolean {
  return state === 'completed' && disputedAt === null && totalCents > 0;
}
