import { z } from 'zod';
import { plateSchema } from './fleet-fields';
import { localTimeSchema } from './time';
import { tripSummarySchema } from './trips';

export const plateLookupRequestSchema = z.object({ plate: plateSchema, localTime: localTimeSchema });
export type PlateLookupRequest = z.infer<typeof plateLookupRequestSchema>;

const driverIdentitySchema = z.object({ fullName: z.string(), licenceNumber: z.string() });
export type DriverIdentity = z.infer<typeof driverIdentitySchema>;

const plateMatchSchema = z.object({
  trip: tripSummarySchema,
  /** The identity that staff approved; `null` once a deleted rider's record has been purged. */
  driver: driverIdentitySchema.nullable(),
});
export type PlateMatch = z.infer<typeof plateMatchSchema>;

export const plateMatchListSchema = z.array(plateMatchSchema);
