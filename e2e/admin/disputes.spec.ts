import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { sendStaffRequest } from '@garbi/dev-server/testing/send-staff-request';
import { expect } from '@playwright/test';
import type { AdminPage } from '../support/admin-page';
import { test } from '../support/admin-test';

const REPLY = 'We have checked the barrier’s records.';

/** Creates a collected trip from 10:00 to 10:12, which its rider disputes. */
async function createDispute(server: RemoteTestServer) {
  const rider = await server.createRider();
  const trip = await rider.finishTrip(await rider.startTrip());
  // The first run of the jobs queues the payment, and the fake bank confirms it by the second.
  await server.advanceClock({ minutes: 5 });
  await server.advanceClock({ minutes: 5 });
  await rider.sendRequest('POST', `/trips/${trip.id}/dispute`, {
    body: 'The barrier stayed closed for five minutes.',
  });
  return { rider, trip };
}

async function selectUpholdDecision(admin: AdminPage, tripId: string) {
  await admin.openPath(`/trips/${tripId}`, 'support');
  await admin.pressButton('Resolve dispute');
  await admin.page.getByLabel('Uphold the charge').check();
}

test("answers the rider's message with the decision", async ({ admin, server }) => {
  const { rider, trip } = await createDispute(server);
  await selectUpholdDecision(admin, trip.id);

  await admin.fillFields({ Reply: REPLY });
  await admin.pressButton('Save decision');

  await admin.checkState('trip-completed', 'The charge was upheld');
  expect(await rider.sendRequest('GET', '/support-messages')).toMatchObject([{ reply: REPLY }]);
});

test('refuses a decision without a reply', async ({ admin, page, server }) => {
  const { trip } = await createDispute(server);
  await selectUpholdDecision(admin, trip.id);

  await admin.pressButton('Save decision');

  await expect(page.getByLabel('Reply')).toHaveAccessibleDescription('This is required');
});

test('upholds a charge without a reply once the account is deleted', async ({ admin, server }) => {
  const { rider, trip } = await createDispute(server);
  await rider.sendRequest('DELETE', '/me');
  await selectUpholdDecision(admin, trip.id);

  await admin.pressButton('Save decision');

  await admin.expectText('The charge was upheld');
});

test('names the valid range for a corrected end time outside the trip', async ({ admin, page, server }) => {
  const { trip } = await createDispute(server);
  await admin.openPath(`/trips/${trip.id}`);
  await admin.pressButton('Resolve dispute');
  await page.getByLabel('Correct the end time').check();

  await admin.fillFields({ 'Corrected end time': '08/01/2027 10:30' });
  await admin.pressButton('Save decision');

  await admin.expectText('Enter a time from 08/01/2027 10:00 to 08/01/2027 10:12');
});

test('lists the refund of a corrected charge until it is marked as paid', async ({ admin, page, server }) => {
  await createDispute(server);
  await admin.openPath('/disputes');
  await admin.getRow('Laia Serra').click();
  await admin.checkState('trip-disputed', 'About a trip');
  await admin.pressButton('Resolve dispute');
  await page.getByLabel('Correct the end time').check();
  await admin.fillFields({ 'Corrected end time': '08/01/2027 10:07', Reply: REPLY });
  await admin.checkState('trip-dispute', 'The rider pays €3.15 for 7 min');
  await admin.pressButton('Save decision');
  await admin.followLink('Refunds 1 waiting');
  await expect(admin.getRow('Laia Serra')).toContainText('€2.25');

  await admin.pressButton('Pay refund');
  await admin.checkState('refund-pay', 'ES91 2100 0418 4502 0005 1332');
  await admin.pressButton('Mark as paid');

  await admin.expectText('No refunds due');
});

test('does not offer to mark a refund as paid without its bank account', async ({ admin, page, server }) => {
  const { trip } = await createDispute(server);
  const decision = { correctedEndAt: trip.startAt, reply: REPLY };
  await sendStaffRequest(server, 'POST', `/admin/trips/${trip.id}/resolve-dispute`, decision);
  await page.route('**/bank-account', (route) => route.abort());
  await admin.openPath('/refunds');

  await admin.pressButton('Pay refund');

  await admin.expectText('This could not be loaded');
  await expect(page.getByRole('button', { name: 'Mark as paid' })).toBeDisabled();
});
