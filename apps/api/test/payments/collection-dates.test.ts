import { describe, expect, it } from 'vitest';
import { calculateAnnouncedDate, calculateCollectionDate } from '../../src/payments/collection-dates';

describe('calculateAnnouncedDate', () => {
  it.each([
    ['is two days ahead', '2027-01-11T09:00:00Z', '2027-01-13'],
    ['counts from the date in Barcelona', '2027-01-11T23:30:00Z', '2027-01-14'],
    ['skips a weekend', '2027-01-07T09:00:00Z', '2027-01-11'],
    ['skips Good Friday and Easter Monday', '2027-03-24T09:00:00Z', '2027-03-30'],
    ['skips 1 May', '2028-04-29T09:00:00Z', '2028-05-02'],
    ['skips 25 and 26 December', '2028-12-23T09:00:00Z', '2028-12-27'],
    ['skips 1 January', '2028-12-30T09:00:00Z', '2029-01-02'],
  ])('%s', (_title, now, expectedDate) => {
    expect(calculateAnnouncedDate(new Date(now))).toBe(expectedDate);
  });
});

describe('calculateCollectionDate', () => {
  it('is not before the latest announced date', () => {
    const announcedDates = ['2027-01-12', '2027-01-13', '2027-01-11'];

    expect(calculateCollectionDate(new Date('2027-01-11T09:00:00Z'), announcedDates)).toBe('2027-01-13');
  });

  it.each([
    ['Friday', '2027-01-15T09:00:00Z', '2027-01-18'],
    ['Saturday', '2027-01-16T09:00:00Z', '2027-01-19'],
  ])('leaves the bank one TARGET day for a batch of a %s', (_weekday, now, expectedDate) => {
    expect(calculateCollectionDate(new Date(now), ['2027-01-11'])).toBe(expectedDate);
  });
});
