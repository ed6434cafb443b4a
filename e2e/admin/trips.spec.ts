import { expect } from '@playwright/test';
import { test } from '../support/admin-test';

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
  await admin.fillFields({ 'End time': '08/01/2027 10:12' });
  await admin.checkState('trip-end', 'The rider pays €5.40 for 12 min');
  await admin.pressButton('End trip');

  await admin.expectText('Trip ended');
  expect(await rider.sendRequest('GET', `/trips/${trip.id}`)).toMatchObject({
    state: 'completed',
    totalCents: 540,
  });
});
