import type { RemoteRider } from '@garbi/dev-server/testing/remote-rider';
import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { sendStaffRequest } from '@garbi/dev-server/testing/send-staff-request';
import { test } from '../../support/app-test';
import { holdRequests } from '../../support/hold-requests';

const HISTORY_PAGE_SIZE = 20;
const CAR_PARK_NAMES = ['Estació del Nord', 'Sagrada Família', 'Aeroport T1'];

async function completeTrips(server: RemoteTestServer, rider: RemoteRider, tripCount: number) {
  for (let index = 0; index < tripCount; index++) {
    await server.advanceClock({ hours: 30 });
    const trip = await rider.startTrip('third_party', CAR_PARK_NAMES[index % 3]);
    await rider.finishTrip(trip, 7 + ((index * 5) % 23), CAR_PARK_NAMES[(index + 1) % 3]);
  }
}

test('Trip summary follows the payment through each state', async ({ app, server, t }) => {
  const rider = await server.createRider();
  const trip = await rider.finishTrip(await rider.startTrip('full'));
  await app.openPath(`/trips/${trip.id}`, rider);
  await app.checkState('trip-summary-pending', t('history.chargeStatuses.pending'));

  await server.advanceClock({ seconds: 2 });
  await app.checkState('trip-summary-submitted', t('history.chargeStatuses.submitted'));
  await server.advanceClock({ seconds: 2 });
  await app.checkState('trip-summary-paid', t('history.chargeStatuses.confirmed'));
  await server.sendRequest('POST', `/dev/trips/${trip.id}/decline-payment`);
  await app.checkState('trip-summary-failed', t('history.summary.failed'));
});

test('a trip that finished automatically is disputed and reviewed', async ({ app, page, server, t }) => {
  const rider = await server.createRider();
  const trip = await rider.startTrip();
  await server.advanceClock({ minutes: 16 });
  await server.updateVehicle(trip.vehicleId, { isPluggedIn: true });
  await server.advanceClock({ minutes: 11 });
  await app.openPath(`/trips/${trip.id}`, rider);
  await app.checkState('trip-summary-automatic', t('history.summary.endSources.automatic'));

  await app.pressButton(t('history.problem.action'));
  await app.checkState('trip-summary-report-problem', t('history.problem.disputeHint'));
  await app.pressButton(t('history.problem.dispute'));
  await app.checkState('trip-summary-dispute-form', t('support.form.dispute.message'));
  await page.getByRole('textbox').fill('The first charger didn’t work.');
  await app.pressButton(t('support.form.dispute.submit'));
  await app.checkState('trip-summary-disputed', t('history.summary.disputed'));

  await sendStaffRequest(server, 'POST', `/admin/trips/${trip.id}/resolve-dispute`, {
    correctedEndAt: null,
    reply: 'We have checked the trip.',
  });
  await app.checkState('trip-summary-dispute-resolved', t('history.summary.disputeResolved'));
});

test('History opens a free trip and one that support finished', async ({ app, server, t }) => {
  const rider = await server.createRider();
  await rider.finishTrip(await rider.startTrip(), 0, 'Estació del Nord');
  const trip = await rider.startTrip();
  const { serverTime: endAt } = await server.advanceClock({ minutes: 9 });
  const { id: carParkId } = await rider.getCarPark('Sagrada Família');
  await sendStaffRequest(server, 'POST', `/admin/trips/${trip.id}/end`, { endAt, carParkId });
  await app.openPath('/history', rider);

  await app.pressButton(t('history.chargeStatuses.free'));
  await app.checkState('trip-summary-no-charge', t('history.summary.free'));
  await app.pressButton(t('common.done'));
  await app.pressButton('Sagrada Família');
  await app.checkState('trip-summary-support', t('history.summary.endSources.support'));
});

test('History groups trips by month and loads more at its end', async ({ app, page, server, t }) => {
  const rider = await server.createRider();
  await completeTrips(server, rider, HISTORY_PAGE_SIZE + 1);
  const releaseRequests = await holdRequests(page, /\/trips\?cursor=/);
  const tripRows = page.getByRole('button', { name: /\d min/ });
  await app.openPath('/history', rider);
  await app.checkState('history-grouped', t('history.today'));

  await tripRows.first().hover();
  await test
    .expect(async () => {
      await page.mouse.wheel(0, 2000);
      await test.expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 1, timeout: 500 });
    })
    .toPass();
  await page.mouse.wheel(0, 2000);
  await app.checkState('history-loading-more', t('history.chargeStatuses.confirmed'));
  releaseRequests();
  await test.expect(tripRows).toHaveCount(HISTORY_PAGE_SIZE + 1);
});

test('History waits for a connection, then shows that it is empty', async ({ app, page, server, t }) => {
  const releaseRequests = await holdRequests(page, `${server.url}/trips`);
  await app.updatePhone({ isOnline: false });
  await app.openPath('/history', await server.createRider());
  await app.checkState('history-offline', t('common.offline.message'));

  await app.updatePhone({ isOnline: true });
  await test.expect(page.getByRole('progressbar')).toBeVisible();
  await app.checkState('history-loading', t('common.tabs.history'));
  releaseRequests();
  await app.checkState('history-empty', t('history.empty.message'));
});
