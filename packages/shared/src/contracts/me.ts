import { z } from 'zod';
import { instantSchema } from './fields';
import { licenceSchema } from './licences';
import { reservationSchema } from './reservations';
import { tripSchema } from './trips';
import { userSchema } from './users';

export const meSchema = z.object({
  user: userSchema,
  licence: licenceSchema.nullable(),
  /** The active reservation. */
  reservation: reservationSchema.nullable(),
  /** The trip in one of `UNFINISHED_TRIP_STATES`. */
  trip: tripSchema.nullable(),
  unreadReplyCount: z.int(),
  serverTime: instantSchema,
});
export type Me = z.infer<typeof meSchema>;
