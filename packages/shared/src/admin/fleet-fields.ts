import { z } from 'zod';
import { createTextSchema } from '../contracts/fields';
import { DEFAULT_GEOFENCE_RADIUS_METERS } from '../rules/limits';
import { ALWAYS_OPEN } from '../rules/opening-hours';

/** Spanish plates have no vowels, Ñ or Q. */
const PLATE_PATTERN = /^\d{4} [BCDFGHJKLMNPRSTVWXYZ]{3}$/;

const ALWAYS_OPEN_PATTERN = /^24\s*(\/\s*7|h\.?|hours|horas|hores)$/i;
const TIME_RANGE_SEPARATOR = /\s*\p{Dash}\s*|\s+(?:a|to)\s+/iu;
const TIME_PATTERN = /^(?<hours>\d{1,2})(?:[:.h](?<minutes>[0-5]\d))?\s*h?$/i;

/** Text on one line, with single spaces. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength)
    .normalize('NFC')
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .refine(
      (text) => !/\p{Control}/u.test(text),
      'Remove the invisible control characters, or type the text again',
    );
}

function createIntegerSchema(minimum: number, maximum: number): z.ZodInt {
  return z.int(`Enter a whole number from ${minimum} to ${maximum}`).min(minimum).max(maximum);
}

/** Returns `text` as `HH:mm`, with midnight as `00:00`. */
function parseTime(text: string): string | undefined {
  const { hours, minutes = '00' } = text.match(TIME_PATTERN)?.groups ?? {};
  if (!hours) return undefined;
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  if (time === '24:00') return '00:00';
  return time < '24:00' ? time : undefined;
}

function parseOpeningHours(text: string): string | undefined {
  if (ALWAYS_OPEN_PATTERN.test(text)) return ALWAYS_OPEN;

  const times = text.replace(/^(de|from)\s+/i, '').split(TIME_RANGE_SEPARATOR);
  const [openingTime, closingTime] = times.map(parseTime);
  if (times.length !== 2 || !openingTime || !closingTime) return undefined;
  return openingTime === closingTime ? ALWAYS_OPEN : `${openingTime}-${closingTime}`;
}

/** Accepts any case, spaces and dashes, and outputs `4821 MKL`. */
export const plateSchema = z
  .string()
  .toUpperCase()
  .overwrite((text) => text.replace(/[\s\p{Dash}]/gu, '').replace(/^\d{4}/, '$& '))
  .regex(PLATE_PATTERN, 'Enter four digits and three consonants, such as 4821 MKL');

/** Accepts forms such as `24h`, `6:00 – 1:00` and `de 7 a 22 h`, and outputs `24/7` or `06:00-01:00`. */
export const openingHoursSchema = createLineSchema(100).transform((text, context): string => {
  const openingHours = parseOpeningHours(text);
  if (openingHours) return openingHours;
  context.addIssue({ code: 'custom', message: 'Enter 24h or one daily range, such as 06:00-01:00' });
  return z.NEVER;
});

export const carParkInputSchema = z.object({
  name: createLineSchema(80).min(1, 'Enter a name'),
  address: createLineSchema(200).min(1, 'Enter an address'),
  lat: z.number('Enter a latitude in degrees, such as 41.3874').min(-90).max(90),
  lon: z.number('Enter a longitude in degrees, such as 2.1686').min(-180).max(180),
  openingHours: openingHoursSchema,
  chargerCount: createIntegerSchema(1, 500),
  accessNotes: createTextSchema(500).default(''),
  geofenceRadiusMeters: createIntegerSchema(20, 1000).default(DEFAULT_GEOFENCE_RADIUS_METERS),
});
export type CarParkInput = z.infer<typeof carParkInputSchema>;
