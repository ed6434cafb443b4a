import { carParkDetailSchema } from '@garbi/shared';
import { describe, expect } from 'vitest';
import { createRider } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { createCarPark, createVehicle, updateVehicle } from '../support/fleet';
import { createActiveReservation, createActiveTrip, createPluggedInTrip } from '../support/rentals';

describe('GET /car-parks', () => {
  it('counts reservable vehicles and free chargers', async ({ server }) => {
    const { rider, carPark } = await createActiveReservation(server);
    await createVehicle(server, carPark);
    await createVehicle(server, carPark, { batteryPct: 19 });
    await createVehicle(server, carPark, { state: 'maintenance' });

    const response = await rider.get('/car-parks');

    expect(response.body).toMatchObject([
      { id: carPark.id, chargerCount: 8, availableCount: 1, freeChargerCount: 4 },
    ]);
  });

  it('reports no free chargers when vehicles outnumber them', async ({ server }) => {
    const rider = await createRider(server);
    const carPark = await createCarPark(server, { chargerCount: 1 });
    await createVehicle(server, carPark);
    await createVehicle(server, carPark);

    const response = await rider.get('/car-parks');

    expect(response.body).toMatchObject([{ freeChargerCount: 0 }]);
  });

  it('frees the charger of a vehicle whose trip has started', async ({ server }) => {
    const { rider, carPark } = await createActiveTrip(server);

    const response = await rider.get('/car-parks');

    expect(response.body).toMatchObject([{ availableCount: 0, freeChargerCount: carPark.chargerCount }]);
  });

  it('stops counting a vehicle that has been silent for 10 minutes', async ({ server }) => {
    const rider = await createRider(server);
    const vehicle = await createVehicle(server, await createCarPark(server));
    await updateVehicle(server, vehicle.id, { isConnected: false });
    await advanceClock(server, { minutes: 10 });

    const response = await rider.get('/car-parks');

    expect(response.body).toMatchObject([{ availableCount: 0 }]);
  });
});

describe('the cached list', () => {
  it('answers 304 to its ETag', async ({ server }) => {
    const { rider } = await createActiveReservation(server);
    const { headers } = await rider.get('/car-parks').expect(200);

    const response = await rider.get('/car-parks').set('If-None-Match', headers.etag!);

    expect(response.status).toBe(304);
  });

  it('answers an outdated ETag with the count after a cancellation', async ({ server }) => {
    const { rider, reservation } = await createActiveReservation(server);
    const { headers } = await rider.get('/car-parks').expect(200);
    await rider.post(`/reservations/${reservation.id}/cancel`).expect(200);

    const response = await rider.get('/car-parks').set('If-None-Match', headers.etag!);

    expect(response.body).toMatchObject([{ availableCount: 1 }]);
  });

  it('shows a reservation at once', async ({ server }) => {
    const rider = await createRider(server);
    const vehicle = await createVehicle(server, await createCarPark(server));
    await rider.get('/car-parks').expect(200);
    await rider.post('/reservations').send({ vehicleId: vehicle.id }).expect(201);

    const response = await rider.get('/car-parks');

    expect(response.body).toMatchObject([{ availableCount: 0 }]);
  });

  it('shows a returned vehicle at once', async ({ server }) => {
    const { rider, trip } = await createPluggedInTrip(server);
    await rider.get('/car-parks').expect(200);
    await rider.post(`/trips/${trip.id}/finish`).expect(200);

    const response = await rider.get('/car-parks');

    expect(response.body).toMatchObject([{ availableCount: 1 }]);
  });

  it('shows a report that changes availability at once', async ({ server }) => {
    const rider = await createRider(server);
    const vehicle = await createVehicle(server, await createCarPark(server));
    await rider.get('/car-parks').expect(200);
    await updateVehicle(server, vehicle.id, { batteryPct: 10 });

    const response = await rider.get('/car-parks');

    expect(response.body).toMatchObject([{ availableCount: 0 }]);
  });
});

describe('GET /car-parks/:id', () => {
  it('lists the reservable vehicles, highest battery first', async ({ server }) => {
    const { rider, carPark } = await createActiveReservation(server);
    for (const batteryPct of [20, 96, 19, 54]) await createVehicle(server, carPark, { batteryPct });
    await createVehicle(server, await createCarPark(server));

    const response = await rider.get(`/car-parks/${carPark.id}`);

    const { vehicles } = carParkDetailSchema.parse(response.body);
    expect(vehicles.map(({ batteryPct }) => batteryPct)).toEqual([96, 54, 20]);
  });

  it('answers 404 for an unknown car park', async ({ server }) => {
    const rider = await createRider(server);

    const response = await rider.get(`/car-parks/${crypto.randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
