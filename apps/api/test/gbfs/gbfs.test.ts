import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { expect } from 'vitest';
import { settings } from '../../src/database/schema';
import { RIDING_ZONE } from '../../src/riding-zone/riding-zone';
import { createAnonymousClient } from '../support/clients';
import { it } from '../support/fixtures';
import { createCarPark, createVehicle } from '../support/fleet';
import { createActiveReservation } from '../support/rentals';

const FEED_NAMES = [
  'system_information',
  'vehicle_types',
  'station_information',
  'station_status',
  'system_pricing_plans',
  'geofencing_zones',
];

async function getFeedData(server: TestServer, feedName: string) {
  const response = await createAnonymousClient(server).get(`/gbfs/${feedName}.json`).expect(200);
  return response.body.data;
}

it('lists the public address of each feed', async ({ server }) => {
  const response = await createAnonymousClient(server).get('/gbfs/gbfs.json');

  expect(response.body).toEqual({
    last_updated: '2027-01-08T09:00:00.000Z',
    ttl: 300,
    version: '3.1',
    data: { feeds: FEED_NAMES.map((name) => ({ name, url: `${server.url}/gbfs/${name}.json` })) },
  });
});

it('lets any origin read a feed, without credentials', async ({ server }) => {
  const response = await createAnonymousClient(server)
    .get('/gbfs/gbfs.json')
    .set('Origin', 'https://planner.example');

  expect(response.headers['access-control-allow-origin']).toBe('*');
  expect(response.headers['access-control-allow-credentials']).toBeUndefined();
});

it('answers 404 for a feed that it does not publish', async ({ server }) => {
  const response = await createAnonymousClient(server).get('/gbfs/vehicle_status.json');

  expect(response.status).toBe(404);
});

it('identifies no vehicle and no rider', async ({ server }) => {
  const { vehicle, rider } = await createActiveReservation(server);

  const text = JSON.stringify(await Promise.all(FEED_NAMES.map((name) => getFeedData(server, name))));

  expect([vehicle.plate, vehicle.id, rider.user.id].filter((value) => text.includes(value))).toEqual([]);
});

it('counts the reservable vehicles and free chargers of a station', async ({ server }) => {
  const carPark = await createCarPark(server, { chargerCount: 8 });
  await createVehicle(server, carPark, { batteryPct: 90 });
  await createVehicle(server, carPark, { batteryPct: 10 });

  const { stations } = await getFeedData(server, 'station_status');

  expect(stations).toMatchObject([
    { station_id: carPark.id, num_vehicles_available: 1, num_docks_available: 6 },
  ]);
});

it('marks a closed car park as neither renting nor returning', async ({ server }) => {
  await createCarPark(server, { openingHours: '12:00-22:00' });

  const { stations } = await getFeedData(server, 'station_status');

  expect(stations).toMatchObject([{ is_renting: false, is_returning: false }]);
});

it('gives opening hours in OpenStreetMap syntax', async ({ server }) => {
  await createCarPark(server, { openingHours: '06:00-00:00' });

  const { stations } = await getFeedData(server, 'station_information');

  expect(stations).toMatchObject([{ station_opening_hours: 'Mo-Su 06:00-24:00' }]);
});

it('prices each cover from the settings', async ({ server }) => {
  await server.database.update(settings).set({ perMinuteCents: 50, fullInsuranceCentsPerMinute: 12 });

  const { plans } = await getFeedData(server, 'system_pricing_plans');

  expect(plans).toMatchObject([
    { plan_id: 'third_party', per_min_pricing: [{ rate: 0.5 }] },
    { plan_id: 'full', per_min_pricing: [{ rate: 0.62 }] },
  ]);
});

it('publishes the contact details of the operator', async ({ server }) => {
  await server.database
    .update(settings)
    .set({ operatorEmail: 'dades@garbi.example', supportPhone: '+34930000000' });

  expect(await getFeedData(server, 'system_information')).toMatchObject({
    feed_contact_email: 'dades@garbi.example',
    phone_number: '+34930000000',
  });
});

it('gives the sender address as its contact until the operator sets one', async ({ server }) => {
  const information = await getFeedData(server, 'system_information');

  expect(information.feed_contact_email).toBe('hola@garbi.example');
});

it('has no empty field before the operator has entered its details', async ({ server }) => {
  const information = await getFeedData(server, 'system_information');

  expect(Object.values(information)).not.toContain('');
});

it('allows riding only in the zone, and parking only at stations', async ({ server }) => {
  const data = await getFeedData(server, 'geofencing_zones');

  expect(data.global_rules).toMatchObject([{ ride_through_allowed: false }]);
  expect(data.geofencing_zones.features).toMatchObject([
    {
      geometry: { coordinates: [RIDING_ZONE.coordinates] },
      properties: { rules: [{ ride_through_allowed: true, station_parking: true }] },
    },
  ]);
});
