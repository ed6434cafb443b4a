import { personNameSchema } from '@garbi/shared';
import { isSEPACountry, isValidIBAN } from 'ibantools';
import { z } from 'zod';

/** The mandate form as typed. A missing field reads as empty, so that its error appears on the page. */
export const bankAccountFormSchema = z
  .object({ accountHolder: z.string().catch(''), iban: z.string().catch('') })
  .prefault({ accountHolder: '', iban: '' });
export type BankAccount = z.infer<typeof bankAccountFormSchema>;

type BankAccountError = 'nameInvalid' | 'ibanMissing' | 'ibanInvalid' | 'ibanOutsideSepa';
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
  if (!isSEPACountry(iban.slice(0, 2))) return 'ibanOutsideSepa';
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
