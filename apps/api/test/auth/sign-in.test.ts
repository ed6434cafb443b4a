import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { SignInLinksService } from '../../src/auth/sign-in-links.service';
import { sessions, signInLinks } from '../../src/database/schema';
import {
  createLinkToken,
  getLatestEmail,
  getLatestLink,
  requestLink,
  signInRider,
  verifyLink,
} from '../support/accounts';
import { createRider } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';

const EMAIL = 'laia@example.com';

describe('requesting a link', () => {
  it('emails a link to the API’s page, as text and as HTML', async ({ server }) => {
    await requestLink(server, EMAIL).expect(202);

    const { url, token } = getLatestLink(server, EMAIL);
    expect(url.href).toBe(`${server.url}/auth/open?token=${token}`);
    expect(getLatestEmail(server, EMAIL).html).toContain(`href="${url.href}"`);
  });

  it('has a token of 32 bytes', async ({ server }) => {
    const token = await createLinkToken(server);

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  it('writes the email in the requested language', async ({ server }) => {
    await requestLink(server, EMAIL, 'ca');

    expect(getLatestEmail(server, EMAIL).subject).toBe('El teu enllaç per entrar a Garbí');
  });

  it('answers the same for a known and an unknown address', async ({ server }) => {
    await createRider(server, { email: EMAIL });

    const responses = [await requestLink(server, EMAIL), await requestLink(server, 'new@example.com')];

    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [202, ''],
      [202, ''],
    ]);
  });

  it('answers email_unavailable during a mail outage', async ({ server }) => {
    server.inbox.isAvailable = false;

    const response = await requestLink(server, EMAIL);

    expect(response).toMatchObject({ status: 503, body: { code: 'email_unavailable' } });
  });
});

describe('verifying a link', () => {
  it('creates an account in the link’s language for a new address', async ({ server }) => {
    const rider = await signInRider(server, EMAIL, 'es');

    expect(rider.user).toMatchObject({ email: EMAIL, language: 'es', verification: 'none', fullName: null });
  });

  it('returns the existing account unchanged, however the address was typed', async ({ server }) => {
    const rider = await createRider(server, { email: EMAIL, language: 'ca' });
    await requestLink(server, ' Laia@Example.COM ', 'en');

    const response = await verifyLink(server, getLatestLink(server, EMAIL).token);

    expect(response.body.user).toEqual(rider.user);
  });

  it('creates one account when two links of a new address are verified at once', async ({ server }) => {
    const tokens = [await createLinkToken(server), await createLinkToken(server)];

    const responses = await Promise.all(tokens.map((token) => verifyLink(server, token).expect(200)));

    expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
  });

  it('refuses an unknown token', async ({ server }) => {
    const response = await verifyLink(server, 'unknown\0token');

    expect(response).toMatchObject({ status: 401, body: { code: 'link_invalid' } });
  });

  it('refuses a staff link', async ({ server }) => {
    await server.app.get(SignInLinksService).sendLink({ audience: 'staff', email: EMAIL, language: 'en' });

    const response = await verifyLink(server, getLatestLink(server, EMAIL).token);

    expect(response.body.code).toBe('link_invalid');
  });

  it('accepts a link in its last second', async ({ server }) => {
    const token = await createLinkToken(server);
    await advanceClock(server, { minutes: 14, seconds: 59 });

    const response = await verifyLink(server, token);

    expect(response.status).toBe(200);
  });

  it('refuses a link after 15 minutes', async ({ server }) => {
    const token = await createLinkToken(server);
    await advanceClock(server, { minutes: 15 });

    const response = await verifyLink(server, token);

    expect(response).toMatchObject({ status: 401, body: { code: 'link_expired' } });
  });

  it('refuses a second use without an attempt id', async ({ server }) => {
    const token = await createLinkToken(server);
    await verifyLink(server, token, null).expect(200);

    const response = await verifyLink(server, token, null);

    expect(response).toMatchObject({ status: 401, body: { code: 'link_used' } });
  });

  it('accepts one of ten concurrent attempts', async ({ server }) => {
    const token = await createLinkToken(server);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => verifyLink(server, token, randomUUID())),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === 'link_used')).toHaveLength(9);
  });

  it('accepts a repeated attempt whose response was lost', async ({ server }) => {
    const token = await createLinkToken(server);
    const attemptId = randomUUID().toUpperCase();
    const lostResponse = await verifyLink(server, token, attemptId);

    const response = await verifyLink(server, token, attemptId);

    expect(response).toMatchObject({ status: 200, body: { user: lostResponse.body.user } });
  });

  it('refuses a repeated attempt once the link has expired', async ({ server }) => {
    const token = await createLinkToken(server);
    const attemptId = randomUUID();
    await verifyLink(server, token, attemptId);
    await advanceClock(server, { minutes: 15 });

    const response = await verifyLink(server, token, attemptId);

    expect(response.body.code).toBe('link_expired');
  });

  it('stores neither the link’s token nor the session’s', async ({ server }) => {
    const rider = await signInRider(server, EMAIL);

    const rows = [
      await server.database.select().from(signInLinks),
      await server.database.select().from(sessions),
    ];

    expect(JSON.stringify(rows)).not.toContain(getLatestLink(server, EMAIL).token);
    expect(JSON.stringify(rows)).not.toContain(rider.sessionToken);
  });
});

describe('signing out', () => {
  it('revokes only the session that asks', async ({ server }) => {
    const firstPhone = await signInRider(server, EMAIL);
    const secondPhone = await signInRider(server, EMAIL);

    await firstPhone.delete('/auth/session').expect(204);

    expect((await firstPhone.get('/me')).status).toBe(401);
    expect((await secondPhone.get('/me')).status).toBe(200);
  });
});
