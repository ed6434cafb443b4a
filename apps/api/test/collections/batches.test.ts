import { batchPaymentPageSchema } from '@garbi/shared/admin/collections';
import { expect } from 'vitest';
import { auditEntries } from '../../src/database/schema';
import { createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import {
  createBatch,
  createBatchOfTwoDebits,
  createPendingDebit,
  downloadBatch,
  getBatch,
} from '../support/collections';
import { it } from '../support/fixtures';
import {
  disputeTrip,
  enableSepaProvider,
  GERMAN_ACCOUNT,
  sendBankEvents,
  signMandate,
} from '../support/payments';
import { getTrip } from '../support/rentals';

function listEndToEndIds(xml: string) {
  return xml.match(/(?<=<EndToEndId>)\w+/g) ?? [];
}

it.beforeEach(({ server }) => enableSepaProvider(server));

it('submits the pending payments in a batch', async ({ server }) => {
  const { batch, firstDebit } = await createBatchOfTwoDebits(server);

  expect(batch).toMatchObject({ paymentCount: 2, totalCents: 1080, sentAt: null });
  expect(await getTrip(firstDebit.rider, firstDebit.trip.id)).toMatchObject({ paymentState: 'submitted' });
});

it('refuses an empty batch', async ({ server }) => {
  const admin = await createStaffClient(server);

  const response = await admin.post('/admin/collections/batches');

  expect(response.status).toBe(409);
  expect(response.body.code).toBe('invalid_state');
});

it('leaves the payment of a disputed trip out', async ({ server }) => {
  const admin = await createStaffClient(server);
  const { rider, trip } = await createPendingDebit(server);
  await createPendingDebit(server);
  await disputeTrip(rider, trip.id);

  await createBatch(admin);

  expect((await admin.get('/admin/collections')).body).toEqual({
    ready: { paymentCount: 0, totalCents: 0 },
    disputed: { paymentCount: 1, totalCents: 540 },
    submitted: { paymentCount: 1, totalCents: 540 },
  });
});

it('puts each payment in one file when batches are created concurrently', async ({ server }) => {
  const admin = await createStaffClient(server);
  const debits = [
    await createPendingDebit(server),
    await createPendingDebit(server),
    await createPendingDebit(server),
  ];

  const responses = await Promise.all(
    Array.from({ length: 8 }, () => admin.post('/admin/collections/batches')),
  );

  const files = await Promise.all(
    responses.filter(({ status }) => status !== 409).map(({ body }) => downloadBatch(admin, body.id)),
  );
  expect(files.flatMap(listEndToEndIds).toSorted()).toEqual(
    debits.map(({ endToEndId }) => endToEndId).toSorted(),
  );
});

it('collects on the latest date that a receipt announced', async ({ server }) => {
  await createPendingDebit(server);
  await advanceClock(server, { days: 3 });
  await createPendingDebit(server);

  const batch = await createBatch(await createStaffClient(server));

  expect(batch.collectionDate).toBe('2027-01-13');
});

it('writes the signed account in the SEPA character set', async ({ server }) => {
  const admin = await createStaffClient(server);
  const { rider } = await createPendingDebit(server);
  await signMandate(server, rider, { accountHolder: 'Núria <Muñoz> & Fills' });

  const xml = await downloadBatch(admin, (await createBatch(admin)).id);

  expect(xml).toContain('<Nm>Nuria Munoz + Fills</Nm>');
  expect(xml).toContain(`<IBAN>${GERMAN_ACCOUNT.iban}</IBAN>`);
});

it('writes each amount and their control sum', async ({ server }) => {
  const { admin, batch } = await createBatchOfTwoDebits(server);

  const xml = await downloadBatch(admin, batch.id);

  expect(xml).toContain('<InstdAmt Ccy="EUR">5.40</InstdAmt>');
  expect(xml).toContain('<CtrlSum>10.80</CtrlSum>');
});

it('gives a retry its own end-to-end identifier', async ({ server }) => {
  const { admin, firstDebit } = await createBatchOfTwoDebits(server);
  await sendBankEvents(server, firstDebit.trip.id, ['failed']);
  await signMandate(server, firstDebit.rider);

  const xml = await downloadBatch(admin, (await createBatch(admin)).id);

  expect(listEndToEndIds(xml)).toEqual([expect.not.stringContaining(firstDebit.endToEndId)]);
});

it('keeps a file unchanged when a rider changes account', async ({ server }) => {
  const { admin, batch, firstDebit } = await createBatchOfTwoDebits(server);
  const originalXml = await downloadBatch(admin, batch.id);

  await signMandate(server, firstDebit.rider);

  expect(await downloadBatch(admin, batch.id)).toBe(originalXml);
});

it('keeps the first time at which a batch was marked as sent', async ({ server }) => {
  const { admin, batch } = await createBatchOfTwoDebits(server);
  const sentAt = server.clock.getNow().toISOString();
  await admin.post(`/admin/collections/batches/${batch.id}/sent`).expect(200);
  await advanceClock(server, { minutes: 5 });

  const response = await admin.post(`/admin/collections/batches/${batch.id}/sent`);

  expect(response.body.sentAt).toBe(sentAt);
});

it('audits the creation, the download and the sending', async ({ server }) => {
  const { admin, batch } = await createBatchOfTwoDebits(server);

  await downloadBatch(admin, batch.id);
  await admin.post(`/admin/collections/batches/${batch.id}/sent`).expect(200);

  const entries = await server.database.select().from(auditEntries).orderBy(auditEntries.id);
  expect(entries.map(({ action }) => action)).toEqual(['batch_created', 'batch_downloaded', 'batch_sent']);
});

it('filters a batch’s payments by state', async ({ server }) => {
  const { admin, batch, secondDebit } = await createBatchOfTwoDebits(server);
  await sendBankEvents(server, secondDebit.trip.id, ['failed']);

  const response = await admin.get(`/admin/collections/batches/${batch.id}/payments?state=failed`);

  expect(batchPaymentPageSchema.parse(response.body).items).toMatchObject([
    { endToEndId: secondDebit.endToEndId },
  ]);
});

it.for([
  [13, true],
  [15, false],
] as const)('after %i months reports hasFile as %s', async ([months, hasFile], { server }) => {
  const { batch } = await createBatchOfTwoDebits(server);

  await advanceClock(server, { months });

  expect(await getBatch(await createStaffClient(server), batch.id)).toMatchObject({ hasFile });
});
