import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { MAX_IMPORTED_PLACE_COUNT } from '@garbi/shared/admin/csv-imports';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { placeRowSchema } from '../../src/csv-imports/place-row-schema';
import { places } from '../../src/database/schema';
import { createRider } from '../support/clients';
import { it } from '../support/fixtures';
import { importFile, uploadFile } from './upload-file';

const HEADER = 'name,category,municipality,lat,lon';
const SOUTH_ROW = 'Carrer de Zamenhof,street,Sabadell,41.54,2.1';
const NORTH_ROW = 'Carrer de Zamenhof,street,Sabadell,41.56,2.1';

async function insertPlaces(server: TestServer, placeCount: number) {
  await server.database.execute(sql`
    insert into ${places} (name, category, area, lat, lon)
    select n, 'street', '', 41.4, 2.1 from generate_series(1, ${placeCount}) as n`);
}

it('lets riders find an imported place at once', async ({ server }) => {
  const rider = await createRider(server);
  await rider.get('/places?q=zamenhof');

  await importFile(server, 'places', [HEADER, SOUTH_ROW]);

  expect((await rider.get('/places?q=zamenhof')).body).toEqual([
    { name: 'Carrer de Zamenhof', category: 'street', area: 'Sabadell', lat: 41.54, lon: 2.1 },
  ]);
});

it('keeps two places of one name when their file is imported again in another order', async ({ server }) => {
  await importFile(server, 'places', [HEADER, SOUTH_ROW, NORTH_ROW]);

  const report = await importFile(server, 'places', [HEADER, NORTH_ROW, SOUTH_ROW]);

  expect(report.rowCounts).toEqual({ create: 0, update: 0, keep: 2, skip: 0 });
});

it('updates the position of a place', async ({ server }) => {
  await importFile(server, 'places', [HEADER, SOUTH_ROW]);

  await importFile(server, 'places', [HEADER, NORTH_ROW]);

  expect(await server.database.select().from(places)).toMatchObject([{ lat: 41.56 }]);
});

it('updates the category of a place', async ({ server }) => {
  await importFile(server, 'places', [HEADER, SOUTH_ROW]);

  await importFile(server, 'places', [HEADER, SOUTH_ROW.replace('street', 'park')]);

  expect(await server.database.select().from(places)).toMatchObject([{ category: 'park' }]);
});

it('adds a place whose name exists in another town', async ({ server }) => {
  await importFile(server, 'places', [HEADER, SOUTH_ROW]);

  await importFile(server, 'places', [HEADER, 'Carrer de Zamenhof,street,Barcelona,41.4,2.1']);

  expect(await server.database.$count(places)).toBe(2);
});

it('adds a place that reaches the limit of imported places', async ({ server }) => {
  await insertPlaces(server, MAX_IMPORTED_PLACE_COUNT - 1);

  const report = await importFile(server, 'places', [HEADER, SOUTH_ROW]);

  expect(report.rowCounts.create).toBe(1);
});

it('refuses a file that would exceed the limit of imported places', async ({ server }) => {
  await insertPlaces(server, MAX_IMPORTED_PLACE_COUNT - 1);

  const response = await uploadFile(server, 'places', [HEADER, SOUTH_ROW, NORTH_ROW]);

  expect(response.body).toMatchObject({
    code: 'invalid_file',
    message: expect.stringContaining('to 20,001'),
  });
});

it.each([
  ['metro_station', 'station'],
  ['Estación', 'station'],
  ['district', 'neighbourhood'],
  ['police_station', 'landmark'],
  ['car_park', 'landmark'],
  [undefined, 'landmark'],
])('reads the category %j as %j', (category, expectedCategory) => {
  const place = placeRowSchema.parse({ name: 'Zamenhof', lat: 41.4, lon: 2.1, category });

  expect(place.category).toBe(expectedCategory);
});
