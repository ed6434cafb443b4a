import { z } from 'zod';
import { nearbyCarParkSchema } from './car-parks';

export const ELIGIBILITY_REFUSALS = [
  'under_age',
  'licence_not_approved',
  'licence_expired',
  'licence_category_not_accepted',
  'mandate_not_active',
] as const;
export type EligibilityRefusal = (typeof ELIGIBILITY_REFUSALS)[number];

export type FinishRefusal = 'vehicle_unreachable' | 'outside_car_park' | 'not_charging';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  invalid_photo: 400,
  invalid_file: 400,
  unauthenticated: 401,
  link_invalid: 401,
  link_expired: 401,
  link_used: 401,
  forbidden: 403,
  not_found: 404,

  under_age: 409,
  licence_not_approved: 409,
  licence_expired: 409,
  licence_category_not_accepted: 409,
  mandate_not_active: 409,
  rental_in_progress: 409,
  car_park_closed: 409,
  vehicle_unavailable: 409,
  reservation_expired: 409,
  reservation_cancelled: 409,
  too_far_from_car_park: 409,
  invalid_trip_state: 409,
  vehicle_unreachable: 409,
  outside_car_park: 409,
  not_charging: 409,
  vehicle_moving: 409,
  trip_active: 409,
  payment_unpaid: 409,
  terms_outdated: 409,

  // Back office only.
  already_exists: 409,
  invalid_state: 409,
  submission_outdated: 409,
  licence_too_recent: 409,
  last_admin: 409,

  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  unlock_failed: 502,
  email_unavailable: 503,
  database_unavailable: 503,
  unlock_timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

const errorDetailsSchema = z.object({
  /** With `validation_failed` and `invalid_photo`. */
  fields: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  /** With `unlock_failed` and `unlock_timeout`. */
  failedUnlockCount: z.int().optional(),
  /** With each `FinishRefusal`; `null` when every car park is closed. */
  nearestCarPark: nearbyCarParkSchema.nullable().optional(),
  /** With `too_far_from_car_park`. */
  distanceMeters: z.number().optional(),
  /** With `rate_limited`. */
  retryAfterSeconds: z.int().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** `code` is any string, so that an installed app can parse a code that a later API adds. */
export const errorBodySchema = errorDetailsSchema.extend({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
