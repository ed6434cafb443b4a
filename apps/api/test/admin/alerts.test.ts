import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { vehicleAlertPageSchema, type AlertType } from '@garbi/shared/admin/alerts';
import { subMinutes } from 'date-fns/subMinutes';
import { expect } from 'vitest';
import type { VehicleRow } from '../../src/database/schema';
import { createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { createCarPark, createVehicle, updateVehicle } from '../support/fleet';
import { createActiveTrip } from '../support/rentals';

const GIRONA = { lat: 41.98, lon: 2.82 };

async function listAlertTypes(server: TestServer) {
  const staff = await createStaffClient(server);
  const response = await staff.get('/admin/alerts').expect(200);
  return vehicleAlertPageSchema.parse(response.body).items.flatMap(({ types }) => types);
}

it.for<[string, AlertType[], Partial<VehicleRow>]>([
  ['charging', [], {}],
  ['new, with no report', ['silent'], { reportedAt: null, isPluggedIn: false }],
  ['unlocked', ['unlocked_without_trip'], { isLocked: false }],
  ['taken out of the zone', ['outside_zone'], GIRONA],
  ['unplugged', ['parked_unplugged'], { isPluggedIn: false }],
  ['unplugged in maintenance', ['in_maintenance'], { state: 'maintenance', isPluggedIn: false }],
])('gives a parked vehicle that is %s the alerts %j', async ([, expectedTypes, overrides], { server }) => {
  await createVehicle(server, await createCarPark(server), overrides);

  expect(await listAlertTypes(server)).toEqual(expectedTypes);
});

it.for<[number, AlertType[]]>([
  [9, []],
  [10, ['silent']],
])(
  'gives a vehicle with no report for %i minutes the alerts %j',
  async ([minutes, expectedTypes], { server }) => {
    const reportedAt = subMinutes(server.clock.getNow(), minutes);
    await createVehicle(server, await createCarPark(server), { reportedAt });

    expect(await listAlertTypes(server)).toEqual(expectedTypes);
  },
);

it.for<[number, AlertType[]]>([
  [180, []],
  [181, ['long_trip']],
])('gives a vehicle %i minutes into a trip the alerts %j', async ([minutes, expectedTypes], { server }) => {
  await createActiveTrip(server);

  await advanceClock(server, { minutes });

  expect(await listAlertTypes(server)).toEqual(expectedTypes);
});

it('lists both alerts of a long trip outside the zone, most urgent first', async ({ server }) => {
  const { vehicle } = await createActiveTrip(server);

  await updateVehicle(server, vehicle.id, GIRONA);
  await advanceClock(server, { minutes: 200 });

  expect(await listAlertTypes(server)).toEqual(['outside_zone', 'long_trip']);
});
