import { waitUntil } from '@garbi/dev-server/testing/wait-until';
import { expect, vi } from 'vitest';
import { Mailer } from '../../src/adapters/mailer';
import { outboxEmails } from '../../src/database/schema';
import { enqueueEmail, getLatestEmail } from '../support/accounts';
import { createRider } from '../support/clients';
import { advanceClock, runJobs } from '../support/clock';
import { it } from '../support/fixtures';

it('delivers an email once after a mail outage', async ({ server }) => {
  await enqueueEmail(server, await createRider(server));
  server.inbox.isAvailable = false;
  await runJobs(server);
  await advanceClock(server, { days: 2 });
  server.inbox.isAvailable = true;

  await advanceClock(server, { hours: 1 });
  await advanceClock(server, { hours: 1 });

  expect(server.inbox.listEmails()).toHaveLength(1);
});

it.for([
  [1, 1],
  [3, 4],
  [100, 60],
] as const)('retries attempt %i after %i min', async ([attemptNumber, delayMinutes], { server }) => {
  await enqueueEmail(server, await createRider(server));
  await server.database.update(outboxEmails).set({ attemptCount: attemptNumber - 1 });
  server.inbox.isAvailable = false;
  await runJobs(server);
  server.inbox.isAvailable = true;

  await advanceClock(server, { minutes: delayMinutes, seconds: -1 });
  const earlyEmails = server.inbox.listEmails();
  await advanceClock(server, { seconds: 1 });

  expect(earlyEmails).toHaveLength(0);
  expect(server.inbox.listEmails()).toHaveLength(1);
});

it('delivers the emails behind one that the mail server refuses', async ({ server }) => {
  const rider = await createRider(server, { email: 'laia@example.com' });
  await enqueueEmail(server, rider);
  await enqueueEmail(server, rider);
  vi.spyOn(server.app.get(Mailer), 'sendEmail').mockRejectedValueOnce(new Error('Recipient refused'));

  await runJobs(server);

  expect(server.inbox.listEmails()).toMatchObject([{ to: 'laia@example.com' }]);
});

it('delivers to other riders while the mail server delays one email', async ({ server }) => {
  await enqueueEmail(server, await createRider(server));
  await enqueueEmail(server, await createRider(server));
  vi.spyOn(server.app.get(Mailer), 'sendEmail').mockImplementationOnce(async () => {
    await waitUntil('the other email', () => server.inbox.listEmails()[0]);
  });

  await runJobs(server);

  expect(await server.database.$count(outboxEmails)).toBe(0);
});

it('discards an email after 720 failed attempts and logs that', async ({ server }) => {
  await enqueueEmail(server, await createRider(server));
  await server.database.update(outboxEmails).set({ attemptCount: 719 });
  server.inbox.isAvailable = false;

  await runJobs(server);

  expect(await server.database.$count(outboxEmails)).toBe(0);
  expect(server.logLines.join()).toContain('Email discarded after its last attempt');
});

it('sends each email once when the job runs concurrently', async ({ server }) => {
  const rider = await createRider(server);
  await Promise.all(Array.from({ length: 4 }, () => enqueueEmail(server, rider)));

  await Promise.all([runJobs(server), runJobs(server), runJobs(server)]);

  expect(server.inbox.listEmails()).toHaveLength(4);
});

it('writes in the language that the rider has at delivery', async ({ server }) => {
  const rider = await createRider(server, { language: 'en' });
  await enqueueEmail(server, rider);
  await rider.patch('/me').send({ language: 'ca' });

  await runJobs(server);

  expect(getLatestEmail(server, rider.user.email).subject).toBe('El teu carnet està aprovat');
});

it('discards an email that was enqueued after the account’s deletion', async ({ server }) => {
  const rider = await createRider(server);
  await rider.delete('/me').expect(204);
  await enqueueEmail(server, rider);

  await runJobs(server);

  expect(server.inbox.listEmails()).toEqual([]);
  expect(await server.database.$count(outboxEmails)).toBe(0);
});
