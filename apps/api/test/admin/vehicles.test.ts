import { fleetVehicleSchema } from '@garbi/shared/admin/fleet';
import { expect } from 'vitest';
import { createRider, createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { createCarPark, createVehicle, readVehicle, sendReport } from '../support/fleet';
import { createActiveReservation } from '../support/rentals';
import { listAuditEntries, listIds } from './lists';

it('offers a new vehicle once it reports a charged battery', async ({ server }) => {
  const admin = await createStaffClient(server);
  const rider = await createRider(server);
  const { id: carParkId } = await createCarPark(server);
  const { body: vehicle } = await admin
    .post('/admin/vehicles')
    .send({ plate: '4821-mkl', carParkId })
    .expect(201);

  await sendReport(server, vehicle.id, { batteryPct: 80 });

  expect((await rider.get(`/car-parks/${carParkId}`)).body.vehicles).toMatchObject([{ plate: '4821 MKL' }]);
});

it('refuses a plate that is in use', async ({ server }) => {
  const admin = await createStaffClient(server);
  const { plate, carParkId } = await createVehicle(server, await createCarPark(server));

  const response = await admin.post('/admin/vehicles').send({ plate, carParkId });

  expect(response.body.code).toBe('already_exists');
});

it('moves a vehicle to the position of its new car park', async ({ server }) => {
  const admin = await createStaffClient(server);
  const { id, plate } = await createVehicle(server, await createCarPark(server));
  const { id: carParkId, lat, lon } = await createCarPark(server);

  await admin.put(`/admin/vehicles/${id}`).send({ plate, carParkId }).expect(204);

  const response = await admin.get(`/admin/vehicles/${id}`);
  expect(fleetVehicleSchema.parse(response.body)).toMatchObject({ carParkId, lat, lon });
});

it('refuses to edit a reserved vehicle', async ({ server }) => {
  const admin = await createStaffClient(server);
  const { vehicle } = await createActiveReservation(server);

  const response = await admin.put(`/admin/vehicles/${vehicle.id}`).send({ ...vehicle, plate: '4821 MKL' });

  expect(response.body.code).toBe('rental_in_progress');
});

it.for([{ q: '21mk' }, { q: 'gracia' }, { state: 'maintenance' }])(
  'selects vehicles by %j',
  async (query, { server }) => {
    const carPark = await createCarPark(server, { name: 'Passeig de Gràcia' });
    const vehicle = await createVehicle(server, carPark, { plate: '4821 MKL', state: 'maintenance' });
    await createVehicle(server, await createCarPark(server));

    const ids = await listIds(await createStaffClient(server), '/admin/vehicles', query);

    expect(ids).toEqual([vehicle.id]);
  },
);

it('unlocks a vehicle in maintenance', async ({ server }) => {
  const support = await createStaffClient(server, 'support');
  const { id } = await createVehicle(server, await createCarPark(server), { state: 'maintenance' });

  await support
    .post(`/admin/vehicles/${id}/commands`)
    .send({ command: 'unlock' })
    .expect(200, { result: 'success' });

  expect((await readVehicle(server, id)).isLocked).toBe(false);
});

it('refuses to unlock a vehicle in service', async ({ server }) => {
  const support = await createStaffClient(server, 'support');
  const { id } = await createVehicle(server, await createCarPark(server));

  const response = await support.post(`/admin/vehicles/${id}/commands`).send({ command: 'unlock' });

  expect(response.body.code).toBe('invalid_state');
});

it('audits every action on a vehicle', async ({ server }) => {
  const admin = await createStaffClient(server);
  const input = { plate: '4821 MKL', carParkId: (await createCarPark(server)).id };

  const { body: vehicle } = await admin.post('/admin/vehicles').send(input);
  await admin.put(`/admin/vehicles/${vehicle.id}`).send(input);
  await admin.post(`/admin/vehicles/${vehicle.id}/maintenance`);
  await admin.post(`/admin/vehicles/${vehicle.id}/commands`).send({ command: 'lock' });
  await admin.delete(`/admin/vehicles/${vehicle.id}/maintenance`);

  expect((await listAuditEntries(admin)).map(({ action }) => action)).toEqual([
    'maintenance_ended',
    'vehicle_lock_requested',
    'maintenance_started',
    'vehicle_updated',
    'vehicle_created',
  ]);
});
