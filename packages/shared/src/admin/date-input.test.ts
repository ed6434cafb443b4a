import { describe, expect, it } from 'vitest';
import { dateInputSchema, dateTimeInputSchema } from './date-input';

describe('dateInputSchema', () => {
  it.each(['01/06/2015', '1/6/15', '01.06.15', ' 01-06-2015 ', '01 06 2015', '2015-06-01'])(
    'reads %j as 1 June 2015',
    (text) => {
      expect(dateInputSchema.parse(text)).toBe('2015-06-01');
    },
  );

  it('reads the year 74 as 1974', () => {
    expect(dateInputSchema.parse('23.04.74')).toBe('1974-04-23');
  });

  it.each(['', '04/23/2009', '31/02/2015', '1/6/201', '06/2015'])('names the format for %j', (text) => {
    expect(() => dateInputSchema.parse(text)).toThrow('Enter the day, month and year');
  });
});

describe('dateTimeInputSchema', () => {
  it.each([
    '08/01/2027 09:05',
    '08/01/2027\u00A009:05',
    '8-1-27, 9.05',
    '08.01.2027 09:05:59',
    '08/01/2027 9:05 h',
    '2027-01-08T09:05',
  ])('reads %j as 09:05 on 8 January 2027', (text) => {
    expect(dateTimeInputSchema.parse(text)).toBe('2027-01-08T09:05');
  });

  it.each(['', '08/01/2027', '09:05', '08/01/2027 9:05 pm', '08/01/2027 25:00', '30/02/2027 09:05'])(
    'names the format for %j',
    (text) => {
      expect(() => dateTimeInputSchema.parse(text)).toThrow('Enter a date and a 24-hour time');
    },
  );

  it('refuses the hour that March skips', () => {
    expect(() => dateTimeInputSchema.parse('28/03/2027 02:30')).toThrow('does not exist in Barcelona');
  });
});
