import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';
import { languageEnum, users } from './users';

export const linkAudienceEnum = pgEnum('link_audience', ['rider', 'staff']);

export const signInLinks = pgTable(
  'sign_in_links',
  {
    tokenHash: text().primaryKey(),
    audience: linkAudienceEnum().notNull(),
    email: text().notNull(),
    language: languageEnum().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
    usedAt: timestamp(WITH_TIME_ZONE),
    attemptId: uuid(),
  },
  (table) => [index().on(table.email, table.createdAt)],
);
export type SignInLinkRow = typeof signInLinks.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.userId)],
);
