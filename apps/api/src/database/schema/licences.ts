import { LICENCE_CATEGORIES, LICENCE_SIDES } from '@garbi/shared';
import { sql } from 'drizzle-orm';
import { bigint, date, index, pgEnum, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { bytea, WITH_TIME_ZONE } from './columns';
import { users } from './users';

export const licenceCategoryEnum = pgEnum('licence_category', LICENCE_CATEGORIES);
export const licenceSideEnum = pgEnum('licence_side', LICENCE_SIDES);

/** A rider's latest submission. Submitting again replaces the row, so `id` identifies what staff reviewed. */
export const licences = pgTable(
  'licences',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .unique('licences_user_id_unique')
      .references(() => users.id),
    category: licenceCategoryEnum().notNull(),
    expiry: date().notNull(),
    submittedAt: timestamp(WITH_TIME_ZONE).notNull(),
    reviewedAt: timestamp(WITH_TIME_ZONE),
    expiryReminderSentAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    index('licences_review_queue_index')
      .on(table.submittedAt)
      .where(sql`reviewed_at is null`),
    index('licences_expiry_reminder_index')
      .on(table.expiry)
      .where(sql`expiry_reminder_sent_at is null`),
  ],
);
export type LicenceRow = typeof licences.$inferSelect;

export const licencePhotos = pgTable(
  'licence_photos',
  {
    licenceId: uuid()
      .notNull()
      .references(() => licences.id, { onDelete: 'cascade' }),
    side: licenceSideEnum().notNull(),
    encryptedJpeg: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.licenceId, table.side] })],
);

/** Each identity that staff approved for a rider. A traffic fine needs the one that applied during the trip. */
export const licenceApprovals = pgTable(
  'licence_approvals',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    fullName: text().notNull(),
    licenceNumber: text().notNull(),
    issueDate: date().notNull(),
    approvedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.userId)],
);
