import { phoneSchema } from '@garbi/shared';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { getDateMask, parseMaskedDate } from './date-mask';
import { getPhoneMask } from './phone-mask';

function pasteText(text: string, mask: Mask) {
  return formatWithMask({ text, mask }).masked;
}

function typeText(text: string, mask: Mask) {
  return Array.from(text).reduce((value, character) => pasteText(value + character, mask), '');
}

describe.each([
  ['pasted', pasteText],
  ['typed', typeText],
])('%s input', (_inputMethod, enterText) => {
  it.each(['01021990', '01/02/1990', '1/2/1990', '1-2-1990', '1.02.1990', '01 2 1990', ' 1/2/1990 '])(
    'reads the date "%s" as 1 February 1990',
    (text) => {
      expect(parseMaskedDate(enterText(text, getDateMask))).toBe('1990-02-01');
    },
  );

  it.each(['', '01/02', '1/2/90', '121990', '30/02/1990', '29/02/1991', '12/31/1990', '01/02/0990'])(
    'finds no date in "%s"',
    (text) => {
      expect(parseMaskedDate(enterText(text, getDateMask))).toBeNull();
    },
  );

  it.each([
    ['612345678', '+34612345678'],
    ['612-34-56-78', '+34612345678'],
    ['00 34 612 345 678', '+34612345678'],
    ['(+34) 612 34 56 78', '+34612345678'],
    ['34612345678', '+34612345678'],
    ['+44 7400 123456', '+447400123456'],
    ['+44 (0)7400 123456', '+447400123456'],
    ['0033 6 12 34 56 78', '+33612345678'],
    ['+1 (213) 373-4253', '+12133734253'],
    ['+54 9 11 2345-6789', '+5491123456789'],
  ])('reads the phone number "%s" as %s', (text, expectedNumber) => {
    expect(phoneSchema.parse(enterText(text, getPhoneMask))).toBe(expectedNumber);
  });
});

it('reads a pasted ISO date', () => {
  expect(parseMaskedDate(pasteText('1990-02-01', getDateMask))).toBe('1990-02-01');
});

it.each(['2/04/1991', '/04/1991', '23/0/1991', '23//1991'])(
  'keeps the other parts of "%s" in position during an edit',
  (text) => {
    expect(pasteText(text, getDateMask)).toBe(text);
  },
);

it('groups the digits of a Spanish phone number', () => {
  expect(typeText('+34612345678', getPhoneMask)).toBe('+34 612 34 56 78');
});
