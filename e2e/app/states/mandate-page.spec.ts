import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { MANDATE_SIGNED_PATH, type StartMandateResponse } from '@garbi/shared';
import { expect, type Page } from '@playwright/test';
import { checkState } from '../../support/check-state';
import { serverTest as test } from '../../support/server-test';

/** The rider has a declined trip, so the page also shows the outstanding amount. */
async function createMandatePageUrl(server: RemoteTestServer, locale: string | undefined) {
  const rider = await server.createRider({ language: new Intl.Locale(locale!).language });
  const trip = await rider.finishTrip(await rider.startTrip());
  await server.sendRequest('POST', `/dev/trips/${trip.id}/decline-payment`);
  const { url } = await rider.sendRequest<StartMandateResponse>('POST', '/mandate');
  return url;
}

async function submitIban(page: Page, iban: string) {
  await page.getByLabel('IBAN').fill(iban);
  await page.getByRole('button').click();
}

test('the mandate page is signed after a mistyped IBAN is corrected', async ({ page, server, locale }) => {
  await page.goto(await createMandatePageUrl(server, locale));
  await checkState(page, 'mandate-page-form');
  await page.getByRole('button').scrollIntoViewIfNeeded();
  await checkState(page, 'mandate-page-wording');
  await submitIban(page, 'es91 2100 0418 4502 0005 1333');
  await expect(page.getByRole('alert')).toContainText('IBAN');
  await checkState(page, 'mandate-page-field-error');

  await submitIban(page, 'es91 2100 0418 4502 0005 1332');

  await expect(page).toHaveURL(({ pathname }) => pathname === MANDATE_SIGNED_PATH);
  await checkState(page, 'mandate-page-signed');
});

test('an account outside the EEA is signed with a BIC and an address', async ({ page, server, locale }) => {
  await page.goto(await createMandatePageUrl(server, locale));
  await submitIban(page, 'AD12 0001 2030 2003 5910 0100');
  await expect(page.getByRole('alert')).toContainText('BIC');
  await checkState(page, 'mandate-page-address');

  await page.getByLabel('BIC').fill('baca ad ad');
  await page.locator('[name=street]').fill('Av. Meritxell, 12');
  await page.locator('[name=postCode]').fill('AD500');
  await page.locator('[name=town]').fill('Andorra la Vella');
  await page.getByRole('button').click();

  await expect(page).toHaveURL(({ pathname }) => pathname === MANDATE_SIGNED_PATH);
});

test('an expired mandate page has no form', async ({ page, server, locale }) => {
  const url = await createMandatePageUrl(server, locale);
  await server.advanceClock({ minutes: 30 });

  await page.goto(url);

  await expect(page.getByRole('textbox')).toHaveCount(0);
  await checkState(page, 'mandate-page-expired');
});
