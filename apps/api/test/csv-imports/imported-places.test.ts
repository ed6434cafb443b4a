import { expect } from 'vitest';
import { auditEntries } from '../../src/database/schema';
import { createRider, createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { importFile } from './upload-file';

const PLACE_LINES = ['name,lat,lon', 'Carrer de Zamenhof,41.54,2.1', 'Carrer de Wellington,41.39,2.19'];

it('counts the imported places', async ({ server }) => {
  const admin = await createStaffClient(server);
  await importFile(server, 'places', PLACE_LINES);

  const response = await admin.get('/admin/places');

  expect(response.body).toEqual({ placeCount: 2 });
});

it('stops finding imported places as soon as they are deleted', async ({ server }) => {
  const admin = await createStaffClient(server);
  const rider = await createRider(server);
  await importFile(server, 'places', PLACE_LINES);
  await rider.get('/places?q=zamenhof');

  await admin.delete('/admin/places').expect(204);

  expect((await rider.get('/places?q=zamenhof')).body).toEqual([]);
});

it('records the deletion in the audit log', async ({ server }) => {
  const admin = await createStaffClient(server);

  await admin.delete('/admin/places');

  expect(await server.database.select().from(auditEntries)).toMatchObject([{ action: 'places_deleted' }]);
});
