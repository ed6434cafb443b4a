import fc from 'fast-check';
import { TEST_SEED } from '../support/test-seed';

/** Characters that PostgreSQL cannot store, or that have a meaning in SQL, search patterns, URLs or headers. */
export const SPECIAL_TEXTS = ['\0', '\uD800', `'"\\%_:*&|!(<`, '\r\nX: 1', '\u202E🛵'];

const WRONG_TYPES = [undefined, null, -1, '', [], { toString: 1 }];
const EXTREME_NUMBERS = [0, 0.5, Number.MIN_VALUE, 2 ** 31, 2 ** 53, -Number.MAX_VALUE];
const EXTREME_YEARS = ['0000', '1900', '2199', '9999', '+275760'];

function listMalformedTexts(validText: string): unknown[] {
  return [
    ...SPECIAL_TEXTS.map((specialText) => validText.slice(0, 1) + specialText + validText.slice(1)),
    ...EXTREME_YEARS.map((year) => validText.replace(/^\d{4}(?=-\d\d-)/, year)),
    ...EXTREME_NUMBERS.map((number) => validText.replace(/^\d+$/, String(number))),
    validText.toUpperCase(),
    validText.replace(/\d/g, '0'),
    validText.replace(/\d+/, '9'.repeat(30)),
    validText.padEnd(5000, validText),
    'constructor',
    [validText, validText],
  ];
}

/** Returns values of the wrong type, and corruptions of `validValue` that a lenient schema would admit. */
export function listMalformedValues(validValue: unknown): unknown[] {
  const values: unknown[] = [...WRONG_TYPES];
  if (typeof validValue === 'string') values.push(...listMalformedTexts(validValue));
  if (typeof validValue === 'number') values.push(...EXTREME_NUMBERS);
  if (typeof validValue === 'object' && validValue !== null) {
    for (const [key, member] of Object.entries(validValue)) {
      values.push(
        ...listMalformedValues(member).map((value) =>
          Object.assign(structuredClone(validValue), { [key]: value }),
        ),
      );
    }
  }
  return values.filter((value) => value !== validValue);
}

export const randomValueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

export function sampleValues<T>(arbitrary: fc.Arbitrary<T>, count: number, seedOffset = 0) {
  return fc.sample(arbitrary, { seed: TEST_SEED + seedOffset, numRuns: count, unbiased: true });
}
