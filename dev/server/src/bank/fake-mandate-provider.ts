import {
  MandateProvider,
  type PaymentEvent,
  type PaymentInstruction,
  type PaymentListener,
} from '@garbi/api/adapters/mandate-provider';
import { mandates } from '@garbi/api/database/schema/index';
import type { MandateStatus, PaymentState } from '@garbi/shared';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq, sql } from 'drizzle-orm';
import { pgSchema, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { SimulationContext } from '../simulation-context';
import { SAMPLE_REFERENCE_PREFIX } from './sample-mandate';

const ACTIVATION_DELAY_SECONDS = 3;
const SUBMISSION_DELAY_SECONDS = 2;
const CONFIRMATION_DELAY_SECONDS = 4;
const INSUFFICIENT_FUNDS_CODE = 'AM04';

const queuedPayments = pgSchema('dev').table('queued_payments', {
  paymentId: uuid().primaryKey(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});
type QueuedPayment = typeof queuedPayments.$inferSelect;

/** A bank that accepts every mandate and collects every payment within seconds, unless told to decline one. */
export class FakeMandateProvider extends MandateProvider {
  private paymentListener?: PaymentListener;

  private constructor(private readonly context: SimulationContext) {
    super();
  }

  static async load(context: SimulationContext): Promise<FakeMandateProvider> {
    await context.database.execute(
      sql`create table if not exists dev.queued_payments (payment_id uuid primary key, created_at timestamptz not null)`,
    );
    return new FakeMandateProvider(context);
  }

  async start(mandatePageUrl: string): Promise<string> {
    return mandatePageUrl;
  }

  async getStatus(mandateReference: string): Promise<MandateStatus> {
    if (mandateReference.startsWith(SAMPLE_REFERENCE_PREFIX)) return 'pending';
    const [mandate] = await this.context.database
      .select()
      .from(mandates)
      .where(eq(mandates.reference, mandateReference));
    if (!mandate) return 'none';
    return this.getSecondsSince(mandate.signedAt) < ACTIVATION_DELAY_SECONDS ? 'pending' : 'active';
  }

  async queuePayment({ paymentId, createdAt }: PaymentInstruction): Promise<void> {
    await this.context.database.insert(queuedPayments).values({ paymentId, createdAt }).onConflictDoNothing();
    // After a clock advance, the payment is already due when the job queues it.
    await this.processPayment({ paymentId, createdAt });
  }

  setPaymentListener(listener: PaymentListener): void {
    this.paymentListener = listener;
  }

  /** Submits and confirms the payments that are due. */
  async runStep(): Promise<void> {
    for (const payment of await this.context.database.select().from(queuedPayments))
      await this.processPayment(payment);
  }

  /** Declines the payment, or returns it if it was confirmed. */
  async declinePayment(paymentId: string): Promise<void> {
    await this.emitEvent({ paymentId, state: 'failed', reasonCode: INSUFFICIENT_FUNDS_CODE });
  }

  private async processPayment({ paymentId, createdAt }: QueuedPayment): Promise<void> {
    const ageSeconds = this.getSecondsSince(createdAt);
    if (ageSeconds < SUBMISSION_DELAY_SECONDS) return;

    const state = await this.emitEvent({ paymentId, state: 'submitted' });
    if (state === 'pending' || ageSeconds < CONFIRMATION_DELAY_SECONDS) return;

    if (state === 'submitted') await this.emitEvent({ paymentId, state: 'confirmed' });
    await this.context.database.delete(queuedPayments).where(eq(queuedPayments.paymentId, paymentId));
  }

  private emitEvent(event: PaymentEvent): Promise<PaymentState | null> {
    if (!this.paymentListener) throw new Error('paymentListener is undefined; call setPaymentListener first');
    return this.paymentListener(event);
  }

  private getSecondsSince(instant: Date): number {
    return differenceInSeconds(this.context.clock.getNow(), instant);
  }
}
