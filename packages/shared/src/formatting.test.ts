import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCents, formatDate, formatDistance, formatTimer } from './formatting';

describe('formatCents', () => {
  it.each([
    { language: 'en', expectedText: '€6.60' },
    { language: 'es', expectedText: '6,60\u00A0€' },
    { language: 'ca', expectedText: '6,60\u00A0€' },
  ] as const)('writes $expectedText in $language', ({ language, expectedText }) => {
    expect(formatCents(660, language)).toBe(expectedText);
  });
});

describe('formatDate', () => {
  it('writes an instant in Barcelona time', () => {
    expect(formatDate('2027-07-01T22:05:00Z', 'time', 'en')).toBe('00:05');
  });

  it('keeps the day of a calendar date', () => {
    expect(formatDate('2002-01-08', 'numeric', 'ca')).toBe('08/01/2002');
  });

  it("names the month in the rider's language", () => {
    expect(formatDate('2027-01-08', 'long', 'es')).toBe('8 de enero de 2027');
  });
});

describe('formatDistance', () => {
  it.each([
    { distanceMeters: 556, language: 'en', expectedText: '560\u00A0m' },
    { distanceMeters: 996, language: 'en', expectedText: '1\u00A0km' },
    { distanceMeters: 1140, language: 'en', expectedText: '1.1\u00A0km' },
    { distanceMeters: 1140, language: 'ca', expectedText: '1,1\u00A0km' },
  ] as const)(
    'writes $distanceMeters m as $expectedText in $language',
    ({ distanceMeters, language, expectedText }) => {
      expect(formatDistance(distanceMeters, language)).toBe(expectedText);
    },
  );
});

describe('formatTimer', () => {
  it.each([
    { totalSeconds: -5, expectedText: '00:00' },
    { totalSeconds: 59.9, expectedText: '00:59' },
    { totalSeconds: 900, expectedText: '15:00' },
    { totalSeconds: 3600, expectedText: '1:00:00' },
  ])('writes $totalSeconds s as $expectedText', ({ totalSeconds, expectedText }) => {
    expect(formatTimer(totalSeconds)).toBe(expectedText);
  });

  it('writes text that parses back to the same seconds', () => {
    fc.assert(
      fc.property(fc.nat(), (totalSeconds) => {
        const parts = formatTimer(totalSeconds).split(':').map(Number);

        expect(parts.reduce((seconds, part) => seconds * 60 + part)).toBe(totalSeconds);
      }),
      { seed: 1 },
    );
  });
});
