import type { Batch, EntryOutcome } from '@garbi/shared/admin/collections';
import type { BadgeProps } from '../../ui/Badge';

export const OUTCOME_BADGES: Record<EntryOutcome, BadgeProps> = {
  amount_mismatch: { label: 'Amount too low', tone: 'warning' },
  unmatched: { label: 'Unmatched', tone: 'warning' },
  failed: { label: 'Failed', tone: 'error' },
  confirmed: { label: 'Paid', tone: 'success' },
  unchanged: { label: 'No change', tone: 'neutral' },
};

export function countSubmittedPayments({ paymentCount, confirmedCount, failedCount }: Batch): number {
  return paymentCount - confirmedCount - failedCount;
}

export function getBatchBadge(batch: Batch): BadgeProps {
  if (countSubmittedPayments(batch) === 0) return { label: 'Processed', tone: 'success' };
  return batch.sentAt ? { label: 'Sent', tone: 'info' } : { label: 'Not sent', tone: 'warning' };
}
