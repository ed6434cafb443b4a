import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { randomUUID } from 'node:crypto';
import type TestAgent from 'supertest/lib/agent';
import { expect } from 'vitest';
import { createAnonymousClient, createRider, createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

const PUBLIC_ROUTES = ['post /admin/auth/link', 'post /admin/auth/verify'];

/** Every route that is in neither list must be for admins only. */
const SUPPORT_ROUTES = [
  'get /admin/session',
  'delete /admin/session',
  'get /admin/overview',
  'get /admin/overview/daily-totals',
  'get /admin/alerts',
  'get /admin/queues',
  'get /admin/licences',
  'get /admin/licences/{id}',
  'get /admin/licences/{id}/photos/{side}',
  'post /admin/licences/{id}/approve',
  'post /admin/licences/{id}/reject',
  'get /admin/support-messages',
  'get /admin/support-messages/{id}',
  'post /admin/support-messages/{id}/reply',
  'get /admin/riders',
  'get /admin/riders/{id}',
  'get /admin/trips',
  'get /admin/trips/{id}',
  'post /admin/trips/{id}/end',
  'post /admin/trips/{id}/resolve-dispute',
  'get /admin/disputes',
  'get /admin/refunds',
  'get /admin/car-parks',
  'get /admin/car-parks/names',
  'get /admin/vehicles',
  'get /admin/vehicles/{id}',
  'post /admin/vehicles/{id}/maintenance',
  'delete /admin/vehicles/{id}/maintenance',
  'post /admin/vehicles/{id}/commands',
];

/** Calls every `/admin` route, each with a new client because one of them signs out. */
async function findAdmittingRoutes(
  server: TestServer,
  createClient: () => TestAgent | Promise<TestAgent>,
  refusalStatus: number,
) {
  const { body: openApiDocument } = await createAnonymousClient(server).get('/openapi.json').expect(200);
  const routes = Object.entries<object>(openApiDocument.paths)
    .filter(([path]) => path.startsWith('/admin'))
    .flatMap(([path, operations]) =>
      METHODS.filter((method) => method in operations).map((method) => ({ method, path })),
    );

  const admittingRoutes = new Set<string>();
  for (const { method, path } of routes) {
    const client = await createClient();
    const response = await client[method](path.replaceAll(/\{\w+\}/g, randomUUID()));
    if (response.status !== refusalStatus) admittingRoutes.add(`${method} ${path}`);
  }
  return admittingRoutes;
}

it('refuses anonymous callers on every /admin route except sign-in', async ({ server }) => {
  const routes = await findAdmittingRoutes(server, () => createAnonymousClient(server), 401);

  expect(routes).toEqual(new Set(PUBLIC_ROUTES));
});

it('refuses riders on every /admin route except sign-in', async ({ server }) => {
  const rider = await createRider(server);

  const routes = await findAdmittingRoutes(server, () => rider, 401);

  expect(routes).toEqual(new Set(PUBLIC_ROUTES));
});

it('refuses the support role on every admin-only route', async ({ server }) => {
  const routes = await findAdmittingRoutes(server, () => createStaffClient(server, 'support'), 403);

  expect(routes).toEqual(new Set([...PUBLIC_ROUTES, ...SUPPORT_ROUTES]));
});

it('refuses a staff session from another origin', async ({ server }) => {
  const admin = await createStaffClient(server);

  const response = await admin.get('/admin/session').set('Origin', 'https://blog.garbi.example');

  expect(response.status).toBe(403);
});
