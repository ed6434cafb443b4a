import type { StaffMember } from '@garbi/shared/admin/staff';
import type TestAgent from 'supertest/lib/agent';
import { expect } from 'vitest';
import { createFirstAdmin } from '../../src/admin/staff/create-first-admin';
import { staffMembers } from '../../src/database/schema';
import { createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { listAuditEntries, listItems } from './lists';

const NEW_MEMBER = { email: 'pau@garbi.example', fullName: 'Pau Roca', role: 'support' };

function updateStaffMember(admin: TestAgent, staffMember: StaffMember, changes: Partial<StaffMember>) {
  return admin.put(`/admin/staff/${staffMember.id}`).send({ ...staffMember, ...changes });
}

it('creates the first admin with a normalised address', async ({ server }) => {
  const identity = { email: ' Pau@Garbi.example ', fullName: 'Pau Roca' };

  const admin = await createFirstAdmin(server.database, identity, server.clock.getNow());

  expect(admin).toMatchObject({ email: 'pau@garbi.example', role: 'admin', isActive: true });
});

it('promotes an existing staff member who is named as the first admin', async ({ server }) => {
  const { staffMember } = await createStaffClient(server, 'support');

  const admin = await createFirstAdmin(server.database, staffMember, server.clock.getNow());

  expect(admin).toMatchObject({ id: staffMember.id, role: 'admin' });
});

it('lists an added staff member', async ({ server }) => {
  const admin = await createStaffClient(server);

  await admin.post('/admin/staff').send(NEW_MEMBER).expect(201);

  expect(await listItems(admin, '/admin/staff')).toContainEqual(expect.objectContaining(NEW_MEMBER));
});

it('refuses a second staff member with the same address in another case', async ({ server }) => {
  const admin = await createStaffClient(server);

  const response = await admin
    .post('/admin/staff')
    .send({ ...NEW_MEMBER, email: admin.staffMember.email.toUpperCase() });

  expect(response.body.code).toBe('already_exists');
});

it.for<Partial<StaffMember>>([{ role: 'support' }, { isActive: false }])(
  'refuses the change %j to the last active admin',
  async (changes, { server }) => {
    const admin = await createStaffClient(server);

    const response = await updateStaffMember(admin, admin.staffMember, changes);

    expect(response.body.code).toBe('last_admin');
  },
);

it('recognises the last active admin by an ID in upper case', async ({ server }) => {
  const admin = await createStaffClient(server);
  const target = { ...admin.staffMember, id: admin.staffMember.id.toUpperCase() };

  const response = await updateStaffMember(admin, target, { role: 'support' });

  expect(response.body.code).toBe('last_admin');
});

it('keeps one admin when two demote each other at the same time', async ({ server }) => {
  const firstAdmin = await createStaffClient(server);
  const secondAdmin = await createStaffClient(server);

  await Promise.all([
    updateStaffMember(firstAdmin, secondAdmin.staffMember, { role: 'support' }),
    updateStaffMember(secondAdmin, firstAdmin.staffMember, { role: 'support' }),
  ]);

  const rows = await server.database.select().from(staffMembers);
  expect(rows.filter(({ role }) => role === 'admin')).toHaveLength(1);
});

it('does not restore the sessions of a reactivated staff member', async ({ server }) => {
  const admin = await createStaffClient(server);
  const support = await createStaffClient(server, 'support');

  await updateStaffMember(admin, support.staffMember, { isActive: false }).expect(200);
  await updateStaffMember(admin, support.staffMember, { isActive: true }).expect(200);

  expect((await support.get('/admin/session')).status).toBe(401);
});

it('audits changes to staff, newest first', async ({ server }) => {
  const admin = await createStaffClient(server);

  const { body: staffMember } = await admin.post('/admin/staff').send(NEW_MEMBER);
  await updateStaffMember(admin, staffMember, { role: 'admin' });

  expect(await listAuditEntries(admin)).toMatchObject([
    { action: 'staff_member_updated', staffEmail: admin.staffMember.email, targetName: 'Pau Roca' },
    { action: 'staff_member_created', staffEmail: admin.staffMember.email, targetName: 'Pau Roca' },
  ]);
});
