import { expect, it } from 'vitest';
import { getServiceDate, getServiceMinuteOfDay, getServiceMonth } from './service-time';

it.each([
  { instant: '2027-01-07T22:59:59Z', expectedDate: '2027-01-07' },
  { instant: '2027-01-07T23:00:00Z', expectedDate: '2027-01-08' },
  { instant: '2027-07-07T22:00:00Z', expectedDate: '2027-07-08' },
])('dates $instant as $expectedDate', ({ instant, expectedDate }) => {
  expect(getServiceDate(new Date(instant))).toBe(expectedDate);
});

it('starts a month at midnight in Barcelona', () => {
  expect(getServiceMonth(new Date('2026-12-31T23:00:00Z'))).toBe('2027-01');
});

it('counts the minutes of a day from midnight in Barcelona', () => {
  expect(getServiceMinuteOfDay(new Date('2027-01-07T23:05:00Z'))).toBe(5);
});
