import { BANK_FILE_FORMATS, ENTRY_OUTCOMES } from '@garbi/shared/admin/collections';
import { date, index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { bytea, WITH_TIME_ZONE } from './columns';
import { trips } from './rentals';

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

/** An imported pain.002 or camt.054 file. */
export const bankFiles = pgTable(
  'bank_files',
  {
    id: uuid().primaryKey().defaultRandom(),
    fileName: text().notNull(),
    format: text({ enum: BANK_FILE_FORMATS }).notNull(),
    contentHash: text().notNull(),
    /** Kept as evidence. It decrypts to gzip or to plain XML, which the gzip signature tells apart. */
    encryptedFile: bytea().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.contentHash)],
);

/** What an import did. An entry for a whole batch has one row for each payment. */
export const bankFileEntries = pgTable(
  'bank_file_entries',
  {
    bankFileId: uuid()
      .notNull()
      .references(() => bankFiles.id, { onDelete: 'cascade' }),
    /** Consecutive within each `outcome` of a file. */
    entryNumber: integer().notNull(),
    outcome: text({ enum: ENTRY_OUTCOMES }).notNull(),
    reference: text(),
    tripId: uuid().references(() => trips.id),
    /** A decimal string, because an entry that is not Garbí's can have any size and currency. */
    amount: text(),
    currency: text(),
    reasonCode: text(),
  },
  (table) => [
    primaryKey({ columns: [table.bankFileId, table.entryNumber] }),
    index().on(table.bankFileId, table.outcome, table.entryNumber),
  ],
);
