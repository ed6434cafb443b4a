import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { enqueueEmail, getLatestLink, requestLink, submitLicence } from '../support/accounts';
import { createRider } from '../support/clients';
import { runJobs } from '../support/clock';
import { it } from '../support/fixtures';
import { createRiderWithHistory, PERSONAL_DATA } from './rider-with-history';

const BASE64_JPEG_PREFIX = '/9j/';

it('logs no token, personal data or photo from sign-up to deletion', async ({ server }) => {
  const { rider } = await createRiderWithHistory(server);
  await requestLink(server, rider.user.email);
  const { token } = getLatestLink(server, rider.user.email);

  await rider.get('/auth/open').query({ token });
  await rider.get('/me/export');
  await rider.delete('/me');

  const log = server.logLines.join();
  const secrets = [...Object.values(PERSONAL_DATA), token, rider.sessionToken, BASE64_JPEG_PREFIX];
  expect(log).toContain('/auth/open');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

it('logs a mail outage without the address', async ({ server }) => {
  const rider = await createRider(server);
  await enqueueEmail(server, rider);
  server.inbox.isAvailable = false;

  await requestLink(server, rider.user.email);
  await runJobs(server);

  expect(server.logLines.filter((line) => line.includes('delivery failed'))).toHaveLength(2);
  expect(server.logLines.join()).not.toContain(rider.user.email);
});

it('logs a failed query without its parameters or row', async ({ server, onTestFinished }) => {
  const rider = await createRider(server, { verification: 'none' });
  await server.database.execute(sql`alter table users add constraint name_is_null check (full_name is null)`);
  onTestFinished(async () => {
    await server.database.execute(sql`alter table users drop constraint name_is_null`);
  });

  await submitLicence(rider, { fullName: PERSONAL_DATA.fullName });

  const log = server.logLines.join();
  expect(log).toContain('name_is_null');
  expect(log).not.toContain(PERSONAL_DATA.fullName);
  expect(log).not.toContain(rider.user.email);
});
