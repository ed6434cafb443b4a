import { expect } from '@playwright/test';
import { test } from '../support/admin-test';

const REPLY = 'We found your gloves.\nCollect them from the attendant.';

test("sends a reply to the rider's app", async ({ admin, server }) => {
  const rider = await server.createRider();
  const trip = await rider.finishTrip(await rider.startTrip());
  await rider.sendRequest('POST', '/support-messages', {
    body: 'I left my gloves in the top case.',
    tripId: trip.id,
  });
  await admin.openPath('/support', 'support');
  await admin.followLink('I left my gloves');
  await admin.checkState('message', '€5.40 for 12 min');

  await admin.fillFields({ Reply: REPLY });
  await admin.pressButton('Send reply');

  await admin.checkState('message-answered', 'Reply sent');
  expect(await rider.sendRequest('GET', '/support-messages')).toMatchObject([{ reply: REPLY }]);
});

test("keeps a draft reply during a visit to the rider's page", async ({ admin, page, server }) => {
  const rider = await server.createRider();
  await rider.sendRequest('POST', '/support-messages', { body: 'I left my gloves in the top case.' });
  await admin.openPath('/support');
  await admin.followLink('I left my gloves');
  await admin.fillFields({ Reply: REPLY });

  await admin.followLink('Open rider');
  await admin.expectText('Personal details');
  await page.goBack();

  await expect(page.getByLabel('Reply')).toHaveValue(REPLY);
});
