import { MOSQUITTO_PATH } from '@garbi/dev-server/testing/mqtt/mqtt-broker';
import { waitUntil } from '@garbi/dev-server/testing/wait-until';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { getVehicleTopic } from '../../src/adapters/mqtt/vehicle-protocol';
import { connectUnit, startNetwork, waitForReport } from './fixtures';

it("delivers a report under the identifier in the vehicle's topic", async () => {
  const { unit, reports } = await startNetwork();

  unit.reportState({ position: { lat: 41.39, lon: 2.18 }, batteryPct: 72.6 });

  expect(await waitForReport(reports)).toMatchObject({
    vehicleId: unit.vehicleId,
    position: { lat: 41.39, lon: 2.18 },
    batteryPct: 72,
  });
});

it('ignores generated malformed messages on both channels', async () => {
  const { unit, reports } = await startNetwork();
  const payloadArbitrary = fc.oneof(
    fc.uint8Array({ maxLength: 6000, size: 'max' }).map((bytes) => Buffer.from(bytes)),
    fc.json(),
    fc.jsonValue().map((reportedAt) => JSON.stringify({ ...unit.state, reportedAt })),
    fc.jsonValue().map((commandId) => JSON.stringify({ commandId, result: 'success' })),
  );

  for (const payload of fc.sample(payloadArbitrary, { seed: 1, numRuns: 100 })) {
    unit.client.publish(getVehicleTopic(unit.vehicleId, 'telemetry'), payload);
    unit.client.publish(getVehicleTopic(unit.vehicleId, 'acks'), payload);
  }
  unit.reportState({ batteryPct: 55 });
  await waitForReport(reports);

  expect(reports).toMatchObject([{ batteryPct: 55 }]);
});

it('delivers reports again after the broker restarts', async () => {
  const { broker, gateway, unit, reports } = await startNetwork();
  await broker.stop();
  await waitUntil('the disconnection', () => !gateway.isSubscribed);
  await broker.start();
  await waitUntil('the subscription', () => gateway.isSubscribed);

  unit.reportState();

  expect(await waitForReport(reports)).toMatchObject({ vehicleId: unit.vehicleId });
});

it('delivers a batch again when storing it failed', async () => {
  const { gateway, unit } = await startNetwork();
  const listener = vi.fn().mockRejectedValueOnce(new Error('Connection terminated'));
  gateway.setTelemetryListener(listener);

  unit.reportState();

  expect(await waitUntil('the second attempt', () => listener.mock.calls[1])).toEqual(listener.mock.calls[0]);
});

describe.runIf(MOSQUITTO_PATH)('the Mosquitto ACL', () => {
  it("drops a report on another vehicle's topic", async () => {
    const { broker, unit, reports } = await startNetwork();
    const otherUnit = await connectUnit(broker);
    const payload = JSON.stringify({ ...unit.state, reportedAt: new Date() });

    await otherUnit.client.publishAsync(getVehicleTopic(unit.vehicleId, 'telemetry'), payload, { qos: 1 });
    otherUnit.reportState();

    expect(await waitForReport(reports)).toMatchObject({ vehicleId: otherUnit.vehicleId });
  });

  it('drops a command that a vehicle publishes', async () => {
    const { gateway, unit } = await startNetwork();

    await unit.client.publishAsync(getVehicleTopic(unit.vehicleId, 'commands'), '{"command":"unlock"}', {
      qos: 1,
    });
    await gateway.sendCommand(unit.vehicleId, 'lock');

    expect(unit.receivedCommands).toMatchObject([{ command: 'lock' }]);
  });

  it("hides another vehicle's commands", async () => {
    const { broker, gateway, unit } = await startNetwork();
    const otherUnit = await connectUnit(broker);
    await otherUnit.client.subscribeAsync(getVehicleTopic(unit.vehicleId, 'commands'));

    await gateway.sendCommand(unit.vehicleId, 'unlock');
    await gateway.sendCommand(otherUnit.vehicleId, 'lock');

    expect(otherUnit.receivedCommands).toMatchObject([{ command: 'lock' }]);
  });
});
