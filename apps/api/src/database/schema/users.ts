import { LANGUAGES, MANDATE_STATUSES, REJECTION_REASONS, VERIFICATION_STATUSES } from '@garbi/shared';
import { date, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { bytea, WITH_TIME_ZONE } from './columns';
import { RIDER_SEARCH_VECTOR } from './rider-search';

export const languageEnum = pgEnum('language', LANGUAGES);
export const verificationStatusEnum = pgEnum('verification_status', VERIFICATION_STATUSES);
export const rejectionReasonEnum = pgEnum('rejection_reason', REJECTION_REASONS);
export const mandateStatusEnum = pgEnum('mandate_status', MANDATE_STATUSES);

/** Account deletion clears the personal columns and keeps the row, because trips and payments refer to it. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    fullName: text(),
    birthDate: date(),
    phone: text(),
    language: languageEnum().notNull(),
    verification: verificationStatusEnum().notNull().default('none'),
    rejectionReason: rejectionReasonEnum(),
    mandateStatus: mandateStatusEnum().notNull().default('none'),
    termsVersion: text(),
    termsAcceptedAt: timestamp(WITH_TIME_ZONE),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    deletedAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index('users_search_index').using('gin', RIDER_SEARCH_VECTOR),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** What remains of a deleted rider who has ridden, for traffic fines and bank claims. */
export const restrictedRecords = pgTable('restricted_records', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  encryptedRecord: bytea().notNull(),
  purgeAt: timestamp(WITH_TIME_ZONE).notNull(),
});
