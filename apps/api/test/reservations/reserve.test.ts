import { reservationSchema } from '@garbi/shared';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { reservations, settings } from '../../src/database/schema';
import { createRider } from '../support/clients';
import { advanceClock } from '../support/clock';
import { createCarPark, createVehicle } from '../support/fleet';
import { it } from '../support/fixtures';
import { createActiveReservation, createActiveTrip } from '../support/rentals';

const CONCURRENT_REQUEST_COUNT = 20;

function repeatConcurrently<T>(action: () => PromiseLike<T>) {
  return Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, action));
}

it('holds the vehicle for 15 minutes at the current prices', async ({ server }) => {
  const rider = await createRider(server);
  const carPark = await createCarPark(server);
  const vehicle = await createVehicle(server, carPark, { plate: '4821 MKL', batteryPct: 96 });

  const response = await rider.post('/reservations').send({ vehicleId: vehicle.id });

  expect(response.status).toBe(201);
  expect(reservationSchema.parse(response.body)).toMatchObject({
    state: 'active',
    userId: rider.user.id,
    createdAt: '2027-01-08T09:00:00.000Z',
    expiresAt: '2027-01-08T09:15:00.000Z',
    perMinuteCents: 45,
    fullInsuranceCentsPerMinute: 10,
    vehicle: { plate: '4821 MKL', batteryPct: 96, rangeKm: 96 },
    carPark: { id: carPark.id },
  });
});

it('returns the same reservation for a repeated request', async ({ server }) => {
  const { rider, vehicle, reservation } = await createActiveReservation(server);
  await advanceClock(server, { minutes: 1 });

  const response = await rider.post('/reservations').send({ vehicleId: vehicle.id });

  expect(response.status).toBe(201);
  expect(response.body).toEqual(reservation);
});

it('accepts a rider on their 25th birthday', async ({ server }) => {
  const rider = await createRider(server, { birthDate: '2002-01-08' });

  const { reservation } = await createActiveReservation(server, { rider });

  expect(reservation.state).toBe('active');
});

describe('refusals', () => {
  it.for([
    { code: 'under_age', overrides: { birthDate: '2002-01-09' } },
    { code: 'licence_not_approved', overrides: { verification: 'none' } },
    { code: 'licence_not_approved', overrides: { verification: 'pending_review' } },
    { code: 'licence_expired', overrides: { licenceExpiry: '2027-01-07' } },
    { code: 'mandate_not_active', overrides: { mandateStatus: 'failed' } },
  ])('answers $code for a rider with $overrides', async ({ code, overrides }, { server }) => {
    const rider = await createRider(server, overrides);
    const vehicle = await createVehicle(server, await createCarPark(server));

    const response = await rider.post('/reservations').send({ vehicleId: vehicle.id });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe(code);
  });

  it('refuses a licence category that the operator does not accept', async ({ server }) => {
    await server.database.update(settings).set({ acceptedLicenceCategories: ['A'] });
    const rider = await createRider(server, { licenceCategory: 'B' });
    const vehicle = await createVehicle(server, await createCarPark(server));

    const response = await rider.post('/reservations').send({ vehicleId: vehicle.id });

    expect(response.body.code).toBe('licence_category_not_accepted');
  });

  it.for([
    { rental: 'reservation', createRental: createActiveReservation },
    { rental: 'trip', createRental: createActiveTrip },
  ])('refuses a second vehicle during a $rental', async ({ createRental }, { server }) => {
    const { rider, carPark } = await createRental(server);
    const secondVehicle = await createVehicle(server, carPark);

    const response = await rider.post('/reservations').send({ vehicleId: secondVehicle.id });

    expect(response.body.code).toBe('rental_in_progress');
  });

  it('refuses a vehicle in a closed car park', async ({ server }) => {
    const rider = await createRider(server);
    const vehicle = await createVehicle(server, await createCarPark(server, { openingHours: '11:00-01:00' }));

    const response = await rider.post('/reservations').send({ vehicleId: vehicle.id });

    expect(response.body.code).toBe('car_park_closed');
  });

  it.for([
    { condition: 'has 19% battery', overrides: { batteryPct: 19 } },
    { condition: 'is in maintenance', overrides: { state: 'maintenance' as const } },
    { condition: 'is unlocked', overrides: { isLocked: false } },
    {
      condition: 'last reported 10 minutes ago',
      overrides: { reportedAt: new Date('2027-01-08T08:50:00Z') },
    },
    { condition: 'has never reported', overrides: { reportedAt: null } },
  ])('refuses a vehicle that $condition', async ({ overrides }, { server }) => {
    const rider = await createRider(server);
    const vehicle = await createVehicle(server, await createCarPark(server), overrides);

    const response = await rider.post('/reservations').send({ vehicleId: vehicle.id });

    expect(response.body.code).toBe('vehicle_unavailable');
  });

  it('refuses a vehicle that another rider is riding', async ({ server }) => {
    const { vehicle } = await createActiveTrip(server);
    const rider = await createRider(server);

    const response = await rider.post('/reservations').send({ vehicleId: vehicle.id });

    expect(response.body.code).toBe('vehicle_unavailable');
  });

  it('answers 404 for an unknown vehicle', async ({ server }) => {
    const rider = await createRider(server);

    const response = await rider.post('/reservations').send({ vehicleId: randomUUID() });

    expect(response.status).toBe(404);
  });
});

describe('concurrent requests', () => {
  it('gives a vehicle to one of 20 riders', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server));
    const riders = await repeatConcurrently(() => createRider(server));

    const responses = await Promise.all(
      riders.map((rider) => rider.post('/reservations').send({ vehicleId: vehicle.id })),
    );

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === 'vehicle_unavailable')).toHaveLength(19);
  });

  it('gives a rider one of 20 vehicles', async ({ server }) => {
    const rider = await createRider(server);
    const carPark = await createCarPark(server);
    const vehicles = await repeatConcurrently(() => createVehicle(server, carPark));

    const responses = await Promise.all(
      vehicles.map(({ id }) => rider.post('/reservations').send({ vehicleId: id })),
    );

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === 'rental_in_progress')).toHaveLength(19);
  });

  it('answers 20 copies of a request with one reservation', async ({ server }) => {
    const rider = await createRider(server);
    const vehicle = await createVehicle(server, await createCarPark(server));

    const responses = await repeatConcurrently(() =>
      rider.post('/reservations').send({ vehicleId: vehicle.id }),
    );

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(20);
    expect(await server.database.$count(reservations)).toBe(1);
  });
});
