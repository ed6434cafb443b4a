import { IMPORT_KINDS, MAX_IMPORT_BYTES } from '@garbi/shared/admin/csv-imports';
import { expect } from 'vitest';
import { auditEntries, places } from '../../src/database/schema';
import { createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { importFile, previewFile, uploadFile } from './upload-file';

function createPlaceLines(rowCount: number) {
  return ['name,lat,lon', ...Array.from({ length: rowCount }, (_, index) => `Place ${index},41.4,2.15`)];
}

it.for(['standard', 'spanish'])(
  'imports the three templates in the %s format',
  async (format, { server }) => {
    const admin = await createStaffClient(server);
    const createdCounts: number[] = [];

    for (const kind of IMPORT_KINDS) {
      const template = await admin.get(`/admin/imports/${kind}/template`).query({ format });
      const report = await importFile(server, kind, [template.text]);
      createdCounts.push(report.rowCounts.create);
    }

    expect(createdCounts).toEqual([1, 1, 1]);
  },
);

it('stores nothing for a preview', async ({ server }) => {
  const report = await previewFile(server, 'places', createPlaceLines(2));

  expect(report.rowCounts.create).toBe(2);
  expect(await server.database.$count(places)).toBe(0);
});

it('reports each error with its row, field and value', async ({ server }) => {
  const report = await previewFile(server, 'places', ['name,lat,lon', ',41.4,2.15', 'B,north,2.15']);

  expect(report.errors).toEqual([
    { rowNumber: 2, field: 'name', value: '', message: 'Enter a value' },
    {
      rowNumber: 3,
      field: 'lat',
      value: 'north',
      message: 'Enter a latitude near Barcelona, such as 41.3874',
    },
  ]);
});

it('imports no row when one row has an error', async ({ server }) => {
  const response = await uploadFile(server, 'places', [...createPlaceLines(2), 'Swapped,2.15,41.4']);

  expect(response.body.code).toBe('invalid_file');
  expect(await server.database.$count(places)).toBe(0);
});

it('stores every row of a file that needs several statements', async ({ server }) => {
  await importFile(server, 'places', createPlaceLines(1001));

  expect(await server.database.$count(places)).toBe(1001);
});

it('lists only the first 100 rows in a report', async ({ server }) => {
  const report = await previewFile(server, 'places', createPlaceLines(101));

  expect(report.rows).toHaveLength(100);
});

it('creates each row once when a file is imported twice at the same time', async ({ server }) => {
  const lines = createPlaceLines(200);

  const reports = await Promise.all([
    importFile(server, 'places', lines),
    importFile(server, 'places', lines),
  ]);

  expect(new Set(reports.map(({ rowCounts }) => rowCounts.create))).toEqual(new Set([0, 200]));
});

it('records an import in the audit log', async ({ server }) => {
  await importFile(server, 'places', createPlaceLines(1));

  expect(await server.database.select().from(auditEntries)).toMatchObject([{ action: 'places_imported' }]);
});

it('accepts a file above the size limit of other routes', async ({ server }) => {
  const report = await previewFile(server, 'places', createPlaceLines(5000));

  expect(report.rowCounts.create).toBe(5000);
});

it('refuses a file above 10 MB', async ({ server }) => {
  const admin = await createStaffClient(server);

  const response = await admin
    .post('/admin/imports/places')
    .type('text/csv')
    .set('Content-Length', String(MAX_IMPORT_BYTES + 1));

  expect(response.body.code).toBe('payload_too_large');
});

it('refuses a body that is not a CSV file', async ({ server }) => {
  const admin = await createStaffClient(server);

  const response = await admin.post('/admin/imports/places').send({ name: 'Gràcia' });

  expect(response.body.code).toBe('validation_failed');
});
