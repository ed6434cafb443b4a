import { describe, expect, it } from 'vitest';
import { createLineSchema, openingHoursSchema, plateSchema } from './fleet-fields';

describe('createLineSchema', () => {
  it('joins lines with single spaces', () => {
    expect(createLineSchema(80).parse(' Plaça \n de\tTetuan ')).toBe('Plaça de Tetuan');
  });

  it('rejects control characters', () => {
    expect(createLineSchema(80).safeParse('\u001B[32mTetuan').success).toBe(false);
  });
});

describe('plateSchema', () => {
  it.each(['4821 MKL', '4821mkl', ' 4821-MKL ', '4821\u00A0Mkl'])('normalises %j', (text) => {
    expect(plateSchema.parse(text)).toBe('4821 MKL');
  });

  it.each(['', '482 MKL', '48211 MKL', '4821 MAL', '4821 MQL', 'MKL 4821'])('rejects %j', (text) => {
    expect(plateSchema.safeParse(text).success).toBe(false);
  });
});

describe('openingHoursSchema', () => {
  it.each([
    ['24/7', '24/7'],
    ['24 H', '24/7'],
    ['24 horas', '24/7'],
    ['00:00-24:00', '24/7'],
    ['6:00 – 1:00', '06:00-01:00'],
    ['6.30-24.00', '06:30-00:00'],
    ['de 7 a 22 h', '07:00-22:00'],
    ['7h30-22h', '07:30-22:00'],
  ])('normalises %j to %j', (text, expectedHours) => {
    expect(openingHoursSchema.parse(text)).toBe(expectedHours);
  });

  it.each(['', '06:00', '06:00-24:30', '06:60-22:00', '24-jul', '8-14, 16-20', 'L-V 8-20'])(
    'rejects %j',
    (text) => {
      expect(openingHoursSchema.safeParse(text).success).toBe(false);
    },
  );
});
