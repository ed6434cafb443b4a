import { personNameSchema } from '@garbi/shared';
import { isSEPACountry, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { isOutsideEea, nonEeaDetailsSchema, type NonEeaDetails } from './non-eea-details';

/** A missing field reads as empty, so that its error appears on the page. */
const formFieldSchema = z.string().default('').catch('');

/** The mandate form as typed. */
export const bankAccountFormSchema = z
  .object({
    accountHolder: formFieldSchema,
    iban: formFieldSchema,
    bic: formFieldSchema,
    street: formFieldSchema,
    postCode: formFieldSchema,
    town: formFieldSchema,
    countryCode: formFieldSchema,
  })
  .prefault({});
export type BankAccountForm = z.infer<typeof bankAccountFormSchema>;

export interface BankAccount {
  accountHolder: string;
  iban: string;
  nonEeaDetails?: NonEeaDetails;
}

type IbanError = 'ibanMissing' | 'ibanInvalid' | 'ibanOutsideSepa';

export interface BankAccountErrors {
  accountHolder?: 'nameInvalid';
  iban?: IbanError;
  /** The invalid fields. Defined, though possibly empty, whenever the IBAN needs `NonEeaDetails`. */
  nonEeaFields?: string[];
}

type BankAccountResult =
  { isValid: true; account: BankAccount } | { isValid: false; errors: BankAccountErrors };

/** Removes what banks print around an IBAN: separators, invisible characters and an "IBAN" label. */
export function normalizeIban(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^IBAN/, '');
}

function findIbanError(iban: string): IbanError | undefined {
  if (iban === '') return 'ibanMissing';
  if (!isValidIBAN(iban)) return 'ibanInvalid';
  if (!isSEPACountry(iban.slice(0, 2))) return 'ibanOutsideSepa';
  return undefined;
}

function listInvalidFields(error: z.ZodError | undefined): string[] {
  return error ? Object.keys(z.flattenError(error).fieldErrors) : [];
}

export function parseBankAccount(form: BankAccountForm): BankAccountResult {
  const name = personNameSchema.safeParse(form.accountHolder);
  const iban = normalizeIban(form.iban);
  const ibanError = findIbanError(iban);
  const details = !ibanError && isOutsideEea(iban) ? nonEeaDetailsSchema.safeParse(form) : undefined;

  if (name.success && !ibanError && !details?.error) {
    return { isValid: true, account: { accountHolder: name.data, iban, nonEeaDetails: details?.data } };
  }
  return {
    isValid: false,
    errors: {
      accountHolder: name.success ? undefined : 'nameInvalid',
      iban: ibanError,
      nonEeaFields: details && listInvalidFields(details.error),
    },
  };
}
