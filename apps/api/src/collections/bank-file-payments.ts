import type { PaymentState } from '@garbi/shared';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database';
import { collectionBatches, payments } from '../database/schema';
import { splitIntoBatches } from '../database/write-in-batches';
import type { BankEntry } from './iso20022/bank-entry';
import { formatEndToEndId, isEndToEndId } from './iso20022/sepa-formats';

export interface BatchedPayment {
  id: string;
  tripId: string;
  amountCents: number;
  state: PaymentState;
}

export interface ReferencedPayments {
  byEndToEndId: Map<string, BatchedPayment>;
  byBatchMessageId: Map<string, BatchedPayment[]>;
}

function selectPayments(database: Database, condition: SQL): Promise<BatchedPayment[]> {
  const { id, tripId, amountCents, state } = payments;
  return database.select({ id, tripId, amountCents, state }).from(payments).where(condition);
}

async function loadItemizedPayments(
  database: Database,
  entries: BankEntry[],
): Promise<Map<string, BatchedPayment>> {
  const paymentsByEndToEndId = new Map<string, BatchedPayment>();
  for (const entryBatch of splitIntoBatches(entries)) {
    // PostgreSQL reads an end-to-end identifier as the payment's UUID.
    const paymentIds = entryBatch.flatMap(({ endToEndId }) => endToEndId ?? []).filter(isEndToEndId);
    const condition = sql`${payments.id} = any(${sql.param(paymentIds)}) and ${payments.batchId} is not null`;
    for (const payment of await selectPayments(database, condition)) {
      paymentsByEndToEndId.set(formatEndToEndId(payment.id), payment);
    }
  }
  return paymentsByEndToEndId;
}

async function loadWholeBatches(
  database: Database,
  entries: BankEntry[],
): Promise<Map<string, BatchedPayment[]>> {
  const batchEntries = entries.filter(({ endToEndId }) => !endToEndId);
  const messageIds = new Set(batchEntries.flatMap(({ batchMessageId }) => batchMessageId ?? []));
  const batches = await database
    .select({ id: collectionBatches.id, messageId: collectionBatches.messageId })
    .from(collectionBatches)
    .where(sql`${collectionBatches.messageId} = any(${sql.param([...messageIds])})`);

  const paymentsByMessageId = new Map<string, BatchedPayment[]>();
  for (const { id, messageId } of batches) {
    paymentsByMessageId.set(messageId, await selectPayments(database, eq(payments.batchId, id)));
  }
  return paymentsByMessageId;
}

/** Loads the payments that `entries` refer to, singly or as a whole batch. */
export async function loadReferencedPayments(
  database: Database,
  entries: BankEntry[],
): Promise<ReferencedPayments> {
  return {
    byEndToEndId: await loadItemizedPayments(database, entries),
    byBatchMessageId: await loadWholeBatches(database, entries),
  };
}
