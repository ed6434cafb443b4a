import { startTestServer, type TestServer } from '@garbi/dev-server/testing/start-test-server';
import { TEST_START_TIME } from '@garbi/dev-server/testing/test-start-time';
import { expect } from 'vitest';
import { requestLink } from '../support/accounts';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';

const EMAIL = 'laia@example.com';

function requestLinks(server: TestServer, email: string, requestCount: number) {
  return Promise.all(Array.from({ length: requestCount }, () => requestLink(server, email)));
}

it('refuses the sixth link of an address and says when to retry', async ({ server }) => {
  await requestLink(server, EMAIL);
  await advanceClock(server, { minutes: 10 });
  await requestLinks(server, EMAIL, 4);

  const response = await requestLink(server, EMAIL.toUpperCase());

  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited', retryAfterSeconds: 300 } });
});

it('sends a link again after 15 minutes', async ({ server }) => {
  await requestLinks(server, EMAIL, 6);
  await advanceClock(server, { minutes: 15 });

  const response = await requestLink(server, EMAIL);

  expect(response.status).toBe(202);
});

it('limits each address separately', async ({ server }) => {
  await requestLinks(server, EMAIL, 6);

  const response = await requestLink(server, 'marc@example.com');

  expect(response.status).toBe(202);
});

it('shares the limit between API instances', async ({ server, onTestFinished }) => {
  const otherServer = await startTestServer(server.database, { frozenAt: TEST_START_TIME });
  onTestFinished(otherServer.close);

  await Promise.all([requestLinks(server, EMAIL, 5), requestLinks(otherServer, EMAIL, 5)]);

  expect([...server.inbox.listEmails(), ...otherServer.inbox.listEmails()]).toHaveLength(5);
});

it('does not count links that could not be sent', async ({ server }) => {
  server.inbox.isAvailable = false;
  await requestLinks(server, EMAIL, 5);
  server.inbox.isAvailable = true;

  const response = await requestLink(server, EMAIL);

  expect(response.status).toBe(202);
});

it('refuses a client’s 121st request in a minute', async ({ server }) => {
  await requestLinks(server, 'malformed', 120);

  const response = await requestLink(server, EMAIL);

  expect(response.body).toMatchObject({ code: 'rate_limited', retryAfterSeconds: expect.any(Number) });
});
