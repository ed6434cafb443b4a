import { buildCamt054, buildPain002 } from '@garbi/dev-server/bank/sample-bank-files';
import { MAX_BANK_FILE_BYTES } from '@garbi/shared/admin/collections';
import { PAGE_SIZE } from '@garbi/shared/admin/pagination';
import { gunzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';
import { Cipher } from '../../src/crypto/cipher';
import { bankFiles, tripEvents } from '../../src/database/schema';
import { createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import {
  createBatchOfTwoDebits,
  createPendingDebit,
  getBatch,
  importBankFile,
  listBankFileEntries,
} from '../support/collections';
import { it } from '../support/fixtures';
import { enableSepaProvider, getMandate, listPayments } from '../support/payments';
import { getTrip } from '../support/rentals';

it.beforeEach(({ server }) => enableSepaProvider(server));

describe('pain.002', () => {
  it('fails a rejected payment with its reason code', async ({ server }) => {
    const { admin, batchMessageId, firstDebit } = await createBatchOfTwoDebits(server);
    const transactions = [{ endToEndId: firstDebit.endToEndId, status: 'RJCT', reasonCode: 'AC04' }];

    await importBankFile(admin, buildPain002({ batchMessageId, status: 'PART', transactions })).expect(200);

    expect(await listPayments(server, firstDebit.trip.id)).toMatchObject([
      { state: 'failed', failureReasonCode: 'AC04' },
    ]);
  });

  it.for([
    ['RJCT', { confirmedCount: 0, failedCount: 2 }],
    ['ACSC', { confirmedCount: 2, failedCount: 0 }],
    ['ACCP', { confirmedCount: 0, failedCount: 0 }],
  ] as const)(
    'applies the status %s of a whole batch as %j',
    async ([status, expectedCounts], { server }) => {
      const { admin, batch, batchMessageId } = await createBatchOfTwoDebits(server);

      await importBankFile(admin, buildPain002({ batchMessageId, status })).expect(200);

      expect(await getBatch(admin, batch.id)).toMatchObject(expectedCounts);
    },
  );
});

describe('camt.054', () => {
  it('confirms only the credited payment', async ({ server }) => {
    const { admin, batchMessageId, firstDebit, secondDebit } = await createBatchOfTwoDebits(server);
    const { endToEndId } = firstDebit;

    await importBankFile(
      admin,
      buildCamt054([{ direction: 'CRDT', amount: '5.40', batchMessageId, endToEndId }]),
    );

    expect(await getTrip(firstDebit.rider, firstDebit.trip.id)).toMatchObject({ paymentState: 'confirmed' });
    expect(await getTrip(secondDebit.rider, secondDebit.trip.id)).toMatchObject({
      paymentState: 'submitted',
    });
  });

  it('confirms a whole batch except the payment that the same file returns', async ({ server }) => {
    const { admin, batchMessageId, firstDebit, secondDebit } = await createBatchOfTwoDebits(server);
    const xml = buildCamt054([
      { direction: 'CRDT', amount: '10.80', batchMessageId },
      { direction: 'DBIT', amount: '5.40', endToEndId: secondDebit.endToEndId, reasonCode: 'AM04' },
    ]);

    const { body: bankFile } = await importBankFile(admin, xml);

    expect((await listBankFileEntries(admin, bankFile.id)).items).toMatchObject([
      { outcome: 'failed', tripId: secondDebit.trip.id, reasonCode: 'AM04' },
      { outcome: 'confirmed', tripId: firstDebit.trip.id },
    ]);
  });

  it('fails the mandate of a confirmed payment that is returned later', async ({ server }) => {
    const { admin, batchMessageId, firstDebit } = await createBatchOfTwoDebits(server);
    const { endToEndId, rider } = firstDebit;
    await importBankFile(admin, buildCamt054([{ direction: 'CRDT', amount: '10.80', batchMessageId }]));

    await importBankFile(
      admin,
      buildCamt054([{ direction: 'DBIT', amount: '5.40', endToEndId, reasonCode: 'MD06' }]),
    );

    expect(await getMandate(rider)).toMatchObject({ status: 'failed', outstandingCents: 540 });
  });

  it('does not fail a batch for a smaller debit that quotes it', async ({ server }) => {
    const { admin, batchMessageId } = await createBatchOfTwoDebits(server);

    const { body: bankFile } = await importBankFile(
      admin,
      buildCamt054([{ direction: 'DBIT', amount: '0.35', batchMessageId }]),
    );

    expect((await listBankFileEntries(admin, bankFile.id)).items).toMatchObject([
      { outcome: 'amount_mismatch' },
    ]);
  });

  it('applies a batch credit that excludes a rejected payment once the rejection is imported', async ({
    server,
  }) => {
    const { admin, batchMessageId, firstDebit } = await createBatchOfTwoDebits(server);
    const creditXml = buildCamt054([{ direction: 'CRDT', amount: '5.40', batchMessageId }]);
    const transactions = [{ endToEndId: firstDebit.endToEndId, status: 'RJCT' }];
    await importBankFile(admin, creditXml);
    await importBankFile(admin, buildPain002({ batchMessageId, status: 'PART', transactions }));

    const response = await importBankFile(admin, creditXml);

    expect(response.body).toMatchObject({ confirmedCount: 1, unmatchedCount: 0 });
  });
});

describe('an import', () => {
  it('lists unmatched entries a page at a time', async ({ server }) => {
    const admin = await createStaffClient(server);
    const entries = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({
      direction: 'CRDT' as const,
      amount: '120.50',
      endToEndId: `INVOICE-${index}`,
    }));
    const { body: bankFile } = await importBankFile(admin, buildCamt054(entries));
    const { nextCursor } = await listBankFileEntries(admin, bankFile.id);

    const lastPage = await listBankFileEntries(admin, bankFile.id, nextCursor!);

    expect(lastPage).toMatchObject({
      items: [{ outcome: 'unmatched', reference: `INVOICE-${PAGE_SIZE}`, amount: '120.50', currency: 'EUR' }],
      nextCursor: null,
    });
  });

  it('changes nothing when it is repeated', async ({ server }) => {
    const { admin, batchMessageId } = await createBatchOfTwoDebits(server);
    const xml = buildCamt054([{ direction: 'CRDT', amount: '10.80', batchMessageId }]);
    const { body: firstImport } = await importBankFile(admin, xml);
    const eventCount = await server.database.$count(tripEvents);

    const { body: secondImport } = await importBankFile(admin, xml);

    expect(secondImport).toEqual({ ...firstImport, isRepeated: true });
    expect(await server.database.$count(tripEvents)).toBe(eventCount);
  });

  it('refuses a file of more than 20 MB', async ({ server }) => {
    const admin = await createStaffClient(server);

    const response = await importBankFile(admin, buildCamt054([]).padEnd(MAX_BANK_FILE_BYTES + 1));

    expect(response.status).toBe(413);
    expect(response.body.code).toBe('payload_too_large');
  });

  it('stores the file compressed and encrypted', async ({ server }) => {
    const xml = buildCamt054([{ direction: 'CRDT', amount: '1' }]);

    await importBankFile(await createStaffClient(server), xml);

    const [bankFile] = await server.database.select().from(bankFiles);
    expect(gunzipSync(server.app.get(Cipher).decryptBytes(bankFile!.encryptedFile)).toString()).toBe(xml);
  });

  it('reports a payment once as confirmed when a file credits it twice', async ({ server }) => {
    const { admin, firstDebit } = await createBatchOfTwoDebits(server);
    const credit = { direction: 'CRDT', amount: '5.40', endToEndId: firstDebit.endToEndId } as const;

    const response = await importBankFile(admin, buildCamt054([credit, credit]));

    expect(response.body).toMatchObject({ confirmedCount: 1, unchangedCount: 1 });
  });

  it('does not match a payment that is in no batch', async ({ server }) => {
    const admin = await createStaffClient(server);
    const { endToEndId } = await createPendingDebit(server);

    const response = await importBankFile(
      admin,
      buildCamt054([{ direction: 'DBIT', amount: '5.40', endToEndId }]),
    );

    expect(response.body).toMatchObject({ failedCount: 0, unmatchedCount: 1 });
  });

  it('is purged after its retention period', async ({ server }) => {
    await importBankFile(
      await createStaffClient(server),
      buildCamt054([{ direction: 'CRDT', amount: '1' }]),
    ).expect(200);

    await advanceClock(server, { months: 15 });

    expect(await server.database.$count(bankFiles)).toBe(0);
  });
});
