import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { test } from '../../support/app-test';
import { holdRequests } from '../../support/hold-requests';

const EMAIL = 'laia@example.com';

async function createLinkToken(server: RemoteTestServer, email = EMAIL) {
  await server.sendRequest('POST', '/auth/link', { email, language: 'en' });
  const [latestEmail] = await server.listEmails(email);
  return latestEmail!.text.match(/token=([\w-]+)/)![1];
}

test('Welcome sends a link, and explains a rate limit', async ({ app, page, server, t }) => {
  const emailField = page.getByLabel(t('auth.welcome.email'));
  await app.openPath('/');
  await app.checkState('welcome-empty', t('auth.welcome.title'));

  await emailField.fill('laia@example');
  await app.pressButton(t('auth.welcome.sendLink'));
  await app.checkState('welcome-invalid-email', t('auth.welcome.emailError'));

  const releaseRequests = await holdRequests(page, `${server.url}/auth/link`);
  await emailField.fill(EMAIL);
  await app.pressButton(t('auth.welcome.sendLink'));
  await app.checkState('welcome-sending', t('auth.welcome.sendLink'));
  releaseRequests();
  await app.checkState('welcome-link-sent', t('auth.linkSent.spamHint'));

  await Promise.all(Array.from({ length: 4 }, () => createLinkToken(server)));
  await app.pressButton(t('auth.linkSent.changeAddress'));
  await app.pressButton(t('auth.welcome.sendLink'));
  await app.checkState('welcome-rate-limited', t('auth.errors.rateLimited', { count: 15 }));
});

test('Welcome explains an ended session, and links to the terms', async ({ app, page, t }) => {
  await app.openPath('/', { sessionToken: 'revoked' });
  await app.checkState('welcome-session-ended', t('auth.welcome.sessionEnded'));

  await page.getByRole('link', { name: t('profile.terms') }).click();
  await app.checkState('terms-of-use', t('common.done'));
  await page.getByRole('radio', { name: t('profile.privacyNotice') }).click();
  await app.checkState('terms-privacy-notice', t('common.done'));
});

test('an unreachable link is retried, and found to have expired', async ({ app, page, server, t }) => {
  const token = await createLinkToken(server);
  await server.advanceClock({ minutes: 15 });
  await page.route(`${server.url}/auth/verify`, (route) => route.abort(), { times: 1 });
  await app.openPath(`/auth/verify?token=${token}`);
  await app.checkState('sign-in-link-unreachable', t('auth.link.unreachable.message'));

  const releaseRequests = await holdRequests(page, `${server.url}/auth/verify`);
  await app.pressButton(t('common.retry'));
  await app.checkState('sign-in-link-verifying', t('auth.link.verifying.message'));
  releaseRequests();
  await app.checkState('sign-in-link-expired', t('auth.link.expired.accent'));
});

test('a used universal link leads to a new one', async ({ app, server, t }) => {
  const token = await createLinkToken(server);
  await server.sendRequest('POST', '/auth/verify', { token });
  await app.openPath(`/auth/open?token=${token}`);
  await app.checkState('sign-in-link-used', t('auth.link.used.message'));

  await app.pressButton(t('auth.link.requestNewLink'));
  await app.expectText(t('auth.welcome.sendLink'));
});

test('a link for another rider switches accounts', async ({ app, page, server }) => {
  await app.openPath(`/auth/verify?token=${await createLinkToken(server)}`);
  await page.getByLabel('Full name').fill('Laia Serra');

  await page.goto(`/auth/verify?token=${await createLinkToken(server, 'marc@example.com')}`);

  await app.expectText('You’re now signed in as marc@example.com.');
  await test.expect(page.getByLabel('Full name')).toBeEmpty();
});
