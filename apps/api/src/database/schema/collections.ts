import { date, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { bytea, WITH_TIME_ZONE } from './columns';

export const collectionBatches = pgTable('collection_batches', {
  id: uuid().primaryKey().defaultRandom(),
  messageId: text().notNull().unique('collection_batches_message_id_unique'),
  collectionDate: date().notNull(),
  paymentCount: integer().notNull(),
  totalCents: integer().notNull(),
  /** The pain.008 file; `null` once its retention period has ended. */
  encryptedFile: bytea(),
  createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  sentAt: timestamp(WITH_TIME_ZONE),
});
