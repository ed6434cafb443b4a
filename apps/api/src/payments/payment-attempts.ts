import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../database/database';
import { payments, refunds, trips, type MandateRow, type TripRow } from '../database/schema';
import type { DirectDebitNotice } from '../emails/rider-email';
import { calculateAnnouncedDate } from './collection-dates';
import { setTripPaymentState } from './trip-payment-state';

interface PaymentAttempt {
  tripId: string;
  amountCents: number;
  mandate: MandateRow | null;
  createdAt: Date;
}

interface OutstandingTrip {
  trip: TripRow;
  amountCents: number;
}

/** Inserts the trip's next pending payment. Returns the debit to announce, or `null` without a `mandate`. */
export async function insertPaymentAttempt(
  transaction: Transaction,
  { tripId, amountCents, mandate, createdAt }: PaymentAttempt,
): Promise<DirectDebitNotice | null> {
  const debit = mandate && {
    maskedIban: mandate.maskedIban,
    mandateReference: mandate.reference,
    collectionDate: calculateAnnouncedDate(createdAt),
  };
  const attemptCount = await transaction.$count(payments, eq(payments.tripId, tripId));
  await transaction.insert(payments).values({
    tripId,
    amountCents,
    createdAt,
    state: 'pending',
    attemptNumber: attemptCount + 1,
    mandateId: mandate?.id,
    announcedDate: debit?.collectionDate,
  });
  await setTripPaymentState(transaction, [tripId], { state: 'pending', changedAt: createdAt });
  return debit;
}

/**
 * Deletes the trip's unsubmitted payment. A new amount or account is a new payment with a new identifier, so a
 * provider that holds the old instruction can no longer submit it.
 */
export async function withdrawPendingPayment(transaction: Transaction, tripId: string): Promise<void> {
  await transaction.delete(payments).where(and(eq(payments.tripId, tripId), eq(payments.state, 'pending')));
}

/** Returns the trips whose latest attempt failed. Each owes its total plus any refund paid before the return. */
export function listOutstandingTrips(executor: QueryExecutor, userId: string): Promise<OutstandingTrip[]> {
  return executor
    .select({
      trip: trips,
      amountCents: sql<number>`${trips.totalCents} + coalesce(${refunds.amountCents}, 0)`,
    })
    .from(trips)
    .leftJoin(refunds, eq(refunds.tripId, trips.id))
    .where(and(eq(trips.userId, userId), eq(trips.paymentState, 'failed')))
    .orderBy(trips.endAt);
}
