import { BILLED_TRIP_STATES } from '@garbi/shared';
import { and, eq, inArray, isNull, ne, type SQL } from 'drizzle-orm';
import type { PaymentEvent } from '../adapters/mandate-provider';
import type { Transaction } from '../database/database';
import { payments, refunds, trips } from '../database/schema';
import { cancelUnpaidRefunds, insertDueRefunds } from './due-refunds';
import { matchSubmittablePayments } from './submittable-payments';
import { setTripPaymentState, type PaymentStateChange } from './trip-payment-state';

interface PaymentTransition extends PaymentStateChange {
  state: PaymentEvent['state'];
}

/** What a payment must satisfy to enter each state. None admits a `failed` payment, so that state is final. */
const PRECONDITIONS: Record<PaymentEvent['state'], SQL | undefined> = {
  submitted: matchSubmittablePayments(),
  confirmed: eq(payments.state, 'submitted'),
  failed: ne(payments.state, 'failed'),
};

/** Locks in identifier order, so that transactions over several trips cannot deadlock each other. */
export async function lockTrips(transaction: Transaction, condition: SQL | undefined): Promise<void> {
  await transaction
    .select({ id: trips.id })
    .from(trips)
    .where(condition)
    .orderBy(trips.id)
    .for('no key update');
}

export function lockBilledTrips(transaction: Transaction, userId: string): Promise<void> {
  return lockTrips(transaction, and(eq(trips.userId, userId), inArray(trips.state, BILLED_TRIP_STATES)));
}

/** A trip that was corrected to zero owes nothing once its debit fails, unless that debit was also refunded. */
async function confirmTripsWithNothingDue(
  transaction: Transaction,
  tripIds: string[],
  changedAt: Date,
): Promise<void> {
  const settledTrips = await transaction
    .select({ id: trips.id })
    .from(trips)
    .leftJoin(refunds, eq(refunds.tripId, trips.id))
    .where(and(inArray(trips.id, tripIds), eq(trips.totalCents, 0), isNull(refunds.id)));
  const settledTripIds = settledTrips.map(({ id }) => id);
  await setTripPaymentState(transaction, settledTripIds, { state: 'confirmed', changedAt });
}

/** Applies `transition` to those of `paymentIds` that allow it, and returns their identifiers. */
export async function transitionPayments(
  transaction: Transaction,
  paymentIds: string[],
  transition: PaymentTransition,
): Promise<string[]> {
  const { state, reasonCode, changedAt } = transition;
  const isSelected = inArray(payments.id, paymentIds);
  const selectedTripIds = transaction.select({ id: payments.tripId }).from(payments).where(isSelected);
  await lockTrips(transaction, inArray(trips.id, selectedTripIds));

  const changedPayments = await transaction
    .update(payments)
    .set({ state, failureReasonCode: reasonCode })
    .from(trips)
    .where(and(isSelected, eq(trips.id, payments.tripId), PRECONDITIONS[state]))
    .returning({ id: payments.id, tripId: payments.tripId });

  const tripIds = changedPayments.map(({ tripId }) => tripId);
  await setTripPaymentState(transaction, tripIds, transition);
  if (state === 'confirmed') await insertDueRefunds(transaction, tripIds, changedAt);
  if (state === 'failed') {
    await cancelUnpaidRefunds(transaction, tripIds);
    await confirmTripsWithNothingDue(transaction, tripIds, changedAt);
  }
  return changedPayments.map(({ id }) => id);
}
