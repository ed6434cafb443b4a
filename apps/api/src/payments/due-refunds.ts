import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { payments, refunds, trips } from '../database/schema';
import { recordTripEvent } from '../trips/record-trip-event';

/**
 * Records a refund for each trip whose confirmed payment exceeds its total. A trip that already has a refund is
 * skipped: its retry after a late return exceeds the total by exactly the refunded amount.
 */
export async function insertDueRefunds(
  transaction: Transaction,
  tripIds: string[],
  createdAt: Date,
): Promise<void> {
  const overpaidTrips = await transaction
    .select({ tripId: trips.id, totalCents: trips.totalCents, collectedCents: payments.amountCents })
    .from(trips)
    .innerJoin(payments, and(eq(payments.tripId, trips.id), eq(payments.state, 'confirmed')))
    .leftJoin(refunds, eq(refunds.tripId, trips.id))
    .where(and(inArray(trips.id, tripIds), gt(payments.amountCents, trips.totalCents), isNull(refunds.id)));

  for (const { tripId, totalCents, collectedCents } of overpaidTrips) {
    await transaction.insert(refunds).values({ tripId, amountCents: collectedCents - totalCents, createdAt });
    await recordTripEvent(transaction, { tripId, type: 'payment_changed', detail: 'refund_due', createdAt });
  }
}

/** A returned debit gives the rider the whole amount back, so no refund of it remains due. */
export async function cancelUnpaidRefunds(transaction: Transaction, tripIds: string[]): Promise<void> {
  await transaction.delete(refunds).where(and(inArray(refunds.tripId, tripIds), isNull(refunds.paidAt)));
}
