import type { Cipher } from '@garbi/api/crypto/cipher';
import type { MandateRow } from '@garbi/api/database/schema/index';
import { encryptMandateDetails } from '@garbi/api/mandates/mandate-details';
import { randomBytes } from 'node:crypto';
import { SAMPLE_CREDITOR } from '../dev-config';

export const SAMPLE_REFERENCE_PREFIX = 'GARBI-DEV-';

interface SampleMandateOptions extends Pick<MandateRow, 'userId' | 'state' | 'signedAt'> {
  accountHolder: string;
}

/** Returns a `mandates` row that nobody signed. The fake bank never activates it, so a `pending` one stays so. */
export function buildSampleMandate(
  cipher: Cipher,
  { accountHolder, ...columns }: SampleMandateOptions,
): Omit<MandateRow, 'id'> {
  return {
    ...columns,
    reference: SAMPLE_REFERENCE_PREFIX + randomBytes(6).toString('hex').toUpperCase(),
    ...encryptMandateDetails(cipher, {
      accountHolder,
      iban: 'ES9121000418450200051332',
      consent: {
        text: 'Sample mandate',
        language: 'en',
        creditorIdentifier: SAMPLE_CREDITOR.identifier,
        ipAddress: '127.0.0.1',
        userAgent: 'Sample data',
      },
    }),
  };
}
