import { STAFF_SESSION_COOKIE } from '@garbi/shared/admin/session';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { expect, vi } from 'vitest';
import { RiderSessionsService } from '../../src/access/rider-sessions.service';
import { createAnonymousClient, createRider } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';

const PUBLIC_ROUTES = [
  'GET /auth/open',
  'GET /config',
  'GET /email-logo.png',
  'GET /gbfs/{feedName}.json',
  'GET /health',
  'GET /terms',
  'POST /admin/auth/link',
  'POST /admin/auth/verify',
  'POST /auth/link',
  'POST /auth/verify',
];

async function advanceDays(server: TestServer, days: number) {
  await advanceClock(server, { days });
  server.app.get(RiderSessionsService).clearCache();
}

it('refuses an anonymous caller on every documented route that is not public', async ({ server }) => {
  const { body: openApi } = await createAnonymousClient(server).get('/openapi.json');

  const openRoutes = [];
  for (const [path, operations] of Object.entries<object>(openApi.paths)) {
    for (const method of Object.keys(operations).map((name) => name.toUpperCase())) {
      const response = await fetch(server.url + path.replace(/\{\w+\}/g, randomUUID()), { method });
      if (response.status !== 401) openRoutes.push(`${method} ${path}`);
    }
  }

  expect(openRoutes.sort()).toEqual(PUBLIC_ROUTES);
});

it.for([
  ['PUT', '/me/licence'],
  ['POST', '/admin/collections/bank-files'],
])('refuses an anonymous %s %s before its body arrives', async ([method, path], { server }) => {
  const headers = { 'content-type': 'application/json', 'content-length': 5_000_000 };
  const upload = request(server.url + path, { method, headers });

  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  response.destroy();

  expect(response.statusCode).toBe(401);
});

it('documents the cookie that a staff route needs', async ({ server }) => {
  const { body: openApi } = await createAnonymousClient(server).get('/openapi.json');

  expect(openApi.paths['/admin/riders'].get.security).toEqual([{ cookie: [] }]);
  expect(openApi.components.securitySchemes.cookie).toMatchObject({
    in: 'cookie',
    name: STAFF_SESSION_COOKIE,
  });
});

it("forbids caching of a rider's data", async ({ server }) => {
  const rider = await createRider(server);

  const response = await rider.get('/trips');

  expect(response.headers['cache-control']).toBe('no-store');
});

it('ends a session that was not used for 180 days', async ({ server }) => {
  const rider = await createRider(server);

  await advanceDays(server, 181);

  expect((await rider.get('/me')).status).toBe(401);
});

it('renews a session that is in use', async ({ server }) => {
  const rider = await createRider(server);
  await advanceDays(server, 100);
  await rider.get('/me');

  await advanceDays(server, 100);

  expect((await rider.get('/me')).status).toBe(200);
});

it('answers development routes for loopback clients only', async ({ server }) => {
  const response = await server.app.inject({ method: 'GET', url: '/dev/emails', remoteAddress: '192.0.2.1' });

  expect(response.statusCode).toBe(403);
});

it('repeats a session lookup that failed', async ({ server }) => {
  const rider = await createRider(server);
  vi.spyOn(server.database.$client, 'query').mockRejectedValueOnce(new Error('Connection lost'));
  await rider.get('/me').expect(500);

  const response = await rider.get('/me');

  expect(response.status).toBe(200);
});
