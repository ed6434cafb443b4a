import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import type { Session } from '@garbi/shared';
import type { StaffRole } from '@garbi/shared/admin/staff';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { STAFF_SESSION_COOKIE, StaffSessionsService } from '../../src/access/staff-sessions.service';
import { getSingleRow } from '../../src/database/query-results';
import { staffMembers } from '../../src/database/schema';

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
  const values = {
    email: `${randomUUID()}@garbi.example`,
    fullName: 'Núria Vidal',
    role,
    createdAt: server.clock.getNow(),
  };
  const staffMember = getSingleRow(await server.database.insert(staffMembers).values(values).returning());
  const sessionToken = await server.app
    .get(StaffSessionsService)
    .createSession(server.database, staffMember.id);
  const client = createAnonymousClient(server).set('Cookie', `${STAFF_SESSION_COOKIE}=${sessionToken}`);
  return Object.assign(client, { staffMember });
}
