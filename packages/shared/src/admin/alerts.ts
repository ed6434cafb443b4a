import { z } from 'zod';
import { idSchema, instantSchema } from '../contracts/fields';
import { createPageSchema } from './pagination';

/** Most urgent first. */
export const ALERT_TYPES = [
  'unable_to_finish',
  'unlocked_without_trip',
  'outside_zone',
  'long_trip',
  'silent',
  'parked_unplugged',
  'in_maintenance',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const LONG_TRIP_HOURS = 3;

/** A vehicle that needs attention, with every alert that applies to it. `id` is the vehicle's. */
const vehicleAlertSchema = z.object({
  id: idSchema,
  plate: z.string(),
  types: z.array(z.enum(ALERT_TYPES)),
  carParkName: z.string().nullable(),
  tripId: idSchema.nullable(),
  reportedAt: instantSchema.nullable(),
});
export type VehicleAlert = z.infer<typeof vehicleAlertSchema>;

export const vehicleAlertPageSchema = createPageSchema(vehicleAlertSchema);
