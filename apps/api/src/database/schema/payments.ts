import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { collectionBatches } from './collections';
import { bytea, WITH_TIME_ZONE } from './columns';
import { paymentStateEnum, trips } from './rentals';
import { users } from './users';

/** A rider's latest mandate page. It is signed once a mandate has its `reference`. */
export const mandateRequests = pgTable('mandate_requests', {
  tokenHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .unique('mandate_requests_user_id_unique')
    .references(() => users.id),
  reference: text().notNull(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const mandateStateEnum = pgEnum('mandate_state', ['pending', 'active', 'failed', 'replaced']);

export const mandates = pgTable(
  'mandates',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    reference: text().notNull().unique(),
    state: mandateStateEnum().notNull(),
    maskedIban: text().notNull(),
    /** JSON with the account holder, the IBAN and the evidence of consent. */
    encryptedDetails: bytea().notNull(),
    signedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('mandates_active_user_unique')
      .on(table.userId)
      .where(sql`state = 'active'`),
    uniqueIndex('mandates_pending_user_unique')
      .on(table.userId)
      .where(sql`state = 'pending'`),
  ],
);
export type MandateRow = typeof mandates.$inferSelect;

/** One attempt to collect a trip. `failed` is final; a retry is a new row. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    attemptNumber: integer().notNull(),
    mandateId: uuid().references(() => mandates.id, { onDelete: 'set null' }),
    batchId: uuid().references(() => collectionBatches.id),
    amountCents: integer().notNull(),
    state: paymentStateEnum().notNull(),
    /** The collection date in the pre-notification; `null` when there was no mandate to debit. */
    announcedDate: date(),
    failureReasonCode: text(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    queuedAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    uniqueIndex().on(table.tripId, table.attemptNumber),
    // Guarantees that a trip is collected once.
    uniqueIndex('payments_live_attempt_unique')
      .on(table.tripId)
      .where(sql`state <> 'failed'`),
    index('payments_unsettled_index')
      .on(table.state, table.queuedAt)
      .where(sql`state in ('pending', 'submitted')`),
    index().on(table.createdAt, table.id),
    index().on(table.mandateId),
    index().on(table.batchId, table.id),
    index().on(table.batchId, table.state),
    check('payments_amount_positive', sql`amount_cents > 0`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

/** Money that was collected above a trip's corrected total. It is due until `paidAt` is set. */
export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid()
      .notNull()
      .unique('refunds_trip_id_unique')
      .references(() => trips.id),
    amountCents: integer().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    paidAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    index('refunds_due_index')
      .on(table.createdAt, table.id)
      .where(sql`paid_at is null`),
  ],
);
