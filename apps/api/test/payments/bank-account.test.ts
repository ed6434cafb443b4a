import { expect, it } from 'vitest';
import { bankAccountFormSchema, parseBankAccount } from '../../src/mandates/bank-account';
import { BRITISH_ACCOUNT } from '../support/payments';

const ACCOUNT = { accountHolder: 'Laia Serra', iban: 'ES9121000418450200051332' };

function parseForm(overrides: object) {
  return parseBankAccount(bankAccountFormSchema.parse({ ...ACCOUNT, ...overrides }));
}

it.each([
  'es91 2100 0418 4502 0005 1332',
  'ES91-2100-0418-45-0200051332',
  ' IBAN: ES91 2100 0418 4502 0005 1332\n',
  '\u202AES91\u00A02100\u00A00418\u00A04502\u00A00005\u00A01332\u202C',
])('normalises the IBAN %j', (iban) => {
  expect(parseForm({ iban })).toEqual({ isValid: true, account: ACCOUNT });
});

it.each(['IS140159260076545510730339', 'LI21088100002324013AA', 'NO9386011117947'])(
  'needs no address for the IBAN %s, from the EEA outside the EU',
  (iban) => {
    expect(parseForm({ iban }).isValid).toBe(true);
  },
);

it.each(['GB29NWBK60161331926819', 'CH9300762011623852957', 'AD1200012030200359100100'])(
  'needs a BIC and an address for the IBAN %s, from outside the EEA',
  (iban) => {
    expect(parseForm({ iban })).toEqual({
      isValid: false,
      errors: { nonEeaFields: ['bic', 'street', 'postCode', 'town', 'countryCode'] },
    });
  },
);

it('normalises a BIC', () => {
  expect(parseForm({ ...BRITISH_ACCOUNT, bic: ' nwbk gb 2l ' })).toMatchObject({
    account: { nonEeaDetails: { bic: 'NWBKGB2L' } },
  });
});

it.each([
  ['  ', 'ibanMissing'],
  ['ES9121000418450200051333', 'ibanInvalid'],
  ['21000418450200051332', 'ibanInvalid'],
  ['BR1800360305000010009795493C1', 'ibanOutsideSepa'],
])('refuses the IBAN %j with %s', (iban, expectedError) => {
  expect(parseForm({ iban })).toEqual({ isValid: false, errors: { iban: expectedError } });
});

it('refuses an account holder without a letter', () => {
  expect(parseForm({ accountHolder: ' - ' })).toEqual({
    isValid: false,
    errors: { accountHolder: 'nameInvalid' },
  });
});
