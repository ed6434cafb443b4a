import { describe, expect, vi } from 'vitest';
import type { TelemetryReport } from '../../src/adapters/vehicle-gateway';
import { vehicles } from '../../src/database/schema';
import { TelemetryService } from '../../src/telemetry/telemetry.service';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import {
  createCarPark,
  createVehicle,
  offsetPosition,
  readVehicle,
  sendReport,
  updateVehicle,
} from '../support/fleet';
import { createActiveTrip, createPluggedInTrip } from '../support/rentals';

function createReport(vehicleId: string, overrides: Partial<TelemetryReport>): TelemetryReport {
  const reportedAt = new Date('2027-01-08T09:00:00Z');
  return {
    vehicleId,
    reportedAt,
    position: null,
    batteryPct: 90,
    isLocked: true,
    isMoving: false,
    isPluggedIn: true,
    plugChangedAt: reportedAt,
    ...overrides,
  };
}

describe('a report', () => {
  it.for([
    { fromPct: 20, toPct: 19, state: 'charging_blocked' },
    { fromPct: 19, toPct: 20, state: 'available' },
  ])(
    'of $toPct percent battery makes a parked vehicle $state',
    async ({ fromPct, toPct, state }, { server }) => {
      const vehicle = await createVehicle(server, await createCarPark(server), { batteryPct: fromPct });

      await sendReport(server, vehicle.id, { batteryPct: toPct });

      expect(await readVehicle(server, vehicle.id)).toMatchObject({ batteryPct: toPct, state });
    },
  );

  it('does not end maintenance', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server), { state: 'maintenance' });

    await sendReport(server, vehicle.id, { batteryPct: 100 });

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ state: 'maintenance' });
  });

  it.for([
    { condition: 'is older than the stored one', reportedAt: new Date('2027-01-08T08:59:59Z') },
    { condition: 'is dated over a minute ahead', reportedAt: new Date('2027-01-08T09:01:01Z') },
  ])('that $condition is ignored', async ({ reportedAt }, { server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server));

    await sendReport(server, vehicle.id, { reportedAt, batteryPct: 5, isLocked: false });

    expect(await readVehicle(server, vehicle.id)).toEqual(vehicle);
  });

  it('from a clock that is 30 s ahead does not lengthen the trip', async ({ server }) => {
    const { rider, trip, vehicle } = await createActiveTrip(server);
    await advanceClock(server, { minutes: 13 });
    await sendReport(server, vehicle.id, {
      reportedAt: new Date('2027-01-08T09:13:30Z'),
      isPluggedIn: true,
      plugChangedAt: new Date('2027-01-08T09:12:30Z'),
    });

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body.minutes).toBe(12);
  });

  it('cannot date a plug-in after its own arrival', async ({ server }) => {
    const { rider, trip, vehicle } = await createActiveTrip(server);
    await advanceClock(server, { minutes: 12 });
    await sendReport(server, vehicle.id, {
      isPluggedIn: true,
      plugChangedAt: new Date('2027-01-08T11:00:00Z'),
    });

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body.minutes).toBe(12);
  });

  it('taken before a confirmed lock does not mark the vehicle as unlocked', async ({ server }) => {
    const { rider, trip, vehicle } = await createPluggedInTrip(server, { minutes: 12 });
    await server.clock.addOffset(10);
    vi.spyOn(server.vehicleSimulator, 'sendCommand')
      .mockResolvedValueOnce('success')
      .mockResolvedValue('timeout');
    await rider.post(`/trips/${trip.id}/finish`).expect(200);

    await sendReport(server, vehicle.id, { reportedAt: new Date('2027-01-08T09:12:05Z'), isLocked: false });

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ isLocked: true });
  });
});

