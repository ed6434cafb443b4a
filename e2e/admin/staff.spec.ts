import { expect } from '@playwright/test';
import { test } from '../support/admin-test';

test.use({ seed: 'none' });

test('adds a staff member with the keyboard alone', async ({ admin, page }) => {
  await admin.openPath('/staff');
  await admin.expectText('1 in total');

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await page.keyboard.type('Pau Roca');
  await page.keyboard.press('Tab');
  await page.keyboard.type('pau@garbi.example');
  await page.keyboard.press('Enter');

  await expect(admin.getRow('Pau Roca')).toContainText('Support');
  await expect(page.getByRole('main').getByRole('button', { name: 'Add staff member' })).toBeFocused();
});

test('explains why the last admin cannot be deactivated', async ({ admin, page }) => {
  await admin.openPath('/staff');

  await admin.pressButton('Edit Núria Vidal');
  await page.getByLabel('Can sign in').uncheck();
  await admin.pressButton('Save staff member');

  await admin.checkState('staff-last-admin', 'This is the only active admin');
});

test.describe('pressing Escape in a dialog', () => {
  test.beforeEach(async ({ admin }) => {
    await admin.openPath('/staff');
    await admin.pressButton('Add staff member');
  });

  test('returns the focus to the button that opened it', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(page.getByRole('main').getByRole('button', { name: 'Add staff member' })).toBeFocused();
  });

  test('keeps typed text when discarding it is not confirmed', async ({ page }) => {
    await page.keyboard.type('Pau Roca');
    page.on('dialog', (dialog) => void dialog.dismiss());

    await page.keyboard.press('Escape');
    await page.keyboard.press('Escape');

    await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Pau Roca');
  });
});
