import type { RemoteRider } from '@garbi/dev-server/testing/remote-rider';
import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { expect, type BrowserContext } from '@playwright/test';
import { test } from '../support/admin-test';
import { AppPage } from '../support/app-page';
import { PREVIEW_URL } from '../support/urls';

/** Opens a car park in the rider's app, beside the back office. */
async function openCarParkInApp(context: BrowserContext, server: RemoteTestServer, rider: RemoteRider) {
  const { id } = await rider.getCarPark('Estació del Nord');
  const app = new AppPage(await context.newPage(), server, 1);
  await app.page.setViewportSize({ width: 390, height: 844 });
  await app.openPath(`${PREVIEW_URL}/?carParkId=${id}`, rider);
  return { app, reserveButton: app.page.getByRole('button', { name: /^Reserve/ }) };
}

test('approving a licence enables Reserve for that rider', async ({ admin, context, server }) => {
  const rider = await server.createRider({ verification: 'pending_review' });
  await admin.openPath('/licences', 'support');

  await admin.followLink('Laia Serra');
  await admin.fillFields({ 'Licence number': '46123456K', 'Issue date': '01.06.15' });
  await admin.pressButton('Approve');
  await admin.checkState('licence-approved', 'Licence 46123456K, issued on 01/06/2015');

  const { reserveButton } = await openCarParkInApp(context, server, rider);
  await expect(reserveButton).toBeEnabled();
});

test("removing a rider's licence category shows them the reason", async ({
  admin,
  context,
  page,
  server,
}) => {
  const rider = await server.createRider({ licenceCategory: 'B' });
  await admin.openPath('/settings');

  await page.getByRole('checkbox', { name: 'B Car licence' }).uncheck();
  await admin.pressButton('Save settings');
  await admin.expectText('Settings saved');

  const { app, reserveButton } = await openCarParkInApp(context, server, rider);
  await app.expectText('You need a licence of one of these categories: A1, A2, A.');
  await expect(reserveButton).toBeDisabled();
});
