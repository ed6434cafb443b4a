import type { PaymentState } from '@garbi/shared';
import { inArray } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { tripEvents, trips } from '../database/schema';

export interface PaymentStateChange {
  state: PaymentState;
  reasonCode?: string;
  changedAt: Date;
}

/** Sets `paymentState` on each trip, and appends the change to its event log. */
export async function setTripPaymentState(
  transaction: Transaction,
  tripIds: string[],
  { state, reasonCode, changedAt }: PaymentStateChange,
): Promise<void> {
  if (tripIds.length === 0) return;
  const detail = reasonCode ? `${state}:${reasonCode}` : state;
  await transaction.update(trips).set({ paymentState: state }).where(inArray(trips.id, tripIds));
  await transaction
    .insert(tripEvents)
    .values(
      tripIds.map((tripId) => ({ tripId, type: 'payment_changed' as const, detail, createdAt: changedAt })),
    );
}
