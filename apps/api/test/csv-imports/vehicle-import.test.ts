import { expect } from 'vitest';
import { vehicles } from '../../src/database/schema';
import { createRider } from '../support/clients';
import { it } from '../support/fixtures';
import { createCarPark, createVehicle, readVehicle, sendReport, updateVehicle } from '../support/fleet';
import { createActiveReservation, createActiveTrip, createCompletedTrip } from '../support/rentals';
import { importFile, previewFile } from './upload-file';

const HEADER = 'plate,car_park';

it('creates a vehicle with a normalised plate at its car park', async ({ server }) => {
  const { id: carParkId, lat, lon } = await createCarPark(server, { name: 'Glòries' });

  await importFile(server, 'vehicles', [HEADER, '4821mkl,glories']);

  expect(await server.database.select().from(vehicles)).toMatchObject([
    { plate: '4821 MKL', carParkId, lat, lon },
  ]);
});

it('offers an imported vehicle from its first report', async ({ server }) => {
  const rider = await createRider(server);
  const carPark = await createCarPark(server);
  await importFile(server, 'vehicles', [HEADER, `4821 MKL,${carPark.name}`]);
  const [vehicle] = await server.database.select().from(vehicles);
  const responseBefore = await rider.get(`/car-parks/${carPark.id}`);

  await sendReport(server, vehicle!.id, { batteryPct: 80 });

  const responseAfter = await rider.get(`/car-parks/${carPark.id}`);
  expect([responseBefore.body.availableCount, responseAfter.body.availableCount]).toEqual([0, 1]);
});

it('changes nothing for a vehicle that is already at its car park', async ({ server }) => {
  const { vehicle, carPark } = await createActiveReservation(server);

  const report = await importFile(server, 'vehicles', [HEADER, `${vehicle.plate},${carPark.name}`]);

  expect(report.rowCounts).toEqual({ create: 0, update: 0, keep: 1, skip: 0 });
});

it('changes only the car park and position of a vehicle that it moves', async ({ server }) => {
  const vehicle = await createVehicle(server, await createCarPark(server));
  const { id: carParkId, name, lat, lon } = await createCarPark(server);

  await importFile(server, 'vehicles', [HEADER, `${vehicle.plate},${name}`]);

  expect(await readVehicle(server, vehicle.id)).toEqual({ ...vehicle, carParkId, lat, lon });
});

it.for([
  { situation: 'is reserved', createRental: createActiveReservation },
  { situation: 'is in a trip', createRental: createActiveTrip },
  { situation: 'a rider left at another car park', createRental: createCompletedTrip },
])('skips a vehicle that $situation', async ({ createRental }, { server }) => {
  const { vehicle } = await createRental(server);
  const otherCarPark = await createCarPark(server);
  const vehicleBefore = await readVehicle(server, vehicle.id);

  const report = await importFile(server, 'vehicles', [HEADER, `${vehicle.plate},${otherCarPark.name}`]);

  expect(report.rowCounts.skip).toBe(1);
  expect(await readVehicle(server, vehicle.id)).toEqual(vehicleBefore);
});

it('moves a ridden vehicle to the car park from which it reports', async ({ server }) => {
  const { vehicle } = await createCompletedTrip(server);
  const { id: carParkId, name, lat, lon } = await createCarPark(server);
  await updateVehicle(server, vehicle.id, { lat, lon });

  await importFile(server, 'vehicles', [HEADER, `${vehicle.plate},${name}`]);

  expect(await readVehicle(server, vehicle.id)).toMatchObject({ carParkId });
});

it('reports an unknown car park', async ({ server }) => {
  const report = await previewFile(server, 'vehicles', [HEADER, '4821 MKL,Glòries']);

  expect(report.errors).toMatchObject([{ rowNumber: 2, field: 'carPark', value: 'Glòries' }]);
});
