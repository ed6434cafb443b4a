import type { TelemetryReport } from '@garbi/api/adapters/vehicle-gateway';
import type { VehicleRow } from '@garbi/api/database/schema/index';
import { idSchema, positionSchema, vehicleSchema } from '@garbi/shared';
import { z } from 'zod';

export const FULL_BATTERY_PCT = 100;

const vehicleSettingsSchema = positionSchema.extend({
  batteryPct: vehicleSchema.shape.batteryPct,
  isLocked: z.boolean(),
  isMoving: z.boolean(),
  isPluggedIn: z.boolean(),
  /** A disconnected vehicle sends no reports, and its commands time out. */
  isConnected: z.boolean(),
  /** The answer to every command. Only `success` executes it. */
  commandResult: z.enum(['success', 'failure', 'timeout']),
  /** Whether the vehicle rides, plugs in and charges by itself. */
  isAutomatic: z.boolean(),
});

export const vehicleChangesSchema = vehicleSettingsSchema.partial().prefault({});
export type VehicleChanges = z.infer<typeof vehicleChangesSchema>;

export const simulatedVehicleSchema = vehicleSettingsSchema.extend({
  id: idSchema,
  plugChangedAt: z.coerce.date(),
  /** The automatic ride, from the unlock until the plug-in. */
  ride: z
    .object({
      origin: positionSchema,
      destination: positionSchema,
      startAt: z.coerce.date(),
      startBatteryPct: z.int(),
    })
    .nullable(),
});
export type SimulatedVehicle = z.infer<typeof simulatedVehicleSchema>;

/** Continues from the telemetry in `row`. A vehicle that has never reported is delivered charged and plugged in. */
export function createSimulatedVehicle(row: VehicleRow, now: Date): SimulatedVehicle {
  const isNew = row.reportedAt === null;
  return {
    id: row.id,
    lat: row.lat,
    lon: row.lon,
    batteryPct: isNew ? FULL_BATTERY_PCT : row.batteryPct,
    isLocked: row.isLocked,
    isMoving: row.isMoving,
    isPluggedIn: isNew || row.isPluggedIn,
    plugChangedAt: row.plugChangedAt ?? now,
    isConnected: true,
    commandResult: 'success',
    isAutomatic: true,
    ride: null,
  };
}

/** Returns `vehicle` with `changes`, and with `plugChangedAt` set to `changedAt` if they plug or unplug it. */
export function applyChanges(
  vehicle: SimulatedVehicle,
  changes: Partial<SimulatedVehicle>,
  changedAt: Date,
): SimulatedVehicle {
  const changedVehicle = { ...vehicle, ...changes };
  return changedVehicle.isPluggedIn === vehicle.isPluggedIn
    ? changedVehicle
    : { ...changedVehicle, plugChangedAt: changedAt };
}

export function toTelemetryReport(vehicle: SimulatedVehicle, reportedAt: Date): TelemetryReport {
  const { id: vehicleId, lat, lon, batteryPct, isLocked, isMoving, isPluggedIn, plugChangedAt } = vehicle;
  return {
    vehicleId,
    reportedAt,
    position: { lat, lon },
    batteryPct,
    isLocked,
    isMoving,
    isPluggedIn,
    plugChangedAt,
  };
}
