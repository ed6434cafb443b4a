import type { Place } from '@garbi/shared';
import { expect, vi } from 'vitest';
import { carParks, places } from '../../src/database/schema';
import { PlaceIndex } from '../../src/places/place-index';
import { PlacesService } from '../../src/places/places.service';
import { createRider, type Rider } from '../support/clients';
import { it } from '../support/fixtures';
import { createCarPark } from '../support/fleet';

const POLL_OPTIONS = { timeout: 20_000, interval: 250 };

async function searchPlaces(rider: Rider, query: string): Promise<Place[]> {
  const response = await rider.get('/places').query({ q: query }).expect(200);
  return response.body;
}

it('returns the name, category, area and position of a bundled place', async ({ server }) => {
  const results = await searchPlaces(await createRider(server), 'casa milà');

  expect(results).toEqual([
    { name: 'La Pedrera', category: 'landmark', area: 'Barcelona', lat: 41.3954, lon: 2.1619 },
  ]);
});

it('lists a car park beside the landmark that it is named after', async ({ server }) => {
  await createCarPark(server, { name: 'Sagrada Família', lat: 41.4036, lon: 2.1744 });

  const results = await searchPlaces(await createRider(server), 'sagrada familia');

  expect(results.map(({ category }) => category)).toEqual(['landmark', 'car_park']);
});

it('finds a car park that another process has renamed', async ({ server }) => {
  const rider = await createRider(server);
  await createCarPark(server, { name: 'Wellington' });
  await searchPlaces(rider, 'wellington');

  await server.database.update(carParks).set({ name: 'Zamenhof' });

  await expect.poll(() => searchPlaces(rider, 'zamenhof'), POLL_OPTIONS).toHaveLength(1);
});

it('stops finding a place that another process has deleted', async ({ server }) => {
  const rider = await createRider(server);
  await server.database
    .insert(places)
    .values({ name: 'Zamenhof', category: 'street', area: '', lat: 41.4, lon: 2.1 });
  const initialResults = await searchPlaces(rider, 'zamenhof');

  await server.database.delete(places);

  expect(initialResults).toHaveLength(1);
  await expect.poll(() => searchPlaces(rider, 'zamenhof'), POLL_OPTIONS).toEqual([]);
});

it('keeps the index while no place or car park changes', async ({ server, onTestFinished }) => {
  const rider = await createRider(server);
  await searchPlaces(rider, 'gracia');
  const createIndex = vi.spyOn(PlaceIndex, 'create');
  onTestFinished(() => createIndex.mockRestore());

  server.app.get(PlacesService).clearCache();
  await searchPlaces(rider, 'gracia');

  expect(createIndex).not.toHaveBeenCalled();
});

it('refuses a query of more than 100 characters', async ({ server }) => {
  const rider = await createRider(server);

  const response = await rider.get('/places').query({ q: 'a'.repeat(101) });

  expect(response.body.code).toBe('validation_failed');
});
