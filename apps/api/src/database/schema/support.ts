import { sql } from 'drizzle-orm';
import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';
import { trips } from './rentals';
import { users } from './users';

export const supportMessages = pgTable(
  'support_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tripId: uuid().references(() => trips.id),
    body: text().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    reply: text(),
    repliedAt: timestamp(WITH_TIME_ZONE),
    replyReadAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index().on(table.createdAt, table.id),
    index().on(table.tripId),
    index().on(table.repliedAt),
    index('support_messages_unanswered_index')
      .on(table.createdAt)
      .where(sql`replied_at is null`),
  ],
);
export type SupportMessageRow = typeof supportMessages.$inferSelect;
