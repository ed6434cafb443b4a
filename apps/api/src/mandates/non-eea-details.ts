import { createTextSchema } from '@garbi/shared';
import { countrySpecs, isValidBIC } from 'ibantools';
import { z } from 'zod';

const EEA_COUNTRY_CODES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(' ');

/** Every ISO 3166 country, because an account holder can live outside SEPA. */
export const COUNTRY_CODES = Object.keys(countrySpecs);

/** The limits of pain.008. */
export const MAX_ADDRESS_LENGTHS = { street: 70, postCode: 16, town: 35 };

export function isOutsideEea(iban: string): boolean {
  return !EEA_COUNTRY_CODES.includes(iban.slice(0, 2));
}

function createAddressPartSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).regex(/[\p{L}\p{N}]/u);
}

/** What SEPA additionally requires to debit an account outside the EEA: the bank's BIC and the holder's address. */
export const nonEeaDetailsSchema = z.object({
  bic: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
    .refine(isValidBIC),
  street: createAddressPartSchema(MAX_ADDRESS_LENGTHS.street),
  postCode: createAddressPartSchema(MAX_ADDRESS_LENGTHS.postCode),
  town: createAddressPartSchema(MAX_ADDRESS_LENGTHS.town),
  countryCode: z.enum(COUNTRY_CODES),
});
export type NonEeaDetails = z.infer<typeof nonEeaDetailsSchema>;
