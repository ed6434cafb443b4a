import { idSchema, positionSchema } from '@garbi/shared';
import { z } from 'zod';
import type { TelemetryReport, VehicleCommand } from '../vehicle-gateway';

const MAX_PAYLOAD_BYTES = 4096;

const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date(0)).max(new Date('2200-01-01')));

const telemetrySchema = z.object({
  reportedAt: timestampSchema,
  position: positionSchema.nullable().default(null),
  batteryPct: z.number().min(0).max(100).transform(Math.floor),
  isLocked: z.boolean(),
  isMoving: z.boolean(),
  isPluggedIn: z.boolean(),
  plugChangedAt: timestampSchema,
});

const acknowledgementSchema = z.object({ commandId: idSchema, result: z.enum(['success', 'failure']) });

export type Acknowledgement = z.infer<typeof acknowledgementSchema> & { vehicleId: string };

export interface CommandMessage {
  commandId: string;
  command: VehicleCommand;
  expiresAt: string;
}

type VehicleMessage =
  { channel: 'telemetry'; report: TelemetryReport } | { channel: 'acks'; acknowledgement: Acknowledgement };

export function getVehicleTopic(vehicleId: string, channel: 'telemetry' | 'commands' | 'acks'): string {
  return `garbi/vehicles/${vehicleId}/${channel}`;
}

/** Throws when `topic` or `payload` is malformed. The sender is taken from `topic`, which the broker's ACL guarantees. */
export function parseVehicleMessage(topic: string, payload: Buffer): VehicleMessage {
  if (payload.length > MAX_PAYLOAD_BYTES) {
    throw new Error(`Payload has ${payload.length} bytes; expected at most ${MAX_PAYLOAD_BYTES}`);
  }
  const [, , vehicleIdLevel, channel] = topic.split('/');
  const vehicleId = idSchema.parse(vehicleIdLevel);
  const body: unknown = JSON.parse(payload.toString());

  if (channel === 'acks')
    return { channel, acknowledgement: { ...acknowledgementSchema.parse(body), vehicleId } };
  return { channel: 'telemetry', report: { ...telemetrySchema.parse(body), vehicleId } };
}
