import { waitUntil } from '@garbi/dev-server/testing/wait-until';
import { expect, it } from 'vitest';
import { connectGateway, connectUnit, startNetwork, waitForReport } from './fixtures';

it('returns success when the vehicle acknowledges a command', async () => {
  const { gateway, unit } = await startNetwork();

  expect(await gateway.sendCommand(unit.vehicleId, 'unlock')).toBe('success');
});

it('returns failure when a moving vehicle refuses to lock', async () => {
  const { gateway, unit } = await startNetwork();
  unit.reportState({ isMoving: true });

  expect(await gateway.sendCommand(unit.vehicleId, 'lock')).toBe('failure');
});

it('returns timeout when the vehicle does not answer', async () => {
  const { gateway, unit } = await startNetwork(50);
  unit.isResponsive = false;

  expect(await gateway.sendCommand(unit.vehicleId, 'unlock')).toBe('timeout');
});

it("ignores another vehicle's acknowledgement of a command", async () => {
  const { broker, gateway, unit, reports } = await startNetwork();
  const otherUnit = await connectUnit(broker);
  unit.isResponsive = false;
  const result = gateway.sendCommand(unit.vehicleId, 'unlock');
  const { commandId } = await waitUntil('the command', () => unit.receivedCommands[0]);

  otherUnit.publishMessage('acks', { commandId, result: 'success' });
  otherUnit.reportState();
  await waitForReport(reports);
  unit.publishMessage('acks', { commandId, result: 'failure' });

  expect(await result).toBe('failure');
});

it('gives each of two gateways the result of its own command', async () => {
  const { broker, gateway, unit } = await startNetwork();
  const { gateway: secondGateway } = await connectGateway(broker);
  unit.reportState({ isMoving: true });

  const results = await Promise.all([
    gateway.sendCommand(unit.vehicleId, 'lock'),
    secondGateway.sendCommand(unit.vehicleId, 'unlock'),
  ]);

  expect(results).toEqual(['failure', 'success']);
});

it.for([
  { moment: 'while the broker is down', waitsForDisconnection: true },
  { moment: 'before the gateway notices that the broker is down', waitsForDisconnection: false },
])('never delivers an unlock that was requested $moment', async ({ waitsForDisconnection }) => {
  const { broker, gateway, unit } = await startNetwork();
  await unit.close();
  const stopping = broker.stop();
  if (waitsForDisconnection) await waitUntil('the disconnection', () => !gateway.isSubscribed);

  const unlockResult = gateway.sendCommand(unit.vehicleId, 'unlock');
  await stopping;
  await broker.start();
  const reconnectedUnit = await connectUnit(broker, unit.vehicleId);
  await waitUntil('the subscription', () => gateway.isSubscribed);
  await gateway.sendCommand(unit.vehicleId, 'lock');

  expect(reconnectedUnit.receivedCommands).toMatchObject([{ command: 'lock' }]);
  expect(await unlockResult).toBe('timeout');
});
