import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { EventEmitter, once } from 'node:events';
import { describe, expect, vi } from 'vitest';
import { payments } from '../../src/database/schema';
import { BackgroundTasks } from '../../src/jobs/background-tasks';
import { TripChargesService } from '../../src/payments/trip-charges.service';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { readVehicle, updateVehicle } from '../support/fleet';
import { createPluggedInTrip, getTrip } from '../support/rentals';

/** Returns a 12-minute trip whose lock command has timed out. */
async function createEndingTrip(server: TestServer) {
  const rental = await createPluggedInTrip(server, { minutes: 12 });
  await updateVehicle(server, rental.vehicle.id, { commandResult: 'timeout' });
  await rental.rider.post(`/trips/${rental.trip.id}/finish`).expect(200);
  return rental;
}

describe('an unconfirmed lock', () => {
  it('keeps the trip ending at a fixed cost for 60 s', async ({ server }) => {
    const { rider, trip } = await createEndingTrip(server);

    await advanceClock(server, { seconds: 59 });

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'ending', minutes: 12 });
  });

  it('bills 12 minutes when 3 hours pass', async ({ server }) => {
    const { rider, trip } = await createEndingTrip(server);

    await advanceClock(server, { hours: 3 });

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'completed', minutes: 12 });
  });

  it('sends the vehicle to maintenance after 60 s', async ({ server }) => {
    const { vehicle, carPark } = await createEndingTrip(server);

    await advanceClock(server, { seconds: 60 });

    expect(await readVehicle(server, vehicle.id)).toMatchObject({
      state: 'maintenance',
      carParkId: carPark.id,
    });
  });

  it('completes the trip when the vehicle reports that it is locked', async ({ server }) => {
    const { rider, trip, vehicle } = await createEndingTrip(server);

    await updateVehicle(server, vehicle.id, { isLocked: true });

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'completed' });
  });

  it('is sent again once the command has expired', async ({ server }) => {
    const { vehicle } = await createEndingTrip(server);
    await updateVehicle(server, vehicle.id, { commandResult: 'success' });

    await advanceClock(server, { seconds: 15 });

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ state: 'available', isLocked: true });
  });

  it('is not sent again once the vehicle has been unplugged', async ({ server }) => {
    const { vehicle } = await createEndingTrip(server);
    await updateVehicle(server, vehicle.id, { commandResult: 'success', isPluggedIn: false });

    await advanceClock(server, { seconds: 15 });

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ isLocked: false });
  });

  it('completes the trip on an answer that arrives after the response', async ({ server }) => {
    const { rider, trip } = await createPluggedInTrip(server);
    const vehicleEvents = new EventEmitter();
    vi.spyOn(server.vehicleSimulator, 'sendCommand').mockImplementation(async () => {
      await once(vehicleEvents, 'answer');
      return 'success';
    });

    const response = await rider.post(`/trips/${trip.id}/finish`);
    vehicleEvents.emit('answer');
    await server.app.get(BackgroundTasks).waitUntilIdle();

    expect(response.body.state).toBe('ending');
    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'completed' });
  });
});

describe('a refused lock', () => {
  it('returns the trip of a moving vehicle to active', async ({ server }) => {
    const { rider, trip, vehicle } = await createPluggedInTrip(server);
    await updateVehicle(server, vehicle.id, { isMoving: true });

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('vehicle_moving');
    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'active', endAt: null, endCarParkId: null });
  });

  it('is not repeated by each run of the automatic finish', async ({ server }) => {
    const { vehicle } = await createPluggedInTrip(server);
    await updateVehicle(server, vehicle.id, { commandResult: 'failure' });
    const sendCommand = vi.spyOn(server.vehicleSimulator, 'sendCommand');

    await advanceClock(server, { minutes: 10 });
    await advanceClock(server, { minutes: 1 });

    expect(sendCommand).toHaveBeenCalledOnce();
  });
});

describe('a completion that fails after the vehicle has locked', () => {
  it('is repeated by the job, with no further report', async ({ server }) => {
    const { rider, trip, vehicle } = await createPluggedInTrip(server);
    await updateVehicle(server, vehicle.id, { isConnected: false });
    vi.spyOn(server.vehicleSimulator, 'sendCommand').mockResolvedValueOnce('success');
    vi.spyOn(server.app.get(TripChargesService), 'chargeTrip').mockRejectedValueOnce(
      new Error('Connection lost'),
    );
    await rider.post(`/trips/${trip.id}/finish`).expect(500);

    await advanceClock(server, { seconds: 15 });

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ state: 'available' });
    expect(await server.database.$count(payments)).toBe(1);
  });
});
