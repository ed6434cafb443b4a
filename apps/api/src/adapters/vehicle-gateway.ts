import type { Position } from '@garbi/shared';

/** A vehicle discards a command after this time, and the gateway stops waiting for its answer. */
export const COMMAND_TIMEOUT_MS = 15_000;

export type VehicleCommand = 'lock' | 'unlock';

/** `timeout` is an unknown result: the vehicle may have executed the command. */
export type CommandResult = 'success' | 'failure' | 'timeout';

export interface TelemetryReport {
  vehicleId: string;
  /** The vehicle's own time for this report. */
  reportedAt: Date;
  /** `null` without a satellite fix, as is usual underground. */
  position: Position | null;
  batteryPct: number;
  isLocked: boolean;
  isMoving: boolean;
  isPluggedIn: boolean;
  /** The time at which `isPluggedIn` took its current value. */
  plugChangedAt: Date;
}

/** Resolves once `reports` are stored. They may be duplicated, out of order or from unknown vehicles. */
export type TelemetryListener = (reports: readonly TelemetryReport[]) => Promise<void>;

export abstract class VehicleGateway {
  /** Never rejects, and never queues `command` for later delivery. A moving vehicle answers `lock` with `failure`. */
  abstract sendCommand(vehicleId: string, command: VehicleCommand): Promise<CommandResult>;
  abstract setTelemetryListener(listener: TelemetryListener): void;
}
