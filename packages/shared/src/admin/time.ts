import { z } from 'zod';
import { instantSchema } from '../contracts/fields';
import { formatDate } from '../formatting';
import { getServiceDate } from '../rules/service-time';

/** Barcelona's UTC offsets in summer and in winter. */
const UTC_OFFSETS = ['+02:00', '+01:00'];
const LOCAL_TIME_PATTERN = /^2\d{3}-\d\d-\d\dT\d\d:\d\d$/;

/** An instant in a request. ISO 8601 has a year 0, which PostgreSQL rejects. */
export const instantInputSchema = instantSchema.refine(
  (instant) => instant >= '2000',
  'Expected a year from 2000',
);

/** Returns the wall-clock time of `instant` in Barcelona, as `YYYY-MM-DDTHH:mm`. */
function toLocalTime(instant: Date): string {
  return `${getServiceDate(instant)}T${formatDate(instant, 'time', 'en')}`;
}

/**
 * Returns the instants at which Barcelona's clocks show `localTime`, earliest first: two in the hour that repeats in
 * October, and none in the hour that March skips.
 */
export function listInstantsAt(localTime: string): Date[] {
  return UTC_OFFSETS.map((offset) => new Date(`${localTime}${offset}`)).filter(
    (instant) => !Number.isNaN(instant.getTime()) && toLocalTime(instant) === localTime,
  );
}

/** A Barcelona wall-clock time, as `YYYY-MM-DDTHH:mm`. */
export const localTimeSchema = z
  .string()
  .regex(LOCAL_TIME_PATTERN, { error: 'Expected a complete date and time', abort: true })
  .refine((localTime) => listInstantsAt(localTime).length > 0, 'This time does not exist in Barcelona');
