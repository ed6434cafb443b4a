import { z } from 'zod';
import { createTextSchema, positionSchema } from './fields';

export const PLACE_CATEGORIES = [
  'car_park',
  'neighbourhood',
  'town',
  'station',
  'airport',
  'landmark',
  'park',
  'hospital',
  'university',
  'beach',
  'street',
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const MAX_PLACE_QUERY_LENGTH = 100;

export const placeQuerySchema = z.object({ q: createTextSchema(MAX_PLACE_QUERY_LENGTH) });
export type PlaceQuery = z.infer<typeof placeQuerySchema>;

export const placeSchema = positionSchema.extend({
  name: z.string(),
  category: z.enum(PLACE_CATEGORIES),
  /** Distinguishes equal names: the municipality, or the address of a car park. May be empty. */
  area: z.string(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z.array(placeSchema);
