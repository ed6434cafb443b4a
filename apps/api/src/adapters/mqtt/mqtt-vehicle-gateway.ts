import { addMilliseconds } from 'date-fns/addMilliseconds';
import mqtt, { type MqttClient } from 'mqtt';
import { randomUUID } from 'node:crypto';
import { Socket } from 'node:net';
import type { Logger } from '../../logging/logger';
import type { Clock } from '../clock';
import {
  COMMAND_TIMEOUT_MS,
  VehicleGateway,
  type CommandResult,
  type TelemetryListener,
  type VehicleCommand,
} from '../vehicle-gateway';
import { TelemetryQueue } from './telemetry-queue';
import {
  getVehicleTopic,
  parseVehicleMessage,
  type Acknowledgement,
  type CommandMessage,
} from './vehicle-protocol';

const KEEPALIVE_SECONDS = 10;
const SUBSCRIBED_TOPICS = [getVehicleTopic('+', 'telemetry'), getVehicleTopic('+', 'acks')];

interface MqttGatewayOptions {
  brokerUrl: string;
  clock: Clock;
  logger: Logger;
  commandTimeoutMs?: number;
}

interface PendingCommand {
  vehicleId: string;
  settleCommand: (result: CommandResult) => void;
}

/**
 * Speaks the protocol in docs/vehicle-protocol.md. It connects in the background and reconnects, so the API serves
 * requests while the broker is down.
 */
export class MqttVehicleGateway extends VehicleGateway {
  /** Whether the gateway is connected and receives vehicles' messages. */
  isSubscribed = false;

  private readonly client: MqttClient;
  private readonly pendingCommands = new Map<string, PendingCommand>();
  private telemetryQueue?: TelemetryQueue;

  constructor(private readonly options: MqttGatewayOptions) {
    super();
    this.client = mqtt.connect(options.brokerUrl, {
      clientId: `garbi-api-${randomUUID()}`,
      keepalive: KEEPALIVE_SECONDS,
      reconnectOnConnackError: true,
      resubscribe: false,
    });
    this.client.on('connect', () => this.disableWriteDelay());
    this.client.on('connect', () => this.subscribeToVehicles());
    this.client.on('message', (topic, payload) => this.handleMessage(topic, payload));
    this.client.on('close', () => this.handleDisconnection());
    this.client.on('error', (error) => options.logger.warn({ error }, 'MQTT connection failed'));
  }

  setTelemetryListener(listener: TelemetryListener): void {
    this.telemetryQueue = new TelemetryQueue(listener, this.options.logger);
  }

  async sendCommand(vehicleId: string, command: VehicleCommand): Promise<CommandResult> {
    // MQTT.js would queue the command and send it on reconnection.
    if (!this.isSubscribed) return 'timeout';

    const { clock, commandTimeoutMs = COMMAND_TIMEOUT_MS } = this.options;
    const commandId = randomUUID();
    const message: CommandMessage = {
      commandId,
      command,
      expiresAt: addMilliseconds(clock.getNow(), commandTimeoutMs).toISOString(),
    };

    return new Promise((resolve) => {
      const settleCommand = (result: CommandResult): void => {
        clearTimeout(timer);
        this.pendingCommands.delete(commandId);
        resolve(result);
      };
      const timer = setTimeout(() => settleCommand('timeout'), commandTimeoutMs);
      this.pendingCommands.set(commandId, { vehicleId, settleCommand });
      this.client.publish(
        getVehicleTopic(vehicleId, 'commands'),
        JSON.stringify(message),
        { qos: 1 },
        (error) => {
          if (error) settleCommand('timeout');
        },
      );
    });
  }

  async close(): Promise<void> {
    await this.client.endAsync(true);
    await this.telemetryQueue?.waitUntilEmpty();
  }

  /** Nagle's algorithm would hold a command for 40 ms after each acknowledged report. */
  private disableWriteDelay(): void {
    if (this.client.stream instanceof Socket) this.client.stream.setNoDelay();
  }

  private subscribeToVehicles(): void {
    this.client.subscribe(SUBSCRIBED_TOPICS, { qos: 1 }, (error) => {
      this.isSubscribed = !error;
      if (error) this.options.logger.error({ error }, 'MQTT subscription failed');
      else this.options.logger.info('MQTT subscription is active');
    });
  }

  private handleDisconnection(): void {
    this.isSubscribed = false;
    for (const { settleCommand } of this.pendingCommands.values()) settleCommand('timeout');
    // MQTT.js would resend these unacknowledged commands on reconnection.
    for (const messageId of Object.keys(this.client.outgoing))
      this.client.removeOutgoingMessage(Number(messageId));
  }

  private handleMessage(topic: string, payload: Buffer): void {
    try {
      const message = parseVehicleMessage(topic, payload);
      if (message.channel === 'acks') this.handleAcknowledgement(message.acknowledgement);
      else this.telemetryQueue?.addReport(message.report);
    } catch (error) {
      this.options.logger.warn({ topic, error }, 'Ignored a malformed vehicle message');
    }
  }

  /** Every API process receives every acknowledgement, and ignores those of commands that it did not send. */
  private handleAcknowledgement({ vehicleId, commandId, result }: Acknowledgement): void {
    const pendingCommand = this.pendingCommands.get(commandId);
    if (pendingCommand?.vehicleId === vehicleId) pendingCommand.settleCommand(result);
  }
}
