import { MqttBroker } from '@garbi/dev-server/testing/mqtt/mqtt-broker';
import { TelematicsUnit } from '@garbi/dev-server/testing/mqtt/telematics-unit';
import { waitUntil } from '@garbi/dev-server/testing/wait-until';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { MqttVehicleGateway } from '../../src/adapters/mqtt/mqtt-vehicle-gateway';
import { SystemClock } from '../../src/adapters/system-clock';
import type { TelemetryReport } from '../../src/adapters/vehicle-gateway';
import { createLogger } from '../../src/logging/logger';

export async function connectGateway(broker: MqttBroker, commandTimeoutMs?: number) {
  const gateway = new MqttVehicleGateway({
    brokerUrl: broker.getUrl(),
    clock: new SystemClock(),
    logger: createLogger('silent'),
    commandTimeoutMs,
  });
  onTestFinished(() => gateway.close());
  const reports: TelemetryReport[] = [];
  gateway.setTelemetryListener(async (batch) => void reports.push(...batch));
  await waitUntil('the subscription', () => gateway.isSubscribed);
  return { gateway, reports };
}

export async function connectUnit(broker: MqttBroker, vehicleId: string = randomUUID()) {
  const unit = await TelematicsUnit.connect(broker, vehicleId);
  onTestFinished(() => unit.close());
  return unit;
}

/** Starts a broker with one gateway and one vehicle. `reports` collects what the gateway delivers. */
export async function startNetwork(commandTimeoutMs?: number) {
  const broker = await MqttBroker.create();
  onTestFinished(() => broker.stop());
  return { broker, ...(await connectGateway(broker, commandTimeoutMs)), unit: await connectUnit(broker) };
}

export function waitForReport(reports: TelemetryReport[]) {
  return waitUntil('a report', () => reports[0]);
}
