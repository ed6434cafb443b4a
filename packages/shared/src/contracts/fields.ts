import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

/** Outputs lower case, as PostgreSQL does, so that identifiers can be compared as strings. */
export const idSchema = z.uuid().toLowerCase();

export const instantSchema = z.iso.datetime();

export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01' && date <= '2199-12-31', 'Expected a year from 1900 to 2199');

export const centsSchema = z.int().nonnegative();

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** Trimmed text that PostgreSQL can store: its text and jsonb types reject NUL and unpaired surrogates. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text),
      'Expected text without NUL characters or unpaired surrogates',
    );
}

/** The zero-width space and the direction marks, which text copied from a contact or a web page often contains. */
const INVISIBLE_MARK_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARK_PATTERN, '');
}

export const emailSchema = z
  .string()
  .overwrite(removeInvisibleMarks)
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

export const personNameSchema = createTextSchema(120)
  .overwrite(removeInvisibleMarks)
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .trim()
  .normalize('NFC')
  .refine((name) => /\p{L}/u.test(name), 'Expected a name with at least one letter')
  .refine((name) => !/\p{Cc}/u.test(name), 'Expected a name without control characters');

/** Accepts separators and a `+` or `00` prefix, reads a number without a prefix as Spanish, and outputs E.164. */
export const phoneSchema = z
  .string()
  .overwrite(removeInvisibleMarks)
  .trim()
  .max(32)
  .transform((text, context): string => {
    const phoneNumber = parsePhoneNumberFromString(text, 'ES');
    if (phoneNumber?.isValid()) return phoneNumber.number;
    context.addIssue({ code: 'custom', message: 'Expected a phone number such as +34 612 34 56 78' });
    return z.NEVER;
  });
