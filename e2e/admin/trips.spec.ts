import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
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

async function chooseUphold(admin: AdminPage, tripId: string) {
  await admin.openPath(`/trips/${tripId}`, 'support');
  await admin.pressButton('Resolve dispute');
  await admin.page.getByLabel('Uphold the charge').check();
}

test('ends the trip of a rider who cannot finish', async ({ admin, page, server }) => {
  const rider = await server.createRider();
  const trip = await rider.startTrip();
  await server.advanceClock({ minutes: 12 });
  await expect(rider.sendRequest('POST', `/trips/${trip.id}/finish`)).rejects.toThrow('not_charging');
  await server.advanceClock({ minutes: 20 });
  await admin.openPath('/', 'support');
  await admin.getRow('Rider unable to finish').click();
  await admin.checkState('trip-active', 'The motorbike was not charging');

  await admin.pressButton('End trip');
  await page.getByLabel('Car park').selectOption('Estació del Nord');
  await admin.fillFields({ 'End time': '2027-01-08T10:12' });
  await admin.checkState('trip-end', 'The rider pays €5.40 for 12 min');
  await admin.pressButton('End trip');

  await admin.expectText('Trip ended');
  expect(await rider.sendRequest('GET', `/trips/${trip.id}`)).toMatchObject({
    state: 'completed',
    totalCents: 540,
  });
});

test('upholds a disputed charge', async ({ admin, server }) => {
  const { trip } = await createDispute(server);
  await chooseUphold(admin, trip.id);

  await admin.fillFields({ Reply: REPLY });
  await admin.pressButton('Save decision');

  await admin.checkState('trip-completed', 'The charge was upheld');
});

test("answers the rider's message with the decision", async ({ admin, server }) => {
  const { rider, trip } = await createDispute(server);
  await chooseUphold(admin, trip.id);

  await admin.fillFields({ Reply: REPLY });
  await admin.pressButton('Save decision');

  await admin.expectText('Decision saved');
  expect(await rider.sendRequest('GET', '/support-messages')).toMatchObject([{ reply: REPLY }]);
});

test('refuses a decision without a reply', async ({ admin, page, server }) => {
  const { trip } = await createDispute(server);
  await chooseUphold(admin, trip.id);

  await admin.pressButton('Save decision');

  await expect(page.getByLabel('Reply')).toHaveAccessibleDescription('This is required');
});

test('saves a decision on a retry when only its reply was sent', async ({ admin, page, server }) => {
  const { trip } = await createDispute(server);
  await chooseUphold(admin, trip.id);
  await admin.fillFields({ Reply: REPLY });
  await page.route('**/resolve-dispute', (route) => route.abort(), { times: 1 });
  await admin.pressButton('Save decision');
  await admin.expectText('The server did not answer');

  await admin.pressButton('Save decision');

  await admin.expectText('The charge was upheld');
});

test('names the valid range for a corrected end time outside the trip', async ({ admin, page, server }) => {
  const { trip } = await createDispute(server);
  await admin.openPath(`/trips/${trip.id}`);
  await admin.pressButton('Resolve dispute');
  await page.getByLabel('Correct the end time').check();

  await admin.fillFields({ 'Corrected end time': '2027-01-08T10:30' });
  await admin.pressButton('Save decision');

  await admin.expectText('Enter a time from 08/01/2027 10:00 to 08/01/2027 10:12');
});

test('lists the refund of a corrected charge until it is marked as paid', async ({ admin, page, server }) => {
  await createDispute(server);
  await admin.openPath('/disputes');
  await admin.getRow('Laia Serra').click();
  await admin.pressButton('Resolve dispute');
  await page.getByLabel('Correct the end time').check();
  await admin.fillFields({ 'Corrected end time': '2027-01-08T10:07', Reply: REPLY });
  await admin.checkState('trip-dispute', 'The rider pays €3.15 for 7 min');
  await admin.pressButton('Save decision');
  await admin.followLink('Refunds 1 waiting');
  await expect(admin.getRow('Laia Serra')).toContainText('€2.25');

  await admin.pressButton('Pay refund');
  await admin.checkState('refund-pay', 'ES9121000418450200051332');
  await admin.pressButton('Mark as paid');

  await admin.expectText('No refunds due');
});

test('finds who rode a plate at a given time', async ({ admin, server }) => {
  const rider = await server.createRider();
  await rider.finishTrip(await rider.startTrip());
  await admin.openPath('/fines');

  await admin.fillFields({ Plate: '4821mkl', 'Date and time': '2027-01-08T10:06' });
  await admin.pressButton('Find the rider');

  await admin.checkState('fines', '99999999R');
});

test('says that nobody rode a plate that was parked', async ({ admin }) => {
  await admin.openPath('/fines');

  await admin.fillFields({ Plate: '4821 MKL', 'Date and time': '2027-01-07T18:00' });
  await admin.pressButton('Find the rider');

  await admin.checkState('fines-empty', 'Nobody was riding it');
});
