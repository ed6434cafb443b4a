import { expect, it } from 'vitest';
import { listInstantsAt, localTimeSchema } from './time';

it.each([
  ['winter', '2027-01-08T10:00', ['2027-01-08T09:00:00Z']],
  ['summer', '2027-07-08T10:00', ['2027-07-08T08:00:00Z']],
  ['the repeated hour', '2027-10-31T02:30', ['2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z']],
  ['the skipped hour', '2027-03-28T02:30', []],
])('lists the instants of a time in %s', (_period, localTime, expectedInstants) => {
  expect(listInstantsAt(localTime)).toEqual(expectedInstants.map((instant) => new Date(instant)));
});

it.each(['', '2027-01-08', '2027-02-30T10:00', '2027-13-01T10:00', '2027-03-28T02:30', '0027-01-08T10:00'])(
  'refuses the local time "%s"',
  (localTime) => {
    expect(localTimeSchema.safeParse(localTime).success).toBe(false);
  },
);
