import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { describe, expect } from 'vitest';
import { auditEntries, licenceApprovals, licences } from '../../src/database/schema';
import { LicenceReviewService } from '../../src/licences/licence-review.service';
import { listLicenceApprovals } from '../../src/licences/list-licence-approvals';
import { getLatestEmail, getMe, submitLicence } from '../support/accounts';
import { createRider, createStaffClient } from '../support/clients';
import { advanceClock, runJobs } from '../support/clock';
import { it } from '../support/fixtures';

/** Returns a pending rider with the two decisions that a staff member can take on their submission. */
async function createSubmission(server: TestServer, overrides: object = {}) {
  const rider = await createRider(server, { verification: 'pending_review', ...overrides });
  const staffId = (await createStaffClient(server)).staffMember.id;
  const [licence] = await server.database.select().from(licences);
  const review = server.app.get(LicenceReviewService);
  return {
    rider,
    staffId,
    approveLicence: (issueDate = '2012-06-01') =>
      review.approveLicence(staffId, licence!.id, { licenceNumber: '12345678Z', issueDate }),
    rejectLicence: () => review.rejectLicence(staffId, licence!.id, 'details_mismatch'),
  };
}

describe('approval', () => {
  it('approves the rider and records the checked identity', async ({ server }) => {
    const { rider, approveLicence } = await createSubmission(server);

    await approveLicence();

    expect((await getMe(rider)).user.verification).toBe('approved');
    expect(await server.database.select().from(licenceApprovals)).toMatchObject([
      { fullName: 'Laia Serra', licenceNumber: '12345678Z', issueDate: '2012-06-01' },
    ]);
  });

  it('keeps the earlier identity when a new submission is approved', async ({ server }) => {
    const { rider, approveLicence } = await createSubmission(server);
    await approveLicence();
    await submitLicence(rider, { fullName: 'Laia Serra Puig' });

    await rider.post(`/dev/riders/${rider.user.id}/review`).expect(204);

    expect(await listLicenceApprovals(server.database, rider.user.id)).toMatchObject([
      { fullName: 'Laia Serra' },
      { fullName: 'Laia Serra Puig' },
    ]);
  });

  it('emails the rider', async ({ server }) => {
    const { rider, approveLicence } = await createSubmission(server);

    await approveLicence();
    await runJobs(server);

    expect(getLatestEmail(server, rider.user.email).subject).toBe('Your licence is approved');
  });

  it('writes an audit entry', async ({ server }) => {
    const { rider, staffId, approveLicence } = await createSubmission(server);

    await approveLicence();

    expect(await server.database.select().from(auditEntries)).toMatchObject([
      { staffId, action: 'licence_approved', targetId: rider.user.id },
    ]);
  });

  it('refuses category B one day short of three years', async ({ server }) => {
    const { approveLicence } = await createSubmission(server, { licenceCategory: 'B' });

    await expect(approveLicence('2024-01-09')).rejects.toMatchObject({ code: 'licence_too_recent' });
  });

  it.for([
    ['B', '2024-01-08'],
    ['A1', '2027-01-08'],
  ])('accepts category %s issued on %s', async ([licenceCategory, issueDate], { server }) => {
    const { rider, approveLicence } = await createSubmission(server, { licenceCategory });

    await approveLicence(issueDate);

    expect((await getMe(rider)).user.verification).toBe('approved');
  });

  it.for(['2027-01-09', '1991-04-23'])(
    'refuses the impossible issue date %s',
    async (issueDate, { server }) => {
      const { approveLicence } = await createSubmission(server, { birthDate: '1991-04-23' });

      await expect(approveLicence(issueDate)).rejects.toMatchObject({
        details: { fields: [{ field: 'issueDate' }] },
      });
    },
  );

  it('refuses a licence that expired while it waited', async ({ server }) => {
    const { approveLicence } = await createSubmission(server, { licenceExpiry: '2027-01-07' });

    await expect(approveLicence()).rejects.toMatchObject({ code: 'licence_expired' });
  });
});

describe('rejection', () => {
  it('remains possible after a refused approval', async ({ server }) => {
    const { rider, approveLicence, rejectLicence } = await createSubmission(server, { licenceCategory: 'B' });
    await Promise.allSettled([approveLicence('2026-01-01')]);

    await rejectLicence();

    expect((await getMe(rider)).user).toMatchObject({
      verification: 'rejected',
      rejectionReason: 'details_mismatch',
    });
  });

  it('emails the reason in the rider’s language', async ({ server }) => {
    const { rider, rejectLicence } = await createSubmission(server, { language: 'es' });

    await rejectLicence();
    await runJobs(server);

    expect(getLatestEmail(server, rider.user.email).text).toContain('no coinciden con los del carné');
  });
});

describe('outdated submissions', () => {
  it('refuses a decision on a replaced submission', async ({ server }) => {
    const { rider, approveLicence } = await createSubmission(server);
    await submitLicence(rider, { fullName: 'Marc Vila' });

    await expect(approveLicence()).rejects.toMatchObject({ code: 'submission_outdated' });
  });

  it('refuses a decision on a deleted rider', async ({ server }) => {
    const { rider, rejectLicence } = await createSubmission(server);
    await rider.delete('/me').expect(204);

    await expect(rejectLicence()).rejects.toMatchObject({ code: 'submission_outdated' });
  });

  it('refuses one of two concurrent decisions', async ({ server }) => {
    const { approveLicence, rejectLicence } = await createSubmission(server);

    const results = await Promise.allSettled([approveLicence(), rejectLicence()]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'submission_outdated' } },
    ]);
  });
});

describe('expiry reminders', () => {
  it('emails once, 30 days before the expiry', async ({ server }) => {
    await createRider(server, { licenceExpiry: '2027-02-07' });

    await Promise.all([runJobs(server), runJobs(server)]);
    await advanceClock(server, { hours: 1 });

    expect(server.inbox.listEmails()).toMatchObject([{ subject: 'Your licence expires on 7 February 2027' }]);
  });

  it.for([
    ['31 days before the expiry', { licenceExpiry: '2027-02-08' }],
    ['for a licence that has expired', { licenceExpiry: '2027-01-07' }],
    ['for a rejected licence', { licenceExpiry: '2027-02-01', verification: 'rejected' }],
  ] as const)('sends nothing %s', async ([, overrides], { server }) => {
    await createRider(server, overrides);

    await runJobs(server);

    expect(server.inbox.listEmails()).toEqual([]);
  });
});
