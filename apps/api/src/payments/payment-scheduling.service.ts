import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import type { Transaction } from '../database/database';
import { payments, trips, type MandateRow, type TripRow } from '../database/schema';
import { EmailOutbox } from '../emails/email-outbox';
import { getTripPeriod } from './get-trip-period';
import { insertPaymentAttempt, listOutstandingTrips, withdrawPendingPayment } from './payment-attempts';
import { lockBilledTrips, transitionPayments } from './payment-transitions';
import { findActiveMandate } from './rider-mandate';

const NO_MANDATE_CODE = 'MD01';

@Injectable()
export class PaymentSchedulingService {
  constructor(
    private readonly clock: Clock,
    private readonly emailOutbox: EmailOutbox,
  ) {}

  /**
   * Schedules everything that the rider owes on their active mandate. Without one, fails their unsubmitted payments.
   * The caller holds the lock of `lockMandateOwner`.
   */
  async reconcilePayments(transaction: Transaction, userId: string): Promise<void> {
    await lockBilledTrips(transaction, userId);
    const mandate = await findActiveMandate(transaction, userId);
    const unsubmittedPayments = await transaction
      .select({
        id: payments.id,
        mandateId: payments.mandateId,
        amountCents: payments.amountCents,
        trip: trips,
      })
      .from(payments)
      .innerJoin(trips, eq(trips.id, payments.tripId))
      .where(and(eq(trips.userId, userId), eq(payments.state, 'pending')));

    if (!mandate) {
      const paymentIds = unsubmittedPayments.map(({ id }) => id);
      const changedAt = this.clock.getNow();
      await transitionPayments(transaction, paymentIds, {
        state: 'failed',
        reasonCode: NO_MANDATE_CODE,
        changedAt,
      });
      return;
    }

    const paymentsOnOtherMandates = unsubmittedPayments.filter(({ mandateId }) => mandateId !== mandate.id);
    const outstandingTrips = await listOutstandingTrips(transaction, userId);
    for (const { trip, amountCents } of [...paymentsOnOtherMandates, ...outstandingTrips]) {
      await this.reschedulePayment(transaction, trip, amountCents, mandate);
    }
  }

  /** Replaces the trip's unsubmitted or failed payment with a new one, and sends its pre-notification. */
  async reschedulePayment(
    transaction: Transaction,
    trip: TripRow,
    amountCents: number,
    mandate: MandateRow | null,
  ): Promise<void> {
    await withdrawPendingPayment(transaction, trip.id);
    const createdAt = this.clock.getNow();
    const debit = await insertPaymentAttempt(transaction, {
      tripId: trip.id,
      amountCents,
      mandate,
      createdAt,
    });
    if (!debit) return;

    await this.emailOutbox.enqueueEmail(transaction, trip.userId, {
      kind: 'payment_scheduled',
      tripStartAt: getTripPeriod(trip).startAt,
      amountCents,
      debit,
    });
  }
}
