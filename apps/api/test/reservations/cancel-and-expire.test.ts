import { secondsInMinute } from 'date-fns/constants';
import { describe, expect } from 'vitest';
import { createRider } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { createVehicle, readVehicle, updateVehicle } from '../support/fleet';
import { createActiveReservation, createActiveTrip } from '../support/rentals';

const RESERVATION_SECONDS = 15 * secondsInMinute;

describe('cancelling', () => {
  it('returns the cancelled reservation', async ({ server }) => {
    const { rider, reservation } = await createActiveReservation(server);

    const response = await rider.post(`/reservations/${reservation.id}/cancel`);

    expect(response.body).toEqual({ ...reservation, state: 'cancelled' });
  });

  it.for([
    { batteryPct: 20, state: 'available' },
    { batteryPct: 19, state: 'charging_blocked' },
  ])(
    'leaves a vehicle with $batteryPct percent battery $state',
    async ({ batteryPct, state }, { server }) => {
      const { rider, reservation, vehicle } = await createActiveReservation(server);
      await updateVehicle(server, vehicle.id, { batteryPct });

      await rider.post(`/reservations/${reservation.id}/cancel`).expect(200);

      expect(await readVehicle(server, vehicle.id)).toMatchObject({ state, currentUserId: null });
    },
  );

  it("keeps the next rider's reservation when the request is repeated", async ({ server }) => {
    const { rider, reservation, vehicle } = await createActiveReservation(server);
    await rider.post(`/reservations/${reservation.id}/cancel`).expect(200);
    const nextRider = await createRider(server);
    await nextRider.post('/reservations').send({ vehicleId: vehicle.id }).expect(201);

    const response = await rider.post(`/reservations/${reservation.id}/cancel`);

    expect(response.body.state).toBe('cancelled');
    expect(await readVehicle(server, vehicle.id)).toMatchObject({ currentUserId: nextRider.user.id });
  });

  it('refuses once the trip has started', async ({ server }) => {
    const { rider, reservation } = await createActiveTrip(server);

    const response = await rider.post(`/reservations/${reservation.id}/cancel`);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('trip_active');
  });

  it('frees the vehicle when a trip is requested at the same time', async ({ server }) => {
    const { rider, reservation, carPark, vehicle } = await createActiveReservation(server);

    await Promise.all([
      rider.post('/trips').send({ reservationId: reservation.id, insurance: 'full', position: carPark }),
      rider.post(`/reservations/${reservation.id}/cancel`).expect(200),
    ]);

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ state: 'available', currentUserId: null });
  });
});

describe('the expiry job', () => {
  it('keeps a reservation until its last second', async ({ server }) => {
    const { rider, reservation } = await createActiveReservation(server);

    await advanceClock(server, { minutes: 14, seconds: 59 });

    const response = await rider.get(`/reservations/${reservation.id}`);
    expect(response.body).toEqual(reservation);
  });

  it('frees the vehicle after 15 minutes', async ({ server }) => {
    const { vehicle } = await createActiveReservation(server);

    await advanceClock(server, { minutes: 15 });

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ state: 'available', currentUserId: null });
  });
});

describe('after 15 minutes in which the expiry job has not run', () => {
  it('reports the reservation as expired', async ({ server }) => {
    const { rider, reservation } = await createActiveReservation(server);
    await server.clock.addOffset(RESERVATION_SECONDS);

    const response = await rider.get(`/reservations/${reservation.id}`);

    expect(response.body.state).toBe('expired');
  });

  it('answers a cancellation with the expired reservation', async ({ server }) => {
    const { rider, reservation } = await createActiveReservation(server);
    await server.clock.addOffset(RESERVATION_SECONDS);

    const response = await rider.post(`/reservations/${reservation.id}/cancel`);

    expect(response.body.state).toBe('expired');
  });

  it('counts the vehicle as available', async ({ server }) => {
    const { rider } = await createActiveReservation(server);
    await server.clock.addOffset(RESERVATION_SECONDS);
    await server.vehicleSimulator.reportAllVehicles();

    const response = await rider.get('/car-parks');

    expect(response.body).toMatchObject([{ availableCount: 1 }]);
  });

  it('lets the rider reserve another vehicle', async ({ server }) => {
    const { rider, carPark } = await createActiveReservation(server);
    await server.clock.addOffset(RESERVATION_SECONDS);
    const otherVehicle = await createVehicle(server, carPark);

    const response = await rider.post('/reservations').send({ vehicleId: otherVehicle.id });

    expect(response.status).toBe(201);
  });

  it('gives the vehicle to the next rider and not to the first', async ({ server }) => {
    const { rider, reservation, carPark, vehicle } = await createActiveReservation(server);
    const nextRider = await createRider(server);
    await server.clock.addOffset(RESERVATION_SECONDS);
    await server.vehicleSimulator.reportAllVehicles();

    const reserveResponse = await nextRider.post('/reservations').send({ vehicleId: vehicle.id });
    const startResponse = await rider
      .post('/trips')
      .send({ reservationId: reservation.id, insurance: 'full', position: carPark });

    expect(reserveResponse.status).toBe(201);
    expect(startResponse.body.code).toBe('reservation_expired');
  });
});
