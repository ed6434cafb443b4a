import { z } from 'zod';
import { positionSchema } from './fields';

const positionParameterSchema = z
  .string()
  .trim()
  .regex(/^-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?$/, 'Expected "lat,lon" in decimal degrees')
  .transform((text) => {
    const [lat, lon] = text.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  })
  .pipe(positionSchema);

export const walkingRouteQuerySchema = z.object({
  from: positionParameterSchema,
  to: positionParameterSchema,
});
export type WalkingRouteQuery = z.infer<typeof walkingRouteQuerySchema>;

export const walkingRouteSchema = z.object({
  distanceMeters: z.number(),
  durationSeconds: z.number(),
  /** Clockwise from north, from 0 up to 360. */
  bearingDegrees: z.number(),
  path: z.array(positionSchema),
});
export type WalkingRoute = z.infer<typeof walkingRouteSchema>;
