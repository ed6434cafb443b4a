import { z } from 'zod';
import { idSchema, positionSchema } from './fields';

export const VEHICLE_STATES = [
  'available',
  'reserved',
  'in_trip',
  'charging_blocked',
  'maintenance',
] as const;
export type VehicleState = (typeof VEHICLE_STATES)[number];

export const vehicleSchema = positionSchema.extend({
  id: idSchema,
  plate: z.string(),
  carParkId: idSchema.nullable(),
  batteryPct: z.int().min(0).max(100),
  rangeKm: z.int().nonnegative(),
  state: z.enum(VEHICLE_STATES),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/**
 * The vehicle of a reservation or trip. It has no position or state, because a past rental stays readable while
 * another rider has the vehicle.
 */
export const rentedVehicleSchema = vehicleSchema.pick({
  id: true,
  plate: true,
  batteryPct: true,
  rangeKm: true,
});
export type RentedVehicle = z.infer<typeof rentedVehicleSchema>;
