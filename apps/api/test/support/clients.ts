import type { StaffSession } from '@garbi/dev-server/staff/staff.controller';
import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import type { Session } from '@garbi/shared';
import { STAFF_SESSION_COOKIE } from '@garbi/shared/admin/session';
import type { StaffRole } from '@garbi/shared/admin/staff';
import supertest from 'supertest';

export function createAnonymousClient(server: TestServer) {
  return supertest.agent(server.url);
}

/** Returns an HTTP client with a new rider's session. `overrides` is the body of `POST /dev/riders`. */
export async function createRider(server: TestServer, overrides: object = {}) {
  const response = await createAnonymousClient(server).post('/dev/riders').send(overrides).expect(201);
  const { sessionToken, user }: Session = response.body;
  return Object.assign(createAnonymousClient(server).auth(sessionToken, { type: 'bearer' }), {
    sessionToken,
    user,
  });
}

export type Rider = Awaited<ReturnType<typeof createRider>>;

/** Returns an HTTP client with a new staff member's session. */
export async function createStaffClient(server: TestServer, role: StaffRole = 'admin') {
  const response = await createAnonymousClient(server).post('/dev/staff').send({ role }).expect(201);
  const { sessionToken, staffMember }: StaffSession = response.body;
  const client = createAnonymousClient(server).set('Cookie', `${STAFF_SESSION_COOKIE}=${sessionToken}`);
  return Object.assign(client, { staffMember });
}
