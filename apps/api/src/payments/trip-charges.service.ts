import { Injectable } from '@nestjs/common';
import { and, eq, ne } from 'drizzle-orm';
import { endCarParks, startCarParks } from '../car-parks/trip-car-parks';
import { Clock } from '../adapters/clock';
import type { Transaction } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { mandates, payments, trips, vehicles, type TripRow } from '../database/schema';
import { EmailOutbox } from '../emails/email-outbox';
import type { DirectDebitNotice } from '../emails/rider-email';
import { insertDueRefunds } from './due-refunds';
import { getTripPeriod } from './get-trip-period';
import { insertPaymentAttempt, withdrawPendingPayment } from './payment-attempts';
import { PaymentSchedulingService } from './payment-scheduling.service';
import { findActiveMandate } from './rider-mandate';
import { setTripPaymentState } from './trip-payment-state';

/** Each method expects `transaction` to have locked the rider and the trip, and to have stored the new total. */
@Injectable()
export class TripChargesService {
  constructor(
    private readonly clock: Clock,
    private readonly emailOutbox: EmailOutbox,
    private readonly paymentScheduling: PaymentSchedulingService,
  ) {}

  /** Creates the payment of a completed trip and enqueues its receipt, which is the pre-notification. */
  async chargeTrip(transaction: Transaction, tripId: string): Promise<void> {
    const { trip, ...names } = getSingleRow(
      await transaction
        .select({
          trip: trips,
          plate: vehicles.plate,
          startCarParkName: startCarParks.name,
          endCarParkName: endCarParks.name,
        })
        .from(trips)
        .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
        .innerJoin(startCarParks, eq(startCarParks.id, trips.startCarParkId))
        .innerJoin(endCarParks, eq(endCarParks.id, trips.endCarParkId))
        .where(eq(trips.id, tripId)),
    );
    const debit = await this.insertFirstPayment(transaction, trip);

    await this.emailOutbox.enqueueEmail(transaction, trip.userId, {
      kind: 'trip_receipt',
      tripId,
      ...names,
      ...getTripPeriod(trip),
      insurance: trip.insurance,
      minutes: trip.minutes,
      perMinuteCents: trip.perMinuteCents,
      insuranceCentsPerMinute: trip.insuranceCentsPerMinute,
      debit,
    });
  }

  /**
   * Applies a dispute's decision, which keeps or lowers the total. A pending debit is announced again, because its date
   * may have passed. A submitted one cannot change, so its refund is recorded when the bank confirms it. A failed one
   * is retried at the new total by the next mandate.
   */
  async adjustCharge(transaction: Transaction, tripId: string): Promise<void> {
    const { trip, payment, mandate } = getSingleRow(
      await transaction
        .select({ trip: trips, payment: payments, mandate: mandates })
        .from(trips)
        .leftJoin(payments, and(eq(payments.tripId, trips.id), ne(payments.state, 'failed')))
        .leftJoin(mandates, eq(mandates.id, payments.mandateId))
        .where(eq(trips.id, tripId)),
    );
    if (payment?.state === 'submitted') return;
    if (payment?.state === 'confirmed') return insertDueRefunds(transaction, [tripId], this.clock.getNow());

    if (trip.totalCents === 0) {
      await withdrawPendingPayment(transaction, tripId);
      return this.confirmWithoutDebit(transaction, tripId);
    }
    if (payment) await this.paymentScheduling.reschedulePayment(transaction, trip, trip.totalCents, mandate);
  }

  private async insertFirstPayment(
    transaction: Transaction,
    trip: TripRow,
  ): Promise<DirectDebitNotice | null> {
    if (trip.totalCents === 0) {
      await this.confirmWithoutDebit(transaction, trip.id);
      return null;
    }
    return insertPaymentAttempt(transaction, {
      tripId: trip.id,
      amountCents: trip.totalCents,
      mandate: await findActiveMandate(transaction, trip.userId),
      createdAt: this.clock.getNow(),
    });
  }

  private confirmWithoutDebit(transaction: Transaction, tripId: string): Promise<void> {
    return setTripPaymentState(transaction, [tripId], { state: 'confirmed', changedAt: this.clock.getNow() });
  }
}
