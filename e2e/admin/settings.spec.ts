import { expect } from '@playwright/test';
import type { AdminPage } from '../support/admin-page';
import { test } from '../support/admin-test';

test.use({ seed: 'none' });

test('changes the rates that riders see', async ({ admin, server }) => {
  await admin.openPath('/settings');

  await admin.fillFields({ 'Rate per minute': '0,57 €', 'Full cover per minute': '.2' });
  await admin.pressButton('Save settings');

  await admin.expectText('Settings saved');
  expect(await server.sendRequest('GET', '/config')).toMatchObject({
    perMinuteCents: 57,
    fullInsuranceCentsPerMinute: 20,
  });
});

test('shows the error of each invalid setting', async ({ admin }) => {
  await admin.openPath('/settings');

  await admin.fillFields({ 'Rate per minute': '45', 'Full cover excess': '1.500', 'Support phone': '93' });
  await admin.pressButton('Save settings');

  await admin.expectText('Enter at most €5.00 a minute');
  await admin.expectText('Enter an amount in euros');
  await admin.checkState('settings-invalid', 'a phone number such as');
});

test('keeps the typed settings when saving fails', async ({ admin, page }) => {
  await admin.openPath('/settings');
  await admin.fillFields({ Insurer: 'Mestral' });
  await page.route('**/admin/settings', (route) => route.abort());

  await admin.pressButton('Save settings');

  await admin.expectText('The server did not answer');
  await expect(page.getByLabel('Insurer')).toHaveValue('Mestral');
});

test.describe('with an unsaved setting', () => {
  test.beforeEach(async ({ admin }) => {
    await admin.openPath('/staff');
    await admin.followLink('Settings');
    await admin.fillFields({ Insurer: 'Mestral' });
    await admin.expectText('Unsaved changes');
  });

  const EXITS = {
    'a link': (admin: AdminPage) => admin.followLink('Staff'),
    'the back button': (admin: AdminPage) => admin.page.evaluate(() => history.back()),
    'a reload': (admin: AdminPage) => admin.page.evaluate(() => location.reload()),
  };
  for (const [exitName, leavePage] of Object.entries(EXITS)) {
    test(`keeps the setting when leaving by ${exitName} is not confirmed`, async ({ admin, page }) => {
      await Promise.all([page.waitForEvent('dialog').then((dialog) => dialog.dismiss()), leavePage(admin)]);

      await expect(page.getByLabel('Insurer')).toHaveValue('Mestral');
    });
  }

  test('follows a link when leaving is confirmed', async ({ admin, page }) => {
    await Promise.all([
      page.waitForEvent('dialog').then((dialog) => dialog.accept()),
      admin.followLink('Staff'),
    ]);

    await expect(page).toHaveURL('/staff');
  });

  test('follows a link without a confirmation once the setting is saved', async ({ admin, page }) => {
    await admin.pressButton('Save settings');
    await admin.expectText('Settings saved');

    await admin.followLink('Staff');

    await expect(page).toHaveURL('/staff');
  });
});
