import { expect } from 'vitest';
import { settings, trips } from '../../src/database/schema';
import { SettingsService } from '../../src/settings/settings.service';
import { createRider } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { offsetPosition } from '../support/fleet';
import { createActiveReservation, createUnlockingTrip } from '../support/rentals';

type Rental = Awaited<ReturnType<typeof createActiveReservation>>;

function requestTrip({ rider, reservation, carPark }: Rental, overrides: object = {}) {
  return rider
    .post('/trips')
    .send({ reservationId: reservation.id, insurance: 'third_party', position: carPark, ...overrides });
}

it('creates an unbilled trip 149 m from the car park', async ({ server }) => {
  const rental = await createActiveReservation(server);

  const response = await requestTrip(rental, {
    position: offsetPosition(rental.carPark, { northMeters: 149 }),
  });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({ state: 'unlocking', startAt: null, totalCents: 0 });
});

it('converts the reservation', async ({ server }) => {
  const { rider, reservation } = await createUnlockingTrip(server);

  const response = await rider.get(`/reservations/${reservation.id}`);

  expect(response.body.state).toBe('converted');
});

it("keeps the reservation's prices after a price change", async ({ server }) => {
  const rental = await createActiveReservation(server);
  await server.database.update(settings).set({ perMinuteCents: 99, fullInsuranceCentsPerMinute: 30 });
  server.app.get(SettingsService).clearCache();

  const response = await requestTrip(rental, { insurance: 'full' });

  expect(response.body).toMatchObject({ perMinuteCents: 45, insuranceCentsPerMinute: 10 });
});

it('answers concurrent copies of a request with one trip', async ({ server }) => {
  const rental = await createActiveReservation(server);

  const [firstResponse, secondResponse] = await Promise.all([requestTrip(rental), requestTrip(rental)]);

  expect(secondResponse.body).toEqual(firstResponse.body);
  expect(await server.database.$count(trips)).toBe(1);
});

it('refuses to start a trip 500 m from the car park', async ({ server }) => {
  const rental = await createActiveReservation(server);

  const response = await requestTrip(rental, {
    position: offsetPosition(rental.carPark, { northMeters: 500 }),
  });

  expect(response.status).toBe(409);
  expect(response.body).toMatchObject({ code: 'too_far_from_car_park', distanceMeters: 500 });
});

it('refuses an expired reservation', async ({ server }) => {
  const rental = await createActiveReservation(server);
  await advanceClock(server, { minutes: 15 });

  const response = await requestTrip(rental);

  expect(response.body.code).toBe('reservation_expired');
});

it('refuses a cancelled reservation', async ({ server }) => {
  const rental = await createActiveReservation(server);
  await rental.rider.post(`/reservations/${rental.reservation.id}/cancel`).expect(200);

  const response = await requestTrip(rental);

  expect(response.body.code).toBe('reservation_cancelled');
});

it("answers 404 for another rider's reservation", async ({ server }) => {
  const rental = await createActiveReservation(server);

  const response = await requestTrip({ ...rental, rider: await createRider(server) });

  expect(response.status).toBe(404);
});

it('names an invalid field', async ({ server }) => {
  const rental = await createActiveReservation(server);

  const response = await requestTrip(rental, { position: { lat: 91, lon: 2 } });

  expect(response.status).toBe(400);
  expect(response.body.fields).toMatchObject([{ field: 'position.lat' }]);
});
