import { z } from 'zod';
import { carParkSchema } from '../contracts/car-parks';
import { idSchema, instantSchema } from '../contracts/fields';
import { VEHICLE_STATES, vehicleSchema } from '../contracts/vehicles';
import { plateSchema } from './fleet-fields';
import { createPageSchema, searchTextSchema, textPageQuerySchema } from './pagination';

export const carParkQuerySchema = textPageQuerySchema.extend({ q: searchTextSchema });
export type CarParkQuery = z.infer<typeof carParkQuerySchema>;

const fleetCarParkSchema = carParkSchema.extend({ geofenceRadiusMeters: z.int() });
export type FleetCarPark = z.infer<typeof fleetCarParkSchema>;

export const fleetCarParkPageSchema = createPageSchema(fleetCarParkSchema);

const carParkNameSchema = z.object({ id: idSchema, name: z.string() });
export type CarParkName = z.infer<typeof carParkNameSchema>;

export const carParkNameListSchema = z.array(carParkNameSchema);

export const vehicleQuerySchema = textPageQuerySchema.extend({
  /** Part of a plate or of a car park's name. */
  q: searchTextSchema,
  state: z.enum(VEHICLE_STATES).optional(),
});
export type VehicleQuery = z.infer<typeof vehicleQuerySchema>;

export const fleetVehicleSchema = vehicleSchema.omit({ rangeKm: true }).extend({
  carParkName: z.string().nullable(),
  currentUserId: idSchema.nullable(),
  /** `null` until the first report; the telemetry fields then hold defaults. */
  reportedAt: instantSchema.nullable(),
  isLocked: z.boolean(),
  isMoving: z.boolean(),
  isPluggedIn: z.boolean(),
});
export type FleetVehicle = z.infer<typeof fleetVehicleSchema>;

export const fleetVehiclePageSchema = createPageSchema(fleetVehicleSchema);

export const vehicleInputSchema = z.object({ plate: plateSchema, carParkId: idSchema });
export type VehicleInput = z.infer<typeof vehicleInputSchema>;

export const vehicleCommandRequestSchema = z.object({ command: z.enum(['lock', 'unlock']) });
export type VehicleCommandRequest = z.infer<typeof vehicleCommandRequestSchema>;

export const vehicleCommandResponseSchema = z.object({ result: z.enum(['success', 'failure', 'timeout']) });
export type VehicleCommandResponse = z.infer<typeof vehicleCommandResponseSchema>;
