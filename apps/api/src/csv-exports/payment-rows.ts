import { getServiceDate } from '@garbi/shared';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../database/database';
import { collectionBatches, payments, refunds } from '../database/schema';
import type { ExportRow } from './create-csv-file';
import { AMOUNT_COLUMNS, createAmountCells, selectTimeCell } from './export-cells';
import { EXPORT_BATCH_SIZE, readInBatches, selectCursorTime, type Period } from './read-in-batches';

export const PAYMENT_COLUMNS = [
  'payment_id',
  'trip_id',
  'type',
  'attempt',
  'created_time',
  'state',
  'failure_reason_code',
  'batch',
  'value_date',
  ...AMOUNT_COLUMNS,
] as const;

type PaymentRows = AsyncGenerator<ExportRow<typeof PAYMENT_COLUMNS>[]>;

async function* generateDebitRows(database: Database, period: Period): PaymentRows {
  const { messageId, collectionDate } = collectionBatches;
  const debitBatches = readInBatches(period, {
    time: payments.createdAt,
    id: payments.id,
    loadBatch: (condition) =>
      database
        .select({
          id: payments.id,
          tripId: payments.tripId,
          attemptNumber: payments.attemptNumber,
          state: payments.state,
          failureReasonCode: payments.failureReasonCode,
          amountCents: payments.amountCents,
          createdTime: selectTimeCell(payments.createdAt),
          cursorTime: selectCursorTime(payments.createdAt),
          messageId,
          collectionDate,
        })
        .from(payments)
        .leftJoin(collectionBatches, eq(collectionBatches.id, payments.batchId))
        .where(condition)
        .orderBy(payments.createdAt, payments.id)
        .limit(EXPORT_BATCH_SIZE),
  });

  for await (const batch of debitBatches) {
    yield batch.map((debit) => ({
      payment_id: debit.id,
      trip_id: debit.tripId,
      type: 'debit',
      attempt: debit.attemptNumber,
      created_time: debit.createdTime,
      state: debit.state,
      failure_reason_code: debit.failureReasonCode,
      batch: debit.messageId,
      value_date: debit.collectionDate,
      ...createAmountCells(debit.amountCents),
    }));
  }
}

async function* generateRefundRows(database: Database, period: Period): PaymentRows {
  const { createdAt, id } = refunds;
  const refundBatches = readInBatches(period, {
    time: createdAt,
    id,
    loadBatch: (condition) =>
      database
        .select({
          ...getTableColumns(refunds),
          createdTime: selectTimeCell(createdAt),
          cursorTime: selectCursorTime(createdAt),
        })
        .from(refunds)
        .where(condition)
        .orderBy(createdAt, id)
        .limit(EXPORT_BATCH_SIZE),
  });

  for await (const batch of refundBatches) {
    yield batch.map((refund) => ({
      payment_id: refund.id,
      trip_id: refund.tripId,
      type: 'refund',
      attempt: null,
      created_time: refund.createdTime,
      state: refund.paidAt ? 'confirmed' : 'pending',
      failure_reason_code: null,
      batch: null,
      value_date: refund.paidAt && getServiceDate(refund.paidAt),
      ...createAmountCells(-refund.amountCents),
    }));
  }
}

/** Yields the debit attempts that were created in `period`, and then the refunds as negative amounts. */
export async function* generatePaymentRows(database: Database, period: Period): PaymentRows {
  yield* generateDebitRows(database, period);
  yield* generateRefundRows(database, period);
}
