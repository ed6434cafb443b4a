import { z } from 'zod';
import { centsSchema } from './fields';
import { licenceCategorySchema } from './licences';

/** A GeoJSON polygon. */
export const ridingZoneSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(z.tuple([z.number(), z.number()]))),
});
export type RidingZone = z.infer<typeof ridingZoneSchema>;

export const serviceConfigSchema = z.object({
  perMinuteCents: centsSchema,
  fullInsuranceCentsPerMinute: centsSchema,
  /** The most that a rider with full cover pays for damage to the motorbike. */
  fullInsuranceExcessCents: centsSchema,
  /** `insurerName`, `insurancePolicyNumber` and `supportPhone` are empty until the operator sets them. */
  insurerName: z.string(),
  insurancePolicyNumber: z.string(),
  supportPhone: z.string(),
  minimumAge: z.int(),
  acceptedLicenceCategories: z.array(licenceCategorySchema),
  termsVersion: z.string(),
  ridingZone: ridingZoneSchema,
});
export type ServiceConfig = z.infer<typeof serviceConfigSchema>;
