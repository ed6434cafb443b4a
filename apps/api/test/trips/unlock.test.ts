import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { describe, expect, vi } from 'vitest';
import { payments } from '../../src/database/schema';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { readVehicle, sendReport, updateVehicle } from '../support/fleet';
import {
  createActiveReservation,
  createActiveTrip,
  createUnlockingTrip,
  getTrip,
  listTripEvents,
} from '../support/rentals';

async function createTripWithUnlockTimeouts(server: TestServer, timeoutCount: number) {
  const rental = await createUnlockingTrip(server);
  await updateVehicle(server, rental.vehicle.id, { commandResult: 'timeout' });
  for (let attemptIndex = 0; attemptIndex < timeoutCount; attemptIndex++) {
    await rental.rider.post(`/trips/${rental.trip.id}/unlock`).expect(504);
  }
  return rental;
}

describe('a confirmed unlock', () => {
  it('starts the trip at the time of the confirmation', async ({ server }) => {
    const { rider, trip } = await createUnlockingTrip(server);
    await advanceClock(server, { minutes: 2 });

    const response = await rider.post(`/trips/${trip.id}/unlock`);

    expect(response.status).toBe(200);
    expect(response.body).toMatchObject({ state: 'active', startAt: '2027-01-08T09:02:00.000Z' });
  });

  it('starts the trip when the answer arrives without a report', async ({ server }) => {
    const { rider, trip } = await createUnlockingTrip(server);
    vi.spyOn(server.vehicleSimulator, 'sendCommand').mockResolvedValue('success');

    const response = await rider.post(`/trips/${trip.id}/unlock`);

    expect(response.body.state).toBe('active');
  });

  it('sends no second command for a repeated request', async ({ server }) => {
    const { rider, trip } = await createActiveTrip(server);
    await advanceClock(server, { minutes: 1 });
    const sendCommand = vi.spyOn(server.vehicleSimulator, 'sendCommand');

    const response = await rider.post(`/trips/${trip.id}/unlock`);

    expect(response.body).toMatchObject({ state: 'active', startAt: trip.startAt });
    expect(sendCommand).not.toHaveBeenCalled();
  });

  it('starts the trip once for concurrent requests', async ({ server }) => {
    const { rider, trip } = await createUnlockingTrip(server);

    await Promise.all(Array.from({ length: 5 }, () => rider.post(`/trips/${trip.id}/unlock`).expect(200)));

    expect(await listTripEvents(server, trip.id)).toMatchObject([{ type: 'created' }, { type: 'started' }]);
  });

  it('does not start a trip that was cancelled while the command was pending', async ({ server }) => {
    const { rider, trip, reservation } = await createUnlockingTrip(server);
    vi.spyOn(server.vehicleSimulator, 'sendCommand').mockImplementationOnce(async () => {
      await rider.post(`/reservations/${reservation.id}/cancel`).expect(200);
      return 'success';
    });

    const response = await rider.post(`/trips/${trip.id}/unlock`);

    expect(response.body.code).toBe('invalid_trip_state');
    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'cancelled', startAt: null });
  });
});

