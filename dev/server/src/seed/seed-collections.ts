import { BankFileContent } from '@garbi/api/collections/bank-file-content';
import { BankFileImportService } from '@garbi/api/collections/bank-file-import.service';
import { BatchCreationService } from '@garbi/api/collections/batch-creation.service';
import { BatchesService } from '@garbi/api/collections/batches.service';
import { formatDecimalAmount } from '@garbi/api/collections/iso20022/sepa-formats';
import { payments, trips } from '@garbi/api/database/schema/index';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import type { DevServer } from '../create-dev-server';
import { buildCamt054 } from '../bank/sample-bank-files';

const PENDING_PAYMENT_COUNT = 5;
const BATCHED_PAYMENT_COUNT = 8;

/** The payments keep `queuedAt`, so the fake bank never receives them and they wait for a batch. */
async function resetPayments({ database }: DevServer, tripIds: string[]): Promise<void> {
  await database.update(payments).set({ state: 'pending' }).where(inArray(payments.tripId, tripIds));
  await database.update(trips).set({ paymentState: 'pending' }).where(inArray(trips.id, tripIds));
}

/** Turns the latest paid trips of `userIds` into a batch that a bank file confirmed, and payments for the next one. */
export async function seedCollections(server: DevServer, staffId: string, userIds: string[]): Promise<void> {
  const { app, database } = server;
  const latestTrips = await database
    .select({ id: trips.id })
    .from(trips)
    .where(and(inArray(trips.userId, userIds), eq(trips.paymentState, 'confirmed'), isNull(trips.disputedAt)))
    .orderBy(desc(trips.startAt))
    .limit(PENDING_PAYMENT_COUNT + BATCHED_PAYMENT_COUNT);
  const tripIds = latestTrips.map(({ id }) => id);

  await resetPayments(server, tripIds.slice(PENDING_PAYMENT_COUNT));
  const batch = await app.get(BatchCreationService).createBatch(staffId);
  await app.get(BatchesService).markBatchSent(staffId, batch.id);
  const amount = formatDecimalAmount(batch.totalCents);
  const xml = buildCamt054([{ direction: 'CRDT', amount, batchMessageId: batch.messageId }]);
  const content = await BankFileContent.compressChunks([Buffer.from(xml)]);
  await app.get(BankFileImportService).importBankFile(staffId, 'camt054-sample.xml', content);

  await resetPayments(server, tripIds.slice(0, PENDING_PAYMENT_COUNT));
}
