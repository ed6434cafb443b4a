import { bigint, index, integer, jsonb, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { RiderEmail } from '../../emails/rider-email';
import { WITH_TIME_ZONE } from './columns';
import { users } from './users';

/** Emails that wait for delivery. A row is deleted once the mail server has accepted it. */
export const outboxEmails = pgTable(
  'outbox_emails',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    payload: jsonb().$type<RiderEmail>().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.nextAttemptAt, table.id)],
);
export type OutboxEmailRow = typeof outboxEmails.$inferSelect;
