import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { expect } from 'vitest';
import { createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { disputeTrip, resolveDispute, sendBankEvents } from '../support/payments';
import { createCompletedTrip } from '../support/rentals';
import { listAuditEntries, listIds, listItems } from './lists';

/** Corrects a collected trip from 12 to 10 minutes. */
async function createDueRefund(server: TestServer) {
  const admin = await createStaffClient(server);
  const { rider, trip } = await createCompletedTrip(server);
  await sendBankEvents(server, trip.id, ['submitted', 'confirmed']);
  await disputeTrip(rider, trip.id);
  await resolveDispute(server, trip, 10);
  const [refundId] = await listIds(admin, '/admin/refunds');
  return { admin, rider, trip, path: `/admin/refunds/${refundId}` };
}

const BANK_ACCOUNT = { accountHolder: 'Laia Serra', iban: 'ES9121000418450200051332' };

it('lists the amount that was collected above the corrected total', async ({ server }) => {
  const { admin, trip } = await createDueRefund(server);

  expect(await listItems(admin, '/admin/refunds')).toMatchObject([{ tripId: trip.id, amountCents: 90 }]);
});

it('removes a refund from the list once it is marked as paid', async ({ server }) => {
  const { admin, path } = await createDueRefund(server);

  await admin.post(`${path}/mark-paid`).expect(204);

  expect(await listIds(admin, '/admin/refunds')).toEqual([]);
});

it('returns the bank account to transfer to', async ({ server }) => {
  const { admin, path } = await createDueRefund(server);

  const response = await admin.get(`${path}/bank-account`);

  expect(response.body).toEqual(BANK_ACCOUNT);
});

it('returns the bank account of a rider who deleted their account', async ({ server }) => {
  const { admin, rider, path } = await createDueRefund(server);
  await rider.delete('/me').expect(204);

  const response = await admin.get(`${path}/bank-account`);

  expect(response.body).toEqual(BANK_ACCOUNT);
});

it('audits a view of the bank account', async ({ server }) => {
  const { admin, trip, path } = await createDueRefund(server);

  await admin.get(`${path}/bank-account`).expect(200);

  const [entry] = await listAuditEntries(admin);
  expect(entry).toMatchObject({ action: 'refund_account_viewed', targetId: trip.id });
});

it('withholds the bank account of a paid refund', async ({ server }) => {
  const { admin, path } = await createDueRefund(server);
  await admin.post(`${path}/mark-paid`).expect(204);

  const response = await admin.get(`${path}/bank-account`);

  expect(response.status).toBe(404);
});
