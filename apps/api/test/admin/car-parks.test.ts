import { expect } from 'vitest';
import { createRider, createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { createCarPark, createVehicle } from '../support/fleet';
import { listAuditEntries, listItems } from './lists';

const INPUT = {
  name: 'Plaça de Sants',
  address: 'Carrer de Sants, 79',
  lat: 41.3755,
  lon: 2.1357,
  openingHours: '6:00 – 1:00',
  chargerCount: 6,
};

it('shows riders a new car park at once', async ({ server }) => {
  const admin = await createStaffClient(server);
  const rider = await createRider(server);
  await rider.get('/car-parks').expect(200, []);

  await admin.post('/admin/car-parks').send(INPUT).expect(201);

  expect((await rider.get('/car-parks')).body).toMatchObject([
    { name: 'Plaça de Sants', openingHours: '06:00-01:00' },
  ]);
});

it('edits a car park without changing its name', async ({ server }) => {
  const admin = await createStaffClient(server);
  const carPark = await createCarPark(server);

  await admin
    .put(`/admin/car-parks/${carPark.id}`)
    .send({ ...carPark, chargerCount: 12 })
    .expect(204);

  expect(await listItems(admin, '/admin/car-parks')).toMatchObject([{ ...carPark, chargerCount: 12 }]);
});

it('refuses a name that differs from another only in case and accents', async ({ server }) => {
  const admin = await createStaffClient(server);
  await createCarPark(server, { name: 'PLACA DE SANTS' });

  const response = await admin.post('/admin/car-parks').send(INPUT);

  expect(response.body.code).toBe('already_exists');
});

it('refuses a position with swapped coordinates', async ({ server }) => {
  const admin = await createStaffClient(server);

  const response = await admin.post('/admin/car-parks').send({ ...INPUT, lat: INPUT.lon, lon: INPUT.lat });

  expect(response.body.fields).toEqual([
    { field: 'lat', message: expect.stringContaining('outside the riding zone') },
  ]);
});

it('finds a car park without accents, with its availability', async ({ server }) => {
  await createVehicle(server, await createCarPark(server, { name: 'Passeig de Gràcia', chargerCount: 8 }));
  await createCarPark(server);

  const items = await listItems(await createStaffClient(server), '/admin/car-parks', { q: 'GRACIA' });

  expect(items).toMatchObject([{ name: 'Passeig de Gràcia', availableCount: 1, freeChargerCount: 7 }]);
});

it('audits changes to car parks', async ({ server }) => {
  const admin = await createStaffClient(server);

  const { body: carPark } = await admin.post('/admin/car-parks').send(INPUT);
  await admin.put(`/admin/car-parks/${carPark.id}`).send(INPUT);

  expect(await listAuditEntries(admin)).toMatchObject([
    { action: 'car_park_updated', targetName: INPUT.name },
    { action: 'car_park_created', targetName: INPUT.name },
  ]);
});
