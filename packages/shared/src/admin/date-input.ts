import { z } from 'zod';
import { calendarDateSchema } from '../contracts/fields';
import { localTimeSchema } from './time';

const DATE_PATTERN = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+(\d{2}|\d{4})$/;
const DATE_TIME_PATTERN = /^(.+?)[\s,T]+(\d{1,2})[:.](\d\d)(?::\d\d)?\s*h?$/i;
/** A two-digit year from this one belongs to the 1900s. */
const CENTURY_PIVOT_YEAR = 50;

function expandYear(year: string): string {
  return year.padStart(4, Number(year) < CENTURY_PIVOT_YEAR ? '20' : '19');
}

/** Returns a day-first date as `YYYY-MM-DD`, and other text unchanged. */
function normalizeDate(text: string): string {
  const [, day, month, year] = DATE_PATTERN.exec(text) ?? [];
  if (!day || !month || !year) return text;
  return `${expandYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Returns a date with a 24-hour time as `YYYY-MM-DDTHH:mm`, and other text unchanged. */
function normalizeDateTime(text: string): string {
  const [, date, hours, minutes] = DATE_TIME_PATTERN.exec(text) ?? [];
  if (!date || !hours || !minutes) return text;
  return `${normalizeDate(date)}T${hours.padStart(2, '0')}:${minutes}`;
}

/**
 * A date as a licence prints it, day first. Forms use a text field, because a native date field takes the order of day
 * and month from the browser's language, and would read 01/06/2015 as 6 January in US English.
 */
export const dateInputSchema = z
  .string()
  .trim()
  .overwrite(normalizeDate)
  .refine(
    (date) => calendarDateSchema.safeParse(date).success,
    'Enter the day, month and year, such as 31/01/2015',
  );

/** Like `dateInputSchema`, with a Barcelona time. Seconds are dropped. */
export const dateTimeInputSchema = z
  .string()
  .trim()
  .overwrite(normalizeDateTime)
  .pipe(z.iso.datetime({ local: true, error: 'Enter a date and a 24-hour time, such as 31/01/2027 16:45' }))
  .pipe(localTimeSchema);