describe('a batch', () => {
  it('is stored despite duplicates and unknown vehicles', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server));
    const vehicleIds = [crypto.randomUUID(), 'not-a-uuid', vehicle.id, vehicle.id];

    await server.app
      .get(TelemetryService)
      .ingestReports(vehicleIds.map((id) => createReport(id, { batteryPct: 42 })));

    expect(await server.database.select().from(vehicles)).toMatchObject([{ batteryPct: 42 }]);
  });

  it("combines a vehicle's latest report with its latest position", async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server));
    const entrance = { lat: 41.405, lon: 2.1712 };
    await server.clock.addOffset(30);

    await server.app.get(TelemetryService).ingestReports([
      createReport(vehicle.id, {
        reportedAt: new Date('2027-01-08T09:00:30Z'),
        batteryPct: 61,
        position: null,
      }),
      createReport(vehicle.id, {
        reportedAt: new Date('2027-01-08T09:00:20Z'),
        batteryPct: 62,
        position: entrance,
      }),
      createReport(vehicle.id, {
        reportedAt: new Date('2027-01-08T09:00:10Z'),
        batteryPct: 63,
        position: { lat: 41.4, lon: 2.17 },
      }),
    ]);

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ ...entrance, batteryPct: 61 });
  });

  it('does not restore a position that is older than the stored report', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server));

    await server.app.get(TelemetryService).ingestReports([
      createReport(vehicle.id, {
        reportedAt: new Date('2027-01-08T08:00:00Z'),
        position: { lat: 41.5, lon: 2.1 },
      }),
      createReport(vehicle.id, { position: null }),
    ]);

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ lat: vehicle.lat, lon: vehicle.lon });
  });

  it('can be stored while others list the same vehicles in reverse order', async ({ server }) => {
    const carPark = await createCarPark(server);
    const fleet = await Promise.all(Array.from({ length: 100 }, () => createVehicle(server, carPark)));
    const reports = fleet.map(({ id }) => createReport(id, { batteryPct: 42 }));
    const batches = Array.from({ length: 10 }, (_, index) =>
      index % 2 === 0 ? reports : reports.toReversed(),
    );

    await Promise.all(batches.map((batch) => server.app.get(TelemetryService).ingestReports(batch)));

    expect(await server.database.selectDistinct({ batteryPct: vehicles.batteryPct }).from(vehicles)).toEqual([
      { batteryPct: 42 },
    ]);
  });
});

describe('a vehicle that is unlocked without a trip', () => {
  it('is locked when it stands in a car park', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server));

    await updateVehicle(server, vehicle.id, { isLocked: false });

    expect(await server.vehicleSimulator.listVehicles()).toMatchObject([{ isLocked: true }]);
  });

  it('gets no command while it is moving', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server));
    const sendCommand = vi.spyOn(server.vehicleSimulator, 'sendCommand');

    await updateVehicle(server, vehicle.id, { isLocked: false, isMoving: true });

    expect(sendCommand).not.toHaveBeenCalled();
  });

  it('gets no command outside a car park', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server));
    const sendCommand = vi.spyOn(server.vehicleSimulator, 'sendCommand');

    await updateVehicle(server, vehicle.id, {
      isLocked: false,
      ...offsetPosition(vehicle, { northMeters: 200 }),
    });

    expect(sendCommand).not.toHaveBeenCalled();
  });

  it('gets no command on a report that is 3 minutes old', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server));
    const sendCommand = vi.spyOn(server.vehicleSimulator, 'sendCommand');
    await server.clock.addOffset(4 * 60);

    await sendReport(server, vehicle.id, { isLocked: false, reportedAt: new Date('2027-01-08T09:01:00Z') });

    expect(sendCommand).not.toHaveBeenCalled();
  });

  it.for([
    { seconds: 14, commandCount: 1 },
    { seconds: 15, commandCount: 2 },
  ])(
    'has been sent $commandCount commands $seconds s after an unanswered one',
    async ({ seconds, commandCount }, { server }) => {
      const vehicle = await createVehicle(server, await createCarPark(server));
      const sendCommand = vi.spyOn(server.vehicleSimulator, 'sendCommand');
      await updateVehicle(server, vehicle.id, { isLocked: false, commandResult: 'timeout' });

      await advanceClock(server, { seconds });

      expect(sendCommand).toHaveBeenCalledTimes(commandCount);
    },
  );
});
