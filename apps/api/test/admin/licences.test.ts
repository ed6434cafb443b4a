import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { licenceDetailSchema } from '@garbi/shared/admin/licences';
import { expect } from 'vitest';
import { getFrontPhoto, getMe, submitLicence } from '../support/accounts';
import { createRider, createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { listAuditEntries, listIds, listItems } from './lists';

const APPROVAL = { licenceNumber: '46123456K', issueDate: '2015-06-01' };

async function createSubmission(server: TestServer, riderOverrides: object = {}) {
  const rider = await createRider(server, { verification: 'pending_review', ...riderOverrides });
  const admin = await createStaffClient(server);
  const [licenceId] = await listIds(admin, '/admin/licences');
  return { rider, admin, path: `/admin/licences/${licenceId}` };
}

it('lists the pending submissions, oldest first', async ({ server }) => {
  const { admin } = await createSubmission(server, { fullName: 'First' });
  await advanceClock(server, { minutes: 1 });
  await createRider(server, { verification: 'pending_review', fullName: 'Second' });
  await createRider(server, { verification: 'approved' });

  const items = await listItems(admin, '/admin/licences');

  expect(items).toMatchObject([{ rider: { fullName: 'First' } }, { rider: { fullName: 'Second' } }]);
});

it('records the normalised licence number and the issue date on approval', async ({ server }) => {
  const { admin, path } = await createSubmission(server);

  await admin
    .post(`${path}/approve`)
    .send({ ...APPROVAL, licenceNumber: ' 46.123.456-k ' })
    .expect(204);

  const licence = licenceDetailSchema.parse((await admin.get(path)).body);
  expect(licence).toMatchObject({ verification: 'approved', approval: APPROVAL });
});

it('refuses category B one day short of three years', async ({ server }) => {
  const { admin, path } = await createSubmission(server, { licenceCategory: 'B' });

  const response = await admin.post(`${path}/approve`).send({ ...APPROVAL, issueDate: '2024-01-09' });

  expect(response.body.code).toBe('licence_too_recent');
});

it('gives the rider the reason of a rejection', async ({ server }) => {
  const { rider, admin, path } = await createSubmission(server);

  await admin.post(`${path}/reject`).send({ reason: 'category_b_too_recent' }).expect(204);

  expect((await getMe(rider)).user).toMatchObject({
    verification: 'rejected',
    rejectionReason: 'category_b_too_recent',
  });
});

it('refuses a decision on a submission that is already decided', async ({ server }) => {
  const { admin, path } = await createSubmission(server);
  await admin.post(`${path}/approve`).send(APPROVAL).expect(204);

  const response = await admin.post(`${path}/reject`).send({ reason: 'photo_unreadable' });

  expect(response.body.code).toBe('submission_outdated');
});

it('refuses a decision on a submission that the rider replaced', async ({ server }) => {
  const { rider, admin, path } = await createSubmission(server);
  await submitLicence(rider, { fullName: 'Another Name' });

  const response = await admin.post(`${path}/approve`).send(APPROVAL);

  expect(response.body.code).toBe('submission_outdated');
});

it('serves a photo that the browser must not store', async ({ server }) => {
  const { rider, admin, path } = await createSubmission(server);

  const response = await admin.get(`${path}/photos/front`);

  expect(response.get('Cache-Control')).toBe('no-store');
  expect(response.body).toEqual(await getFrontPhoto(rider));
});

it('audits every view of a photo', async ({ server }) => {
  const { rider, admin, path } = await createSubmission(server);

  await admin.get(`${path}/photos/front`);
  await admin.get(`${path}/photos/front`);

  const expectedEntry = { action: 'licence_photo_viewed', targetId: rider.user.id };
  expect(await listAuditEntries(admin)).toMatchObject([expectedEntry, expectedEntry]);
});
