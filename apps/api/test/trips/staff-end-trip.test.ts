import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import type { Trip } from '@garbi/shared';
import { expect } from 'vitest';
import { auditEntries } from '../../src/database/schema';
import { StaffTripsService } from '../../src/trips/staff-trips.service';
import type { TripEnd } from '../../src/trips/trip-billing';
import { createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { createCarPark, readVehicle, updateVehicle } from '../support/fleet';
import { createActiveTrip, createCompletedTrip, getTrip } from '../support/rentals';

async function endTrip(server: TestServer, trip: Trip, overrides: Partial<TripEnd> = {}) {
  const { staffMember } = await createStaffClient(server);
  const end = { endAt: server.clock.getNow(), carParkId: trip.startCarParkId, ...overrides };
  await server.app.get(StaffTripsService).endTrip(staffMember.id, trip.id, end);
}

it('bills an unplugged vehicle up to the stated time', async ({ server }) => {
  const { rider, trip } = await createActiveTrip(server);
  await advanceClock(server, { minutes: 40 });

  await endTrip(server, trip, { endAt: new Date('2027-01-08T09:12:00Z') });

  expect(await getTrip(rider, trip.id)).toMatchObject({
    state: 'completed',
    endSource: 'support',
    minutes: 12,
  });
});

it('locks the vehicle and parks it at the stated car park', async ({ server }) => {
  const { trip, vehicle } = await createActiveTrip(server);
  const { id: carParkId } = await createCarPark(server);

  await endTrip(server, trip, { carParkId });

  expect(await readVehicle(server, vehicle.id)).toMatchObject({
    state: 'available',
    isLocked: true,
    carParkId,
  });
});

it.for(['failure', 'timeout'] as const)(
  'frees the rider and withdraws the vehicle after a lock %s',
  async (commandResult, { server }) => {
    const { trip, vehicle } = await createActiveTrip(server);
    await updateVehicle(server, vehicle.id, { commandResult });

    await endTrip(server, trip);

    expect(await readVehicle(server, vehicle.id)).toMatchObject({
      state: 'maintenance',
      currentUserId: null,
    });
  },
);

it('is audited', async ({ server }) => {
  const { trip } = await createActiveTrip(server);

  await endTrip(server, trip);

  expect(await server.database.select().from(auditEntries)).toMatchObject([
    { action: 'trip_ended', targetId: trip.id },
  ]);
});

it.for([
  {
    input: 'a time before the start',
    field: 'endAt',
    overrides: { endAt: new Date('2027-01-08T08:59:59Z') },
  },
  { input: 'a time in the future', field: 'endAt', overrides: { endAt: new Date('2027-01-08T09:00:01Z') } },
  { input: 'an unknown car park', field: 'carParkId', overrides: { carParkId: crypto.randomUUID() } },
])('refuses $input', async ({ field, overrides }, { server }) => {
  const { trip } = await createActiveTrip(server);

  const result = endTrip(server, trip, overrides);

  await expect(result).rejects.toMatchObject({ details: { fields: [{ field }] } });
});

it('refuses a completed trip', async ({ server }) => {
  const { trip } = await createCompletedTrip(server);

  const result = endTrip(server, trip);

  await expect(result).rejects.toMatchObject({ code: 'invalid_trip_state' });
});
