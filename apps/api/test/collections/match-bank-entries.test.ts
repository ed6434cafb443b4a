import { MAX_BANK_FILE_ENTRY_COUNT, MAX_BATCH_PAYMENT_COUNT } from '@garbi/shared/admin/collections';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { BatchedPayment } from '../../src/collections/bank-file-payments';
import { matchBankEntries } from '../../src/collections/match-bank-entries';

const MAX_FULL_BATCH_COUNT = MAX_BANK_FILE_ENTRY_COUNT / MAX_BATCH_PAYMENT_COUNT;

function createFullBatch(): BatchedPayment[] {
  return Array.from({ length: MAX_BATCH_PAYMENT_COUNT }, () => ({
    id: randomUUID(),
    tripId: randomUUID(),
    amountCents: 540,
    state: 'submitted',
  }));
}

function matchFullBatches(batchCount: number) {
  const messageIds = Array.from({ length: batchCount }, (_, index) => `GARBI-${index}`);
  return matchBankEntries(
    messageIds.map((batchMessageId) => ({ batchMessageId, state: 'confirmed' })),
    { byEndToEndId: new Map(), byBatchMessageId: new Map(messageIds.map((id) => [id, createFullBatch()])) },
  );
}

it('accepts whole batches whose payments reach the entry limit', async () => {
  expect(await matchFullBatches(MAX_FULL_BATCH_COUNT)).toHaveLength(MAX_BANK_FILE_ENTRY_COUNT);
});

it('refuses whole batches whose payments exceed the entry limit', async () => {
  await expect(matchFullBatches(MAX_FULL_BATCH_COUNT + 1)).rejects.toThrow('more than 100,000 payments');
});
