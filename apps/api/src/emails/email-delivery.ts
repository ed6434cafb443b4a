import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { AppConfig } from '../config/app-config';
import { Database } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { outboxEmails, users, type OutboxEmailRow } from '../database/schema';
import { JobScheduler } from '../jobs/job-scheduler';
import { Logger } from '../logging/logger';
import { composeRiderEmail } from './compose-rider-email';
import { EmailSender } from './email-sender';

const MAX_CONCURRENT_DELIVERIES = 8;
const MAX_RETRY_DELAY_MINUTES = 60;
/** About 30 days of hourly attempts, after which the address counts as undeliverable. */
const MAX_ATTEMPT_COUNT = 720;

/** Delivers the outbox at least once: a process that dies after the mail server has accepted an email repeats it. */
@Injectable()
export class EmailDelivery implements OnModuleInit, OnModuleDestroy {
  private isShuttingDown = false;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: AppConfig,
    private readonly logger: Logger,
    private readonly sender: EmailSender,
    private readonly jobScheduler: JobScheduler,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob('deliverEmails', (now) => this.deliverDueEmails(now));
  }

  onModuleDestroy(): void {
    this.isShuttingDown = true;
  }

  private async deliverDueEmails(dueAt: Date): Promise<void> {
    while (!this.isShuttingDown) {
      const emails = await this.leaseNextEmails(dueAt);
      if (emails.length === 0) return;
      await Promise.all(emails.map((email) => this.deliverEmail(email)));
    }
  }

  /** Schedules the retry before the attempt, so the retry delay is also the lease that excludes other processes. */
  private leaseNextEmails(dueAt: Date): Promise<OutboxEmailRow[]> {
    return this.database.transaction(async (transaction) => {
      const dueEmails = await transaction
        .select({ id: outboxEmails.id, userId: outboxEmails.userId })
        .from(outboxEmails)
        .where(lte(outboxEmails.nextAttemptAt, dueAt))
        .orderBy(outboxEmails.nextAttemptAt, outboxEmails.id)
        .limit(MAX_CONCURRENT_DELIVERIES)
        .for('update', { skipLocked: true });
      if (dueEmails.length === 0) return [];

      // One email for each rider at a time, so that a rider's emails arrive in order.
      const emailIds = dueEmails
        .filter((email) => email === dueEmails.find(({ userId }) => userId === email.userId))
        .map(({ id }) => id);
      const retryDelay = sql`least(2 ^ ${outboxEmails.attemptCount}, ${MAX_RETRY_DELAY_MINUTES}) * interval '1 minute'`;
      return transaction
        .update(outboxEmails)
        .set({
          attemptCount: sql`${outboxEmails.attemptCount} + 1`,
          nextAttemptAt: sql`${this.clock.getNow()}::timestamptz + ${retryDelay}`,
        })
        .where(inArray(outboxEmails.id, emailIds))
        .returning();
    });
  }

  private async deliverEmail(email: OutboxEmailRow): Promise<void> {
    const { id: emailId, attemptCount } = email;
    try {
      await this.sendToRider(email);
    } catch (error) {
      this.logger.warn({ error, emailId, attemptCount }, 'Email delivery failed');
      if (attemptCount < MAX_ATTEMPT_COUNT) return;
      this.logger.error({ emailId, userId: email.userId }, 'Email discarded after its last attempt');
    }
    await this.database.delete(outboxEmails).where(eq(outboxEmails.id, emailId));
  }

  /** Sends nothing to a deleted account, for which a late bank event can still enqueue an email. */
  private async sendToRider({ userId, payload }: OutboxEmailRow): Promise<void> {
    const { email, language } = getSingleRow(
      await this.database.select().from(users).where(eq(users.id, userId)),
    );
    if (email === null) return;
    await this.sender.sendEmail(email, language, composeRiderEmail(payload, language, this.config.creditor));
  }
}
