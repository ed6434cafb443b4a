import { describeReasonCode } from '@garbi/shared/admin/reason-codes';
import type { TripEventType } from '@garbi/shared/admin/trip-events';
import type { TripEvent } from '@garbi/shared/admin/trips';
import {
  Ban,
  Check,
  Flag,
  Landmark,
  LockOpen,
  Scale,
  Smartphone,
  TriangleAlert,
  type LucideIcon,
} from 'lucide-react';
import type { Tone } from '../../ui/tone';

export const EVENT_STYLES: Record<TripEventType, { title: string; icon: LucideIcon; tone: Tone }> = {
  created: { title: 'Rider pressed Unlock', icon: Smartphone, tone: 'neutral' },
  unlock_failed: { title: 'Unlock failed', icon: TriangleAlert, tone: 'error' },
  started: { title: 'Motorbike unlocked', icon: LockOpen, tone: 'success' },
  cancelled: { title: 'Cancelled at no cost', icon: Ban, tone: 'neutral' },
  finish_refused: { title: 'Finish refused', icon: TriangleAlert, tone: 'error' },
  finish_accepted: { title: 'Finish accepted', icon: Flag, tone: 'success' },
  lock_refused: { title: 'Motorbike refused to lock', icon: TriangleAlert, tone: 'error' },
  completed: { title: 'Trip completed', icon: Check, tone: 'success' },
  disputed: { title: 'Rider disputed the charge', icon: Scale, tone: 'warning' },
  dispute_resolved: { title: 'Dispute resolved', icon: Scale, tone: 'success' },
  payment_changed: { title: 'Payment', icon: Landmark, tone: 'info' },
};

const DETAIL_DESCRIPTIONS: Partial<Record<string, string>> = {
  failure: 'The motorbike refused the command',
  timeout: 'The motorbike did not answer',
  rider: 'By the rider',
  automatic: 'Automatically',
  support: 'By staff',
  vehicle_unreachable: 'The motorbike was not reporting',
  outside_car_park: 'The motorbike was outside a car park',
  not_charging: 'The motorbike was not charging',
  lock_unconfirmed: 'The lock was not confirmed, so the motorbike went to maintenance',
  upheld: 'The charge was upheld',
  corrected: 'The end time was corrected',
  pending: 'Waiting for collection',
  submitted: 'Submitted to the bank',
  confirmed: 'Paid',
  failed: 'Failed',
  refund_due: 'A refund became due',
  refund_paid: 'The refund was paid',
};

export function describeEventDetail({ detail }: TripEvent): string | null {
  if (!detail) return null;
  // A failed payment has the bank's reason after a colon.
  const [code = '', reasonCode] = detail.split(':');
  const description = DETAIL_DESCRIPTIONS[code] ?? code;
  return reasonCode ? `${description}: ${describeReasonCode(reasonCode)}` : description;
}
