import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  personNameSchema,
  phoneSchema,
} from './fields';

export const LICENCE_CATEGORIES = ['A1', 'A2', 'A', 'B'] as const;
export const licenceCategorySchema = z.enum(LICENCE_CATEGORIES);
export type LicenceCategory = z.infer<typeof licenceCategorySchema>;

/** In Spain, a category B licence covers a 125cc motorbike once it has been held for this time. */
export const CATEGORY_B_MINIMUM_YEARS = 3;

export const LICENCE_SIDES = ['front', 'back'] as const;
export type LicenceSide = (typeof LICENCE_SIDES)[number];

export const REJECTION_REASONS = [
  'photo_unreadable',
  'photo_incomplete',
  'details_mismatch',
  'licence_expired',
  'licence_not_valid',
  'category_b_too_recent',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export const licenceSchema = z.object({
  userId: idSchema,
  category: licenceCategorySchema,
  expiry: calendarDateSchema,
  /** Photo URLs are paths on the API, and need the owner's session. */
  frontPhotoUrl: z.string(),
  backPhotoUrl: z.string(),
  submittedAt: instantSchema,
});
export type Licence = z.infer<typeof licenceSchema>;

export const submitLicenceRequestSchema = z.object({
  fullName: personNameSchema,
  birthDate: calendarDateSchema,
  phone: phoneSchema,
  category: licenceCategorySchema,
  expiry: calendarDateSchema,
  frontPhotoBase64: z.string().min(1),
  backPhotoBase64: z.string().min(1),
  termsVersion: createTextSchema(32).min(1),
});
export type SubmitLicenceRequest = z.infer<typeof submitLicenceRequestSchema>;

export const licencePhotoParametersSchema = z.object({ id: idSchema, side: z.enum(LICENCE_SIDES) });
export type LicencePhotoParameters = z.infer<typeof licencePhotoParametersSchema>;
