import { expect } from 'vitest';
import { MAX_LISTED_MATCH_COUNT } from '../../src/admin/riders/build-rider-search-condition';
import { users } from '../../src/database/schema';
import { createRider, createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { createCompletedTrip } from '../support/rentals';
import { listIds } from './lists';

const MATCHING_RIDER_COUNT = MAX_LISTED_MATCH_COUNT + 10;

it.beforeEach(async ({ server }) => {
  const matchingRider = { fullName: 'Pau Garcia', language: 'ca', createdAt: server.clock.getNow() } as const;
  await server.database
    .insert(users)
    .values(Array.from({ length: MATCHING_RIDER_COUNT }, () => matchingRider));
});

it('lists every rider with a common surname', async ({ server }) => {
  await createRider(server, { fullName: 'Laia Serra' });

  const ids = await listIds(await createStaffClient(server), '/admin/riders', { q: 'garcia' });

  expect(ids).toHaveLength(MATCHING_RIDER_COUNT);
});

it('lists only the trips of riders with a common surname', async ({ server }) => {
  await createCompletedTrip(server, { rider: await createRider(server, { fullName: 'Laia Serra' }) });
  const rider = await createRider(server, { fullName: 'Neus Garcia' });
  const { trip } = await createCompletedTrip(server, { rider });

  const ids = await listIds(await createStaffClient(server), '/admin/trips', { q: 'garcia' });

  expect(ids).toEqual([trip.id]);
});
