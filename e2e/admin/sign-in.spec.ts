import type { StaffSession } from '@garbi/dev-server/staff/staff.controller';
import { expect } from '@playwright/test';
import { test } from '../support/admin-test';

test.use({ seed: 'none' });

test('signs in with an emailed link that a mail scanner has already loaded', async ({
  admin,
  page,
  server,
}) => {
  const { staffMember } = await server.sendRequest<StaffSession>('POST', '/dev/staff');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Send me a sign-in link' })).toBeEnabled();
  await admin.checkState('sign-in', 'There is no password');
  await page.keyboard.type(staffMember.email);
  await page.keyboard.press('Enter');
  await admin.checkState('sign-in-sent', 'Check your email');
  await expect.poll(() => server.listEmails(staffMember.email)).toHaveLength(1);
  const [email] = await server.listEmails(staffMember.email);
  const [link] = /^http\S+$/m.exec(email!.text)!;
  await page.goto(link);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeEnabled();

  await page.goto(link);
  await admin.pressButton('Sign in');

  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});

test('offers a new link when the link is not valid', async ({ admin, page }) => {
  await page.goto('/sign-in/verify?token=unknown');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeFocused();

  await page.keyboard.press('Enter');

  await admin.checkState('sign-in-invalid-link', 'This link is not valid');
  await expect(page.getByRole('button', { name: 'Request a new link' })).toBeFocused();
});

test('needs a new sign-in after signing out', async ({ admin, page }) => {
  await admin.openPath('/riders');
  await admin.pressButton('Sign out');
  await page.waitForURL('/sign-in');

  await page.goto('/riders');

  await expect(page).toHaveURL('/sign-in');
});

test('keeps admin pages from the support role', async ({ admin, page }) => {
  await admin.openPath('/settings', 'support');

  await admin.checkState('forbidden', 'Your role cannot open this page');
  await expect(page.getByRole('link', { name: 'Settings' })).toBeHidden();
});
