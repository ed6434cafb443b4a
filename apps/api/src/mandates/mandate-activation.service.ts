import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { MandateProvider } from '../adapters/mandate-provider';
import { Database } from '../database/database';
import { mandates, type MandateRow } from '../database/schema';
import { JobScheduler } from '../jobs/job-scheduler';
import { PaymentSchedulingService } from '../payments/payment-scheduling.service';
import { lockMandateOwner, updateMandateStatus } from '../payments/rider-mandate';

@Injectable()
export class MandateActivationService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly mandateProvider: MandateProvider,
    private readonly jobScheduler: JobScheduler,
    private readonly paymentScheduling: PaymentSchedulingService,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob('refreshPendingMandates', () => this.refreshPendingMandates());
  }

  /** Applies the provider's decision on a pending mandate, if it has made one. */
  async refreshMandate({ id, userId, reference }: MandateRow): Promise<void> {
    const status = await this.mandateProvider.getStatus(reference);
    if (status !== 'active' && status !== 'failed') return;

    await this.database.transaction(async (transaction) => {
      await lockMandateOwner(transaction, userId);
      const [mandate] = await transaction.select().from(mandates).where(eq(mandates.id, id));
      if (mandate?.state !== 'pending') return;

      if (status === 'active') {
        await transaction
          .update(mandates)
          .set({ state: 'replaced' })
          .where(and(eq(mandates.userId, userId), eq(mandates.state, 'active')));
      }
      await transaction.update(mandates).set({ state: status }).where(eq(mandates.id, id));
      await updateMandateStatus(transaction, userId);
      await this.paymentScheduling.reconcilePayments(transaction, userId);
    });
  }

  private async refreshPendingMandates(): Promise<void> {
    const pendingMandates = await this.database.select().from(mandates).where(eq(mandates.state, 'pending'));
    for (const mandate of pendingMandates) await this.refreshMandate(mandate);
  }
}
