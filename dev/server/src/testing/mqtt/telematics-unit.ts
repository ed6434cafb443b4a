import { getVehicleTopic, type CommandMessage } from '@garbi/api/adapters/mqtt/vehicle-protocol';
import type { TelemetryReport } from '@garbi/api/adapters/vehicle-gateway';
import mqtt, { type MqttClient } from 'mqtt';
import type { MqttBroker } from './mqtt-broker';

type UnitState = Omit<TelemetryReport, 'vehicleId' | 'reportedAt'>;

/** A vehicle's side of the protocol in docs/vehicle-protocol.md, on the system clock. */
export class TelematicsUnit {
  /** While `false`, the unit records commands and neither executes nor acknowledges them. */
  isResponsive = true;
  readonly receivedCommands: CommandMessage[] = [];
  state: UnitState = {
    position: null,
    batteryPct: 90,
    isLocked: true,
    isMoving: false,
    isPluggedIn: true,
    plugChangedAt: new Date(),
  };

  private reportTimer?: NodeJS.Timeout;

  private constructor(
    readonly vehicleId: string,
    readonly client: MqttClient,
  ) {
    client.on('message', (_topic, payload) => this.handleCommand(JSON.parse(payload.toString())));
    client.on('connect', () => this.reportState());
    // MQTT.js reconnects by itself after a refused connection.
    client.on('error', () => undefined);
  }

  static async connect(broker: MqttBroker, vehicleId: string): Promise<TelematicsUnit> {
    const unit = new TelematicsUnit(vehicleId, await mqtt.connectAsync(broker.getUrl(vehicleId)));
    await unit.client.subscribeAsync(getVehicleTopic(vehicleId, 'commands'), { qos: 1 });
    return unit;
  }

  /** Applies `changes` and publishes a report. */
  reportState(changes: Partial<UnitState> = {}): void {
    const reportedAt = new Date();
    const hasPlugChanged = changes.isPluggedIn === !this.state.isPluggedIn;
    this.state = { ...this.state, ...(hasPlugChanged && { plugChangedAt: reportedAt }), ...changes };
    this.publishMessage('telemetry', { ...this.state, reportedAt });
  }

  /** Reports now, and then every `intervalMs` until the unit closes. */
  startReporting(intervalMs: number): void {
    this.reportState();
    this.reportTimer = setInterval(() => this.reportState(), intervalMs);
  }

  publishMessage(channel: 'telemetry' | 'acks', body: object): void {
    this.client.publish(getVehicleTopic(this.vehicleId, channel), JSON.stringify(body), { qos: 1 });
  }

  close(): Promise<void> {
    clearInterval(this.reportTimer);
    return this.client.endAsync(true);
  }

  private handleCommand(message: CommandMessage): void {
    const { commandId, command, expiresAt } = message;
    this.receivedCommands.push(message);
    if (!this.isResponsive || Date.parse(expiresAt) <= Date.now()) return;

    const isRefused = command === 'lock' && this.state.isMoving;
    this.publishMessage('acks', { commandId, result: isRefused ? 'failure' : 'success' });
    if (!isRefused) this.reportState({ isLocked: command === 'lock' });
  }
}
