import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { expect } from 'vitest';
import { createLinkToken, verifyLink } from '../support/accounts';
import { createAnonymousClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';

function openLinkPage(server: TestServer, token?: string) {
  return createAnonymousClient(server).get('/auth/open').query({ token }).expect(200);
}

it('has a button for each configured target', async ({ server }) => {
  const token = await createLinkToken(server);

  const page = await openLinkPage(server, token);

  expect(page.text).toContain(`href="garbi://auth/verify?token=${token}">Open Garbí<`);
  expect(page.text).toContain(
    `href="http://localhost:8082/auth/verify?token=${token}">Open the browser preview<`,
  );
});

it('uses the link’s language and not the browser’s', async ({ server }) => {
  const token = await createLinkToken(server, 'laia@example.com', 'ca');

  const page = await openLinkPage(server, token).set('Accept-Language', 'es');

  expect(page.text).toContain('<html lang="ca">');
  expect(page.text).toContain('Obre Garbí');
});

it('signs the rider in once after a mail scanner has loaded the page', async ({ server }) => {
  const token = await createLinkToken(server);
  await openLinkPage(server, token);

  const responses = [await verifyLink(server, token), await verifyLink(server, token)];

  expect(responses.map(({ status }) => status)).toEqual([200, 401]);
});

it('has no script, form or redirect for a mail scanner to run', async ({ server }) => {
  const page = await openLinkPage(server, await createLinkToken(server));

  expect(page.text).not.toMatch(/<script|<form|http-equiv/i);
});

it('keeps the token out of caches and referrers', async ({ server }) => {
  const page = await openLinkPage(server, await createLinkToken(server));

  expect(page.headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
});

it('says that a link has expired', async ({ server }) => {
  const token = await createLinkToken(server);
  await advanceClock(server, { hours: 12 });

  const page = await openLinkPage(server, token);

  expect(page.text).toContain('This link has expired');
});

it('says that a link has been used', async ({ server }) => {
  const token = await createLinkToken(server);
  await verifyLink(server, token);

  const page = await openLinkPage(server, token);

  expect(page.text).toContain('This link has already been used');
});

it('explains a link without a token in the browser’s language', async ({ server }) => {
  const page = await openLinkPage(server).set('Accept-Language', 'fr-FR, es-ES;q=0.9, en;q=0.8');

  expect(page.text).toContain('Este enlace no es válido');
});

it('percent-encodes markup in the token', async ({ server }) => {
  const page = await openLinkPage(server, '"><b>&');

  expect(page.text).toContain('href="garbi://auth/verify?token=%22%3E%3Cb%3E%26"');
});
