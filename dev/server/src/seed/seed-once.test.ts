import { carParks } from '@garbi/api/database/schema/index';
import { expect, it, onTestFinished, vi } from 'vitest';
import { RiderFactory } from '../riders/rider-factory';
import { startTestServer } from '../testing/start-test-server';
import { TemporaryDatabase } from '../testing/temporary-database';
import { TEST_START_TIME } from '../testing/test-start-time';
import { discardInterruptedSeed, seedIfEmpty } from './seed-once';

async function startEmptyServer() {
  const temporaryDatabase = await TemporaryDatabase.create();
  onTestFinished(() => temporaryDatabase.drop());
  const server = await startTestServer(temporaryDatabase.database, { frozenAt: TEST_START_TIME });
  onTestFinished(() => server.close());
  return server;
}

it('discards the rows of an interrupted seed', async () => {
  const server = await startEmptyServer();
  vi.spyOn(server.app.get(RiderFactory), 'createRider').mockRejectedValue(new Error('Interrupted'));
  await expect(seedIfEmpty(server)).rejects.toThrow('Interrupted');

  await discardInterruptedSeed(server.database);

  expect(await server.database.$count(carParks)).toBe(0);
});

it('keeps the rows of a complete seed at the next start', async () => {
  const server = await startEmptyServer();
  await seedIfEmpty(server);
  const seededCarParks = await server.database.select().from(carParks);

  await discardInterruptedSeed(server.database);
  await seedIfEmpty(server);

  expect(seededCarParks).not.toEqual([]);
  expect(await server.database.select().from(carParks)).toEqual(seededCarParks);
});
