import type { Page } from '@playwright/test';
import { test } from '../../support/app-test';
import { holdRequests } from '../../support/hold-requests';

function fillIban(page: Page, iban: string) {
  return page.frameLocator('iframe').getByLabel('IBAN').fill(iban);
}

function submitMandate(page: Page) {
  return page.frameLocator('iframe').getByRole('button').click();
}

test('a mandate is signed after a failed and an abandoned attempt, then replaced', async ({
  app,
  page,
  server,
  t,
}) => {
  await app.openPath('/payment', await server.createRider({ mandateStatus: 'none' }));
  await app.checkState('payment-none', t('payment.none.message'));

  await page.route(/\/mandate\/form/, (route) => route.fulfill({ status: 502 }));
  await app.pressButton(t('payment.setUp'));
  await app.checkState('payment-page-failed', t('payment.page.loadFailed'));
  await page.unrouteAll();
  await app.pressButton(t('common.retry'));
  await test.expect(page.frameLocator('iframe').getByLabel('IBAN')).toBeVisible();
  await test.expect(page.getByRole('progressbar')).toBeHidden();
  await app.checkState('payment-mandate-page', t('payment.page.title'));
  await app.pressButton(t('common.back'));
  await app.checkState('payment-abandoned', t('payment.abandoned'));

  await app.pressButton(t('payment.setUp'));
  await fillIban(page, 'es91 2100 0418 4502 0005 1332');
  await submitMandate(page);
  await app.checkState('payment-pending', t('payment.pending.message'));
  await server.advanceClock({ seconds: 10 });
  await app.checkState('payment-active', t('payment.active.message'));

  await app.pressButton(t('payment.changeAccount'));
  await fillIban(page, 'DE89370400440532013000');
  await submitMandate(page);
  await app.checkState('payment-changing-account', t('payment.replacement'));
});

test('a declined rider sees the amount outstanding once the screen loads', async ({
  app,
  page,
  server,
  t,
}) => {
  const rider = await server.createRider();
  const trip = await rider.finishTrip(await rider.startTrip(), 18);
  await server.sendRequest('POST', `/dev/trips/${trip.id}/decline-payment`);
  await page.route(`${server.url}/mandate`, (route) => route.abort());
  const releaseRequests = await holdRequests(page, `${server.url}/mandate`);
  await app.openPath('/payment', rider);
  await test.expect(page.getByRole('progressbar')).toBeVisible();
  releaseRequests();
  await app.checkState('payment-load-failed', t('common.errors.loadFailed'));

  await page.unrouteAll();
  await app.pressButton(t('common.retry'));
  await app.checkState('payment-failed', t('payment.failed.message'));
});
