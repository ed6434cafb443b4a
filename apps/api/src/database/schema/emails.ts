import { bigint, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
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
    subject: text().notNull(),
    text: text().notNull(),
    html: text().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.nextAttemptAt)],
);
