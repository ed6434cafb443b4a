import { z } from 'zod';
import {
  calendarDateSchema,
  centsSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../contracts/fields';
import { PAYMENT_STATES } from '../contracts/trips';
import { createPageSchema } from './pagination';

export const MAX_BANK_FILE_MEGABYTES = 20;
export const MAX_BANK_FILE_BYTES = MAX_BANK_FILE_MEGABYTES * 1024 * 1024;

/** An import holds its entries in memory. An entry for a whole batch counts once for each of its payments. */
export const MAX_BANK_FILE_ENTRY_COUNT = 100_000;

/** Keeps the bank's itemised answer to a batch below `MAX_BANK_FILE_BYTES`. */
export const MAX_BATCH_PAYMENT_COUNT = 5000;

const paymentTotalsSchema = z.object({ paymentCount: z.int(), totalCents: centsSchema });
export type PaymentTotals = z.infer<typeof paymentTotalsSchema>;

export const collectionsSummarySchema = z.object({
  /** Pending payments that can enter a batch. */
  ready: paymentTotalsSchema,
  /** Pending payments that wait for a dispute's decision. */
  disputed: paymentTotalsSchema,
  submitted: paymentTotalsSchema,
});
export type CollectionsSummary = z.infer<typeof collectionsSummarySchema>;

export const batchSchema = paymentTotalsSchema.extend({
  id: idSchema,
  /** Both `MsgId` and `PmtInfId` of the pain.008 file. */
  messageId: z.string(),
  collectionDate: calendarDateSchema,
  confirmedCount: z.int(),
  failedCount: z.int(),
  /** `false` once the file's retention period has ended. */
  hasFile: z.boolean(),
  createdAt: instantSchema,
  sentAt: instantSchema.nullable(),
});
export type Batch = z.infer<typeof batchSchema>;
export const batchPageSchema = createPageSchema(batchSchema);

const batchPaymentSchema = z.object({
  id: idSchema,
  endToEndId: z.string(),
  tripId: idSchema,
  /** `riderName` and `maskedIban` are `null` once the rider's account is deleted. */
  riderName: z.string().nullable(),
  maskedIban: z.string().nullable(),
  amountCents: centsSchema,
  state: z.enum(PAYMENT_STATES),
  reasonCode: z.string().nullable(),
});
export type BatchPayment = z.infer<typeof batchPaymentSchema>;
export const batchPaymentPageSchema = createPageSchema(batchPaymentSchema);

export const batchPaymentsQuerySchema = z.object({
  state: z.enum(PAYMENT_STATES).optional(),
  cursor: idSchema.optional(),
});
export type BatchPaymentsQuery = z.infer<typeof batchPaymentsQuerySchema>;

export const BANK_FILE_FORMATS = ['pain.002', 'camt.054'] as const;
export type BankFileFormat = (typeof BANK_FILE_FORMATS)[number];

/** In the order of a file's report, with the outcomes that need attention first. */
export const ENTRY_OUTCOMES = ['amount_mismatch', 'unmatched', 'failed', 'confirmed', 'unchanged'] as const;
export type EntryOutcome = (typeof ENTRY_OUTCOMES)[number];

export const bankFileSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  format: z.enum(BANK_FILE_FORMATS),
  confirmedCount: z.int(),
  failedCount: z.int(),
  unchangedCount: z.int(),
  /** Entries with the outcome `unmatched` or `amount_mismatch`. */
  unmatchedCount: z.int(),
  createdAt: instantSchema,
});
export type BankFile = z.infer<typeof bankFileSchema>;
export const bankFilePageSchema = createPageSchema(bankFileSchema);

export const importBankFileQuerySchema = z.object({ fileName: createTextSchema(255).min(1) });
export type ImportBankFileQuery = z.infer<typeof importBankFileQuerySchema>;

/** With `isRepeated`, the file changed nothing, and the other fields describe its earlier import. */
export const bankFileImportSchema = bankFileSchema.extend({ isRepeated: z.boolean() });
export type BankFileImport = z.infer<typeof bankFileImportSchema>;

const bankFileEntrySchema = z.object({
  /** The entry's number in the file's report. */
  id: z.int(),
  outcome: z.enum(ENTRY_OUTCOMES),
  reference: z.string().nullable(),
  tripId: idSchema.nullable(),
  /** A decimal in `currency`. */
  amount: z.string().nullable(),
  currency: z.string().nullable(),
  reasonCode: z.string().nullable(),
});
export type BankFileEntry = z.infer<typeof bankFileEntrySchema>;
export const bankFileEntryPageSchema = createPageSchema(bankFileEntrySchema);

export const bankFileEntriesQuerySchema = z.object({ cursor: z.coerce.number().pipe(z.int32()).default(0) });
export type BankFileEntriesQuery = z.infer<typeof bankFileEntriesQuerySchema>;
