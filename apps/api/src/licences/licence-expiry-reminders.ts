import { getServiceDate } from '@garbi/shared';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, between, eq, inArray, isNull, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { licences, users } from '../database/schema';
import { EmailOutbox } from '../emails/email-outbox';
import { JobScheduler } from '../jobs/job-scheduler';

const REMINDER_LEAD_DAYS = 30;

/** Emails an approved rider once, `REMINDER_LEAD_DAYS` before their licence expires. */
@Injectable()
export class LicenceExpiryReminders implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly emailOutbox: EmailOutbox,
    private readonly jobScheduler: JobScheduler,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob('sendLicenceExpiryReminders', (now) => this.sendReminders(now));
  }

  private sendReminders(now: Date): Promise<void> {
    const today = getServiceDate(now);
    const isReminderDue = and(
      isNull(licences.expiryReminderSentAt),
      between(licences.expiry, today, sql`${today}::date + ${REMINDER_LEAD_DAYS}::integer`),
      eq(users.verification, 'approved'),
    );

    return this.database.transaction(async (transaction) => {
      const dueLicenceIds = transaction
        .select({ id: licences.id })
        .from(licences)
        .innerJoin(users, eq(users.id, licences.userId))
        .where(isReminderDue)
        .for('update', { of: licences, skipLocked: true });
      const dueLicences = await transaction
        .update(licences)
        .set({ expiryReminderSentAt: now })
        .where(inArray(licences.id, dueLicenceIds))
        .returning();

      for (const { userId, expiry } of dueLicences) {
        await this.emailOutbox.enqueueEmail(transaction, userId, { kind: 'licence_expiring', expiry });
      }
    });
  }
}
