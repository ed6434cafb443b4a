import { describe, expect, it } from 'vitest';
import { calendarDateSchema, createTextSchema, emailSchema, personNameSchema, phoneSchema } from './fields';

describe('personNameSchema', () => {
  it.each([
    'Marcel·lí Güell i Peña',
    "Siobhán O’Brien-D'Arcy",
    'Nguyễn Thị Minh',
    'Олена Коваленко',
    '李明',
    '𠮷田 太郎',
    'محمد بن راشد',
    'علی\u200Cرضا',
    'प्रिया शर्मा',
    'Sukarno',
  ])('keeps %s unchanged', (name) => {
    expect(personNameSchema.parse(name)).toBe(name);
  });

  it.each([
    ['repeated and surrounding whitespace', '  Núria \t\u00A0Serra\n'],
    ['a decomposed accent', 'Nu\u0301ria Serra'],
    ['the direction marks of a pasted contact', '\u200E \u202ANúria Serra\u202C'],
  ])('normalises %s', (_description, name) => {
    expect(personNameSchema.parse(name)).toBe('Núria Serra');
  });

  it.each([
    ['only whitespace', '   '],
    ['no letter', '12345'],
    ['a control character', 'Laia\u0007'],
    ['121 characters', 'a'.repeat(121)],
  ])('refuses a name with %s', (_description, name) => {
    expect(personNameSchema.safeParse(name).success).toBe(false);
  });
});

describe('phoneSchema', () => {
  it.each([
    '612345678',
    '612 34 56 78',
    '612-345-678',
    '612.34.56.78',
    '+34 612 345 678',
    '(+34) 612 34 56 78',
    '0034 612345678',
    '34612345678',
    '６１２３４５６７８',
    '\u202A+34\u00A0612\u201134\u201156\u201178\u202C',
    '+34\u200E 612 34 56 78',
  ])('reads %j as a Spanish mobile number', (phone) => {
    expect(phoneSchema.parse(phone)).toBe('+34612345678');
  });

  it.each([
    ['+44 (0)7400 123456', '+447400123456'],
    ['0033 6 12 34 56 78', '+33612345678'],
    ['+1 (202) 555-0143', '+12025550143'],
    ['93 412 34 56', '+34934123456'],
  ])('converts %s to %s', (phone, expected) => {
    expect(phoneSchema.parse(phone)).toBe(expected);
  });

  it.each(['', '61234567', '6123456789', '+999 612345678', 'none'])('refuses %j', (phone) => {
    expect(phoneSchema.safeParse(phone).success).toBe(false);
  });
});

describe('emailSchema', () => {
  it.each([' Laia+Moto@Example.COM ', '\u200Blaia+moto@example.com\u202C'])('normalises %j', (email) => {
    expect(emailSchema.parse(email)).toBe('laia+moto@example.com');
  });

  it.each(['laia', 'laia@example', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses %j',
    (email) => {
      expect(emailSchema.safeParse(email).success).toBe(false);
    },
  );
});

describe('calendarDateSchema', () => {
  it('accepts 29 February of a leap year', () => {
    expect(calendarDateSchema.parse('2004-02-29')).toBe('2004-02-29');
  });

  it.each(['2003-02-29', '1991-04-31', '23/04/1991', '0091-04-23', '1991-04-23T00:00:00Z'])(
    'refuses %s',
    (date) => {
      expect(calendarDateSchema.safeParse(date).success).toBe(false);
    },
  );
});

describe('createTextSchema', () => {
  it('keeps emoji and line breaks', () => {
    expect(createTextSchema(20).parse('Hola 🛵\nAdéu')).toBe('Hola 🛵\nAdéu');
  });

  it.each([
    ['a NUL character', 'a\0b'],
    ['an unpaired surrogate', 'a\uD83D'],
  ])('refuses %s, which PostgreSQL cannot store', (_description, text) => {
    expect(createTextSchema(20).safeParse(text).success).toBe(false);
  });
});
