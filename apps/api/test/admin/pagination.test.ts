import { PAGE_SIZE } from '@garbi/shared/admin/pagination';
import { expect } from 'vitest';
import { auditEntries, supportMessages, users } from '../../src/database/schema';
import { createRider, createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { createCarPark, createVehicle } from '../support/fleet';
import { listIds } from './lists';

function createRows<T>(createRow: () => T, rowCount = PAGE_SIZE + 5) {
  return Array.from({ length: rowCount }, createRow);
}

function getIds<T>(rows: { id: T }[]) {
  return rows.map(({ id }) => id);
}

it('pages newest first through rows that have the same instant', async ({ server }) => {
  const values = createRows(() => ({ language: 'en' as const, createdAt: server.clock.getNow() }));
  const rows = await server.database.insert(users).values(values).returning();

  const ids = await listIds(await createStaffClient(server), '/admin/riders');

  expect(ids).toEqual(getIds(rows).sort().reverse());
});

it('skips no row of a queue when the last row of the previous page has left it', async ({ server }) => {
  const admin = await createStaffClient(server);
  const { user } = await createRider(server);
  await server.database
    .insert(supportMessages)
    .values(createRows(() => ({ userId: user.id, body: 'Hello', createdAt: server.clock.getNow() })));
  const { body: firstPage } = await admin.get('/admin/support-messages?status=open');
  await admin
    .post(`/admin/support-messages/${firstPage.items.at(-1).id}/reply`)
    .send({ reply: 'Hi' })
    .expect(204);

  const ids = await listIds(admin, '/admin/support-messages', {
    status: 'open',
    cursor: firstPage.nextCursor,
  });

  expect(ids).toHaveLength(5);
});

it('gives no cursor for a last page that is exactly full', async ({ server }) => {
  const admin = await createStaffClient(server);
  await server.database
    .insert(users)
    .values(createRows(() => ({ language: 'en' as const, createdAt: server.clock.getNow() }), PAGE_SIZE));

  const response = await admin.get('/admin/riders');

  expect(response.body).toMatchObject({ items: { length: PAGE_SIZE }, nextCursor: null });
});

it.for(['/admin/vehicles', '/admin/alerts'])('pages through %s by plate', async (path, { server }) => {
  const carPark = await createCarPark(server);
  const rows = await Promise.all(createRows(() => createVehicle(server, carPark, { state: 'maintenance' })));

  const ids = await listIds(await createStaffClient(server), path);

  expect(ids).toEqual(getIds(rows));
});

it('pages through the audit entries of one action', async ({ server }) => {
  const admin = await createStaffClient(server);
  const entry = {
    staffId: admin.staffMember.id,
    action: 'settings_updated',
    createdAt: server.clock.getNow(),
  } as const;
  await server.database.insert(auditEntries).values({ ...entry, action: 'trips_exported' });
  const rows = await server.database
    .insert(auditEntries)
    .values(createRows(() => entry))
    .returning();

  const ids = await listIds(admin, '/admin/audit-entries', { action: 'settings_updated' });

  expect(ids).toEqual(getIds(rows).reverse());
});

it('refuses a malformed cursor', async ({ server }) => {
  const admin = await createStaffClient(server);

  const response = await admin.get('/admin/trips?cursor=yesterday');

  expect(response.body.code).toBe('validation_failed');
});
