import { expect, it } from 'vitest';
import { parseBankAccount } from '../../src/mandates/bank-account';

const ACCOUNT = { accountHolder: 'Laia Serra', iban: 'ES9121000418450200051332' };

it.each([
  'es91 2100 0418 4502 0005 1332',
  'ES91-2100-0418-45-0200051332',
  ' IBAN: ES91 2100 0418 4502 0005 1332\n',
  '\u202AES91\u00A02100\u00A00418\u00A04502\u00A00005\u00A01332\u202C',
])('normalises the IBAN %j', (iban) => {
  expect(parseBankAccount({ ...ACCOUNT, iban })).toEqual({ isValid: true, account: ACCOUNT });
});

it.each(['IS140159260076545510730339', 'LI21088100002324013AA', 'NO9386011117947'])(
  'accepts the IBAN %s, from the EEA outside the EU',
  (iban) => {
    expect(parseBankAccount({ ...ACCOUNT, iban }).isValid).toBe(true);
  },
);

it.each([
  ['  ', 'ibanMissing'],
  ['ES9121000418450200051333', 'ibanInvalid'],
  ['21000418450200051332', 'ibanInvalid'],
  ['BR1800360305000010009795493C1', 'ibanOutsideEea'],
  ['GB29NWBK60161331926819', 'ibanOutsideEea'],
  ['CH9300762011623852957', 'ibanOutsideEea'],
  ['AD1200012030200359100100', 'ibanOutsideEea'],
])('refuses the IBAN %j with %s', (iban, expectedError) => {
  expect(parseBankAccount({ ...ACCOUNT, iban })).toEqual({ isValid: false, errors: { iban: expectedError } });
});

it('refuses an account holder without a letter', () => {
  expect(parseBankAccount({ ...ACCOUNT, accountHolder: ' - ' })).toEqual({
    isValid: false,
    errors: { accountHolder: 'nameInvalid' },
  });
});
