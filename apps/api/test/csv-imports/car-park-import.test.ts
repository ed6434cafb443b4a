import { expect } from 'vitest';
import { carParks } from '../../src/database/schema';
import { createRider } from '../support/clients';
import { it } from '../support/fixtures';
import { createCarPark } from '../support/fleet';
import { importFile, previewFile } from './upload-file';

const HEADER = 'Nombre;Dirección;Latitud;Longitud;Horario;Cargadores';
const GLORIES_ROW = 'Glòries;Carrer de Badajoz, 168;41,4036;2,1901;6:00 – 1:00;12';

it('creates a car park with normalised values', async ({ server }) => {
  await importFile(server, 'car-parks', [HEADER, GLORIES_ROW]);

  expect(await server.database.select().from(carParks)).toMatchObject([
    {
      name: 'Glòries',
      address: 'Carrer de Badajoz, 168',
      lat: 41.4036,
      lon: 2.1901,
      openingHours: '06:00-01:00',
      chargerCount: 12,
      accessNotes: '',
      geofenceRadiusMeters: 150,
    },
  ]);
});

it('shows riders an imported car park at once', async ({ server }) => {
  const rider = await createRider(server);
  await rider.get('/car-parks');

  await importFile(server, 'car-parks', [HEADER, GLORIES_ROW]);

  expect((await rider.get('/car-parks')).body).toMatchObject([{ name: 'Glòries' }]);
});

it('changes nothing when a file is imported again', async ({ server }) => {
  await importFile(server, 'car-parks', [HEADER, GLORIES_ROW]);

  const report = await importFile(server, 'car-parks', [HEADER, GLORIES_ROW]);

  expect(report.rowCounts).toEqual({ create: 0, update: 0, keep: 1, skip: 0 });
});

it('updates the car park whose name differs only in case and accents', async ({ server }) => {
  const { id } = await createCarPark(server, { name: 'GLORIES', chargerCount: 4 });

  await importFile(server, 'car-parks', [HEADER, GLORIES_ROW]);

  expect(await server.database.select().from(carParks)).toMatchObject([
    { id, name: 'Glòries', chargerCount: 12 },
  ]);
});

it('keeps the stored values of columns that the file lacks', async ({ server }) => {
  const storedValues = { accessNotes: 'Level 2', geofenceRadiusMeters: 90 };
  await createCarPark(server, { name: 'Glòries', ...storedValues });

  await importFile(server, 'car-parks', [HEADER, GLORIES_ROW]);

  expect(await server.database.select().from(carParks)).toMatchObject([storedValues]);
});

it('reports a name that two rows use', async ({ server }) => {
  const report = await previewFile(server, 'car-parks', [HEADER, GLORIES_ROW, GLORIES_ROW.toUpperCase()]);

  expect(report.errors).toMatchObject([
    { rowNumber: 3, field: 'name', message: expect.stringContaining('Row 2') },
  ]);
});

it('reports a position outside the riding zone', async ({ server }) => {
  const report = await previewFile(server, 'car-parks', [HEADER, 'Sol;Puerta del Sol;40,4169;-3,7035;24h;4']);

  expect(report.errors).toMatchObject([{ message: expect.stringContaining('outside the riding zone') }]);
});
