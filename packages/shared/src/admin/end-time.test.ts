import { expect, it } from 'vitest';
import { findEndTime } from './end-time';

const RANGE = { startAt: new Date('2027-01-08T09:00:40Z'), latestEndAt: new Date('2027-01-08T09:30:10Z') };

it('reads the end time as Barcelona time', () => {
  expect(findEndTime('2027-01-08T10:12', RANGE)).toEqual(new Date('2027-01-08T09:12:00Z'));
});

it('ends the trip at its start for the minute in which it started', () => {
  expect(findEndTime('2027-01-08T10:00', RANGE)).toEqual(RANGE.startAt);
});

it.each(['2027-01-08T09:59', '2027-01-08T10:31', ''])('finds no end time for "%s"', (localTime) => {
  expect(findEndTime(localTime, RANGE)).toBeUndefined();
});

it.each([
  ['2027-10-31T02:55', '2027-10-31T02:55:00+02:00'],
  ['2027-10-31T02:10', '2027-10-31T02:10:00+01:00'],
])('takes the first %s after the start when the clocks go back', (localTime, expectedEndAt) => {
  const range = {
    startAt: new Date('2027-10-31T02:50:00+02:00'),
    latestEndAt: new Date('2027-10-31T04:00:00+01:00'),
  };

  expect(findEndTime(localTime, range)).toEqual(new Date(expectedEndAt));
});
