import { buildCamt054, buildPain002 } from '@garbi/dev-server/bank/sample-bank-files';
import { expect } from 'vitest';
import { createBatch, createBatchOfTwoDebits, importBankFile } from '../support/collections';
import { it } from '../support/fixtures';
import { enableSepaProvider, getMandate, listPayments } from '../support/payments';

const REJECTION = { status: 'RJCT', reasonCode: 'FF01' };

it.beforeEach(({ server }) => enableSepaProvider(server));

it('keeps the mandates of a rejected batch active', async ({ server }) => {
  const { admin, batchMessageId, firstDebit } = await createBatchOfTwoDebits(server);

  await importBankFile(admin, buildPain002({ batchMessageId, ...REJECTION })).expect(200);

  expect(await getMandate(firstDebit.rider)).toMatchObject({ status: 'active', outstandingCents: 0 });
});

it('collects the payments of a rejected batch in the next one', async ({ server }) => {
  const { admin, batchMessageId } = await createBatchOfTwoDebits(server);

  await importBankFile(admin, buildPain002({ batchMessageId, ...REJECTION })).expect(200);

  expect(await createBatch(admin)).toMatchObject({ paymentCount: 2, totalCents: 1080 });
});

it.for([
  { reasonCode: undefined, status: 'active' },
  { reasonCode: 'FF01', status: 'active' },
  { reasonCode: 'AC04', status: 'failed' },
])(
  'leaves a mandate $status when a rejected batch lists its payment with the reason $reasonCode',
  async ({ reasonCode, status }, { server }) => {
    const { admin, batchMessageId, firstDebit } = await createBatchOfTwoDebits(server);
    const transactions = [{ endToEndId: firstDebit.endToEndId, status: 'RJCT', reasonCode }];

    await importBankFile(admin, buildPain002({ batchMessageId, ...REJECTION, transactions })).expect(200);

    expect(await getMandate(firstDebit.rider)).toMatchObject({ status });
  },
);

it('ignores the rejection of a batch that a second upload has collected', async ({ server }) => {
  const { admin, batchMessageId, firstDebit } = await createBatchOfTwoDebits(server);
  await importBankFile(admin, buildCamt054([{ direction: 'CRDT', amount: '10.80', batchMessageId }]));

  await importBankFile(admin, buildPain002({ batchMessageId, ...REJECTION })).expect(200);

  expect(await listPayments(server, firstDebit.trip.id)).toMatchObject([{ state: 'confirmed' }]);
});