describe('an unconfirmed unlock', () => {
  it('answers 502 when the vehicle refuses', async ({ server }) => {
    const { rider, trip, vehicle } = await createUnlockingTrip(server);
    await updateVehicle(server, vehicle.id, { commandResult: 'failure' });

    const response = await rider.post(`/trips/${trip.id}/unlock`);

    expect(response.status).toBe(502);
    expect(response.body).toMatchObject({ code: 'unlock_failed', failedUnlockCount: 1 });
  });

  it('counts each timeout', async ({ server }) => {
    const { rider, trip } = await createTripWithUnlockTimeouts(server, 2);

    const response = await rider.post(`/trips/${trip.id}/unlock`);

    expect(response.body).toMatchObject({ code: 'unlock_timeout', failedUnlockCount: 3 });
  });

  it('can be retried', async ({ server }) => {
    const { rider, trip, vehicle } = await createTripWithUnlockTimeouts(server, 3);
    await updateVehicle(server, vehicle.id, { commandResult: 'success' });

    const response = await rider.post(`/trips/${trip.id}/unlock`);

    expect(response.body.state).toBe('active');
  });

  it('starts the trip when the vehicle later reports that it is unlocked', async ({ server }) => {
    const { rider, trip, vehicle } = await createTripWithUnlockTimeouts(server, 1);
    await advanceClock(server, { seconds: 40 });

    await updateVehicle(server, vehicle.id, { isLocked: false });

    expect(await getTrip(rider, trip.id)).toMatchObject({
      state: 'active',
      startAt: '2027-01-08T09:00:40.000Z',
    });
  });

  it('succeeds when the report arrives and only the answer is lost', async ({ server }) => {
    const { rider, trip, vehicle } = await createUnlockingTrip(server);
    vi.spyOn(server.vehicleSimulator, 'sendCommand').mockImplementationOnce(async () => {
      await updateVehicle(server, vehicle.id, { isLocked: false });
      return 'timeout';
    });

    const response = await rider.post(`/trips/${trip.id}/unlock`);

    expect(response.body).toMatchObject({ state: 'active', failedUnlockCount: 0 });
  });

  it('ignores an unlocked report that was taken before the command', async ({ server }) => {
    const { rider, trip, vehicle } = await createUnlockingTrip(server);
    await updateVehicle(server, vehicle.id, { isConnected: false });
    await advanceClock(server, { seconds: 30 });
    await rider.post(`/trips/${trip.id}/unlock`).expect(504);

    await sendReport(server, vehicle.id, { isLocked: false, reportedAt: new Date('2027-01-08T09:00:10Z') });

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'unlocking' });
  });

  it('does not start a trip whose rider has not requested the unlock', async ({ server }) => {
    const { rider, trip, vehicle } = await createUnlockingTrip(server);

    await updateVehicle(server, vehicle.id, { isLocked: false });

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'unlocking' });
  });
});

describe('cancelling before the unlock', () => {
  it.for([
    { timeoutCount: 0, state: 'available' },
    { timeoutCount: 1, state: 'maintenance' },
  ])(
    'leaves the vehicle $state after $timeoutCount timeouts',
    async ({ timeoutCount, state }, { server }) => {
      const { rider, reservation, vehicle, carPark } = await createTripWithUnlockTimeouts(
        server,
        timeoutCount,
      );

      await rider.post(`/reservations/${reservation.id}/cancel`).expect(200);

      expect(await readVehicle(server, vehicle.id)).toMatchObject({ state, carParkId: carPark.id });
    },
  );

  it('refuses a later unlock', async ({ server }) => {
    const { rider, reservation, trip } = await createUnlockingTrip(server);
    await rider.post(`/reservations/${reservation.id}/cancel`).expect(200);

    const response = await rider.post(`/trips/${trip.id}/unlock`);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('invalid_trip_state');
  });

  it.for([
    { seconds: 299, state: 'unlocking' },
    { seconds: 300, state: 'cancelled' },
  ])('leaves an abandoned trip $state after $seconds s', async ({ seconds, state }, { server }) => {
    const { rider, trip } = await createUnlockingTrip(server);

    await advanceClock(server, { seconds });

    expect(await getTrip(rider, trip.id)).toMatchObject({ state, totalCents: 0 });
  });
});

describe('three timeouts, a cancellation and then a late unlock', () => {
  async function createLateUnlock(server: TestServer) {
    const rental = await createTripWithUnlockTimeouts(server, 3);
    await rental.rider.post(`/reservations/${rental.reservation.id}/cancel`).expect(200);
    await updateVehicle(server, rental.vehicle.id, { isLocked: false, commandResult: 'success' });
    return rental;
  }

  it('charges nothing', async ({ server }) => {
    const { rider, trip } = await createLateUnlock(server);

    await advanceClock(server, { hours: 1 });

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'cancelled', totalCents: 0 });
    expect(await server.database.$count(payments)).toBe(0);
  });

  it('lets the rider reserve again', async ({ server }) => {
    const { rider } = await createLateUnlock(server);

    const { reservation } = await createActiveReservation(server, { rider });

    expect(reservation.state).toBe('active');
  });

  it('locks the vehicle again', async ({ server }) => {
    const { vehicle } = await createLateUnlock(server);

    const simulatedVehicles = await server.vehicleSimulator.listVehicles();

    expect(simulatedVehicles).toMatchObject([{ id: vehicle.id, isLocked: true }]);
  });
});
