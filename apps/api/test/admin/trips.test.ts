import { tripDetailSchema } from '@garbi/shared/admin/trips';
import { addMinutes } from 'date-fns/addMinutes';
import { expect } from 'vitest';
import { createRider, createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { createActiveTrip, createCompletedTrip, getTrip } from '../support/rentals';
import { listIds } from './lists';

it('lists trips newest first', async ({ server }) => {
  const first = await createCompletedTrip(server);
  const second = await createActiveTrip(server);

  const ids = await listIds(await createStaffClient(server), '/admin/trips');

  expect(ids).toEqual([second.trip.id, first.trip.id]);
});

it.for(['name', 'plate', 'trip ID', 'trip ID prefix', 'rider', 'vehicle', 'state'] as const)(
  'selects trips by %s',
  async (criterion, { server }) => {
    await createCompletedTrip(server);
    const rider = await createRider(server, { fullName: 'Òscar Puig' });
    const { trip, vehicle } = await createActiveTrip(server, { rider });
    const queries = {
      name: { q: 'oscar' },
      plate: { q: vehicle.plate.replace(' ', '').toLowerCase() },
      'trip ID': { q: trip.id },
      'trip ID prefix': { q: trip.id.slice(0, 8).toUpperCase() },
      rider: { riderId: rider.user.id },
      vehicle: { vehicleId: vehicle.id },
      state: { filter: 'unfinished' },
    };

    const ids = await listIds(await createStaffClient(server), '/admin/trips', queries[criterion]);

    expect(ids).toEqual([trip.id]);
  },
);

it("returns a trip's events in order", async ({ server }) => {
  const admin = await createStaffClient(server);
  const { rider, trip } = await createActiveTrip(server);
  await rider.post(`/trips/${trip.id}/finish`).expect(409);

  const response = await admin.get(`/admin/trips/${trip.id}`);

  expect(tripDetailSchema.parse(response.body).events).toMatchObject([
    { type: 'created' },
    { type: 'started' },
    { type: 'finish_refused', detail: 'not_charging' },
  ]);
});

it('ends an unplugged trip at the stated time and car park', async ({ server }) => {
  const support = await createStaffClient(server, 'support');
  const { rider, trip, carPark } = await createActiveTrip(server);
  await advanceClock(server, { minutes: 40 });

  await support
    .post(`/admin/trips/${trip.id}/end`)
    .send({ endAt: addMinutes(trip.startAt!, 12), carParkId: carPark.id })
    .expect(204);

  expect(await getTrip(rider, trip.id)).toMatchObject({
    state: 'completed',
    minutes: 12,
    endCarParkId: carPark.id,
  });
});
