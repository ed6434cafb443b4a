import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { MandateProvider } from '../adapters/mandate-provider';
import { Database } from '../database/database';
import { mandates, payments, trips } from '../database/schema';
import { JobScheduler } from '../jobs/job-scheduler';
import { PaymentSchedulingService } from './payment-scheduling.service';
import { lockMandateOwner } from './rider-mandate';

const MAX_PAYMENTS_PER_RUN = 500;

@Injectable()
export class PaymentQueueService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly mandateProvider: MandateProvider,
    private readonly jobScheduler: JobScheduler,
    private readonly paymentScheduling: PaymentSchedulingService,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob('queuePendingPayments', (now) => this.queuePendingPayments(now));
  }

  /** Claims no rows: `queuePayment` is idempotent, so a second process or a restart only repeats a call. */
  private async queuePendingPayments(now: Date): Promise<void> {
    const unqueuedPayments = await this.database
      .select({
        paymentId: payments.id,
        amountCents: payments.amountCents,
        createdAt: payments.createdAt,
        mandateReference: mandates.reference,
        userId: trips.userId,
      })
      .from(payments)
      .innerJoin(trips, eq(trips.id, payments.tripId))
      .leftJoin(mandates, eq(mandates.id, payments.mandateId))
      .where(and(eq(payments.state, 'pending'), isNull(payments.queuedAt)))
      .limit(MAX_PAYMENTS_PER_RUN);

    for (const { userId, mandateReference, ...payment } of unqueuedPayments) {
      if (mandateReference === null) {
        await this.reconcileRider(userId);
        continue;
      }
      await this.mandateProvider.queuePayment({ ...payment, mandateReference });
      await this.database.update(payments).set({ queuedAt: now }).where(eq(payments.id, payment.paymentId));
    }
  }

  /** A payment has no mandate when the rider's mandate failed during the trip. */
  private reconcileRider(userId: string): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await lockMandateOwner(transaction, userId);
      await this.paymentScheduling.reconcilePayments(transaction, userId);
    });
  }
}
