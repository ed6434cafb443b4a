import { languageSchema } from '@garbi/shared';
import { z } from 'zod';
import type { Cipher } from '../crypto/cipher';
import type { MandateRow } from '../database/schema';

const mandateDetailsSchema = z.object({
  accountHolder: z.string(),
  iban: z.string(),
  /** Not `nonEeaDetailsSchema`, so that a stored mandate still opens when the form's rules change. */
  nonEeaDetails: z
    .object({
      bic: z.string(),
      street: z.string(),
      postCode: z.string(),
      town: z.string(),
      countryCode: z.string(),
    })
    .optional(),
  /** The evidence that a bank asks for when an account holder claims that a debit was unauthorised. */
  consent: z.object({
    text: z.string(),
    language: languageSchema,
    creditorIdentifier: z.string(),
    ipAddress: z.string(),
    userAgent: z.string(),
  }),
});
export type MandateDetails = z.infer<typeof mandateDetailsSchema>;

export function encryptMandateDetails(
  cipher: Cipher,
  details: MandateDetails,
): Pick<MandateRow, 'maskedIban' | 'encryptedDetails'> {
  return {
    maskedIban: `${details.iban.slice(0, 2)}•• •••• ${details.iban.slice(-4)}`,
    encryptedDetails: cipher.encryptJson(details),
  };
}

export function decryptMandateDetails(cipher: Cipher, encryptedDetails: Buffer): MandateDetails {
  return mandateDetailsSchema.parse(cipher.decryptJson(encryptedDetails));
}
