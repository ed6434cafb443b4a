import type { CollectionsSummary, PaymentTotals } from '@garbi/shared/admin/collections';
import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { payments, trips } from '../database/schema';
import { IS_TRIP_DISPUTED, matchSubmittablePayments } from '../payments/submittable-payments';

async function sumPayments(database: Database, condition: SQL | undefined): Promise<PaymentTotals> {
  const totalCents = sql`coalesce(sum(${payments.amountCents}), 0)`.mapWith(Number);
  return getSingleRow(
    await database.select({ paymentCount: count(), totalCents }).from(payments).where(condition),
  );
}

export async function sumUnsettledPayments(database: Database): Promise<CollectionsSummary> {
  // Few trips are disputed, so listing them is faster than joining each payment to its trip.
  const disputedTripIds = database.select({ id: trips.id }).from(trips).where(IS_TRIP_DISPUTED);
  const isDisputed = inArray(payments.tripId, disputedTripIds);
  const isPending = eq(payments.state, 'pending');
  return {
    ready: await sumPayments(database, matchSubmittablePayments(isDisputed)),
    disputed: await sumPayments(database, and(isPending, isDisputed)),
    submitted: await sumPayments(database, eq(payments.state, 'submitted')),
  };
}
