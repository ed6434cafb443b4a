import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toSepaText } from '../../src/collections/iso20022/sepa-formats';

describe('toSepaText', () => {
  it.each([
    ['Marcel·lí Puigdomènech', 'Marcel.li Puigdomenech'],
    ['Seán O’Brien', "Sean O'Brien"],
    ['Олена Шевченко', 'Olena Shevchenko'],
    ['王芳', 'WangFang'],
  ])('transliterates %s', (name, expectedText) => {
    expect(toSepaText(name, 70)).toBe(expectedText);
  });

  it('keeps any text within the character set and the length', () => {
    const property = fc.property(fc.string({ unit: 'grapheme', size: 'medium' }), (text) => {
      expect(toSepaText(text, 70)).toMatch(/^[A-Za-z0-9/\-?:().,'+ ]{0,70}$/);
    });

    fc.assert(property, { seed: 1 });
  });
});
