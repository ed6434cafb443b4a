import { RiderFactory } from '@garbi/dev-server/riders/rider-factory';
import { discardInterruptedSeed, seedEmptyDatabase } from '@garbi/dev-server/seed/seed-once';
import { expect, vi } from 'vitest';
import { carParks } from '../../src/database/schema';
import { it } from '../support/fixtures';

it('discards the rows of an interrupted seed', async ({ server }) => {
  vi.spyOn(server.app.get(RiderFactory), 'createRider').mockRejectedValue(new Error('Interrupted'));
  await expect(seedEmptyDatabase(server)).rejects.toThrow('Interrupted');

  await discardInterruptedSeed(server.database);

  expect(await server.database.$count(carParks)).toBe(0);
});

it('keeps the rows of a complete seed at the next start', async ({ server }) => {
  await seedEmptyDatabase(server);
  const seededCarParks = await server.database.select().from(carParks);

  await discardInterruptedSeed(server.database);
  await seedEmptyDatabase(server);

  expect(seededCarParks).not.toEqual([]);
  expect(await server.database.select().from(carParks)).toEqual(seededCarParks);
});
