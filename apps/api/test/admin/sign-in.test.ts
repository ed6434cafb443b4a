import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { expect } from 'vitest';
import { getSessionCookieOptions } from '../../src/admin/auth/session-cookie';
import { staffMembers } from '../../src/database/schema';
import { BackgroundTasks } from '../../src/jobs/background-tasks';
import { createLinkToken, getLatestLink } from '../support/accounts';
import { createAnonymousClient, createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';

async function requestStaffLink(server: TestServer, email: string) {
  const { status, text } = await createAnonymousClient(server).post('/admin/auth/link').send({ email });
  await server.app.get(BackgroundTasks).waitUntilIdle();
  return { status, text };
}

async function createStaffLink(server: TestServer) {
  const { email } = (await createStaffClient(server)).staffMember;
  await requestStaffLink(server, email);
  return { email, ...getLatestLink(server, email) };
}

function verifyStaffLink(server: TestServer, token: string) {
  return createAnonymousClient(server).post('/admin/auth/verify').send({ token });
}

it('emails a staff member a link to the back office', async ({ server }) => {
  const { url, token } = await createStaffLink(server);

  expect(url.href).toBe(`http://localhost:3001/sign-in/verify?token=${token}`);
});

it('signs in the recipient of a link', async ({ server }) => {
  const { email, token } = await createStaffLink(server);
  const client = createAnonymousClient(server);

  await client.post('/admin/auth/verify').send({ token }).expect(204);

  const session = await client.get('/admin/session');
  expect(session.body.staffMember.email).toBe(email);
});

it('keeps the session cookie from scripts, other sites and other paths', async ({ server }) => {
  const { token } = await createStaffLink(server);

  const response = await verifyStaffLink(server, token);

  expect(response.get('Set-Cookie')![0]).toContain('Path=/admin; HttpOnly; SameSite=Strict');
});

it('marks the session cookie Secure on HTTPS', () => {
  expect(getSessionCookieOptions({ publicUrl: 'https://api.garbi.example' }).secure).toBe(true);
});

it('answers the same for an unknown address and for a staff address past its link limit', async ({
  server,
}) => {
  const { email } = (await createStaffClient(server)).staffMember;
  await Promise.all(Array.from({ length: 5 }, () => requestStaffLink(server, email)));

  const staffResponse = await requestStaffLink(server, email);
  const unknownResponse = await requestStaffLink(server, 'stranger@example.com');

  expect(staffResponse).toEqual({ status: 202, text: '' });
  expect(unknownResponse).toEqual(staffResponse);
});

it('sends no link to an address that is not staff', async ({ server }) => {
  await requestStaffLink(server, 'stranger@example.com');

  expect(server.inbox.listEmails('stranger@example.com')).toEqual([]);
});

it('refuses a used link', async ({ server }) => {
  const { token } = await createStaffLink(server);
  await verifyStaffLink(server, token).expect(204);

  const response = await verifyStaffLink(server, token);

  expect(response.body.code).toBe('link_used');
});

it("refuses a rider's link that was sent to a staff address", async ({ server }) => {
  const { email } = (await createStaffClient(server)).staffMember;

  const response = await verifyStaffLink(server, await createLinkToken(server, email));

  expect(response.body.code).toBe('link_invalid');
});

it('refuses a link whose recipient was deactivated after it was sent', async ({ server }) => {
  const { token } = await createStaffLink(server);
  await server.database.update(staffMembers).set({ isActive: false });

  const response = await verifyStaffLink(server, token);

  expect(response.body.code).toBe('link_invalid');
});

it('revokes the session on sign-out', async ({ server }) => {
  const admin = await createStaffClient(server);

  await admin.delete('/admin/session').expect(204);

  expect((await admin.get('/admin/session')).status).toBe(401);
});

it('ends a session after 12 hours', async ({ server }) => {
  const admin = await createStaffClient(server);

  await advanceClock(server, { hours: 12 });

  expect((await admin.get('/admin/session')).status).toBe(401);
});
