import { personNameSchema } from '@garbi/shared';
import { isValidIBAN } from 'ibantools';
import { z } from 'zod';

/** In the other SEPA countries a debit needs the account holder's postal address, which the form does not take. */
const EEA_COUNTRY_CODES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(' ');

/** The mandate form as typed. A missing field reads as empty, so that its error appears on the page. */
export const bankAccountFormSchema = z
  .object({ accountHolder: z.string().catch(''), iban: z.string().catch('') })
  .prefault({ accountHolder: '', iban: '' });
export type BankAccount = z.infer<typeof bankAccountFormSchema>;

type BankAccountError = 'nameInvalid' | 'ibanMissing' | 'ibanInvalid' | 'ibanOutsideEea';
export type BankAccountErrors = Partial<Record<keyof BankAccount, BankAccountError>>;

type BankAccountResult =
  { isValid: true; account: BankAccount } | { isValid: false; errors: BankAccountErrors };

/** Removes what banks print around an IBAN: separators, invisible characters and an "IBAN" label. */
function normalizeIban(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^IBAN/, '');
}

function findIbanError(iban: string): BankAccountError | undefined {
  if (iban === '') return 'ibanMissing';
  if (!isValidIBAN(iban)) return 'ibanInvalid';
  if (!EEA_COUNTRY_CODES.includes(iban.slice(0, 2))) return 'ibanOutsideEea';
  return undefined;
}

export function parseBankAccount(form: BankAccount): BankAccountResult {
  const name = personNameSchema.safeParse(form.accountHolder);
  const iban = normalizeIban(form.iban);
  const ibanError = findIbanError(iban);

  if (name.success && !ibanError) return { isValid: true, account: { accountHolder: name.data, iban } };
  return {
    isValid: false,
    errors: { accountHolder: name.success ? undefined : 'nameInvalid', iban: ibanError },
  };
}
