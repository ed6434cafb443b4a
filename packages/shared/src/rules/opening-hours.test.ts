import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getOpeningStatus, isCarParkOpen } from './opening-hours';

it('reports 24/7 as always open', () => {
  expect(getOpeningStatus('24/7', new Date('2027-01-08T03:00:00+01:00'))).toEqual({ state: 'always_open' });
});

it.each([
  { time: '05:59', expectedStatus: { state: 'closed', openingTime: '06:00' } },
  { time: '06:00', expectedStatus: { state: 'open', closingTime: '01:00' } },
  { time: '00:14', expectedStatus: { state: 'open', closingTime: '01:00' } },
  { time: '00:15', expectedStatus: { state: 'closing_soon', closingTime: '01:00' } },
  { time: '01:00', expectedStatus: { state: 'closed', openingTime: '06:00' } },
])('reports 06:00-01:00 as $expectedStatus.state at $time', ({ time, expectedStatus }) => {
  expect(getOpeningStatus('06:00-01:00', new Date(`2027-01-08T${time}:00+01:00`))).toEqual(expectedStatus);
});

it('follows summer time in Barcelona', () => {
  expect(isCarParkOpen({ openingHours: '06:00-22:00' }, new Date('2027-07-01T04:00:00Z'))).toBe(true);
});

it('opens exactly one of a range and its reverse at any instant', () => {
  const instants = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
  const times = instants.map((instant) => instant.toISOString().slice(11, 16));

  fc.assert(
    fc.property(times, times, instants, (firstTime, secondTime, now) => {
      fc.pre(firstTime !== secondTime);

      const isRangeOpen = isCarParkOpen({ openingHours: `${firstTime}-${secondTime}` }, now);
      const isReverseOpen = isCarParkOpen({ openingHours: `${secondTime}-${firstTime}` }, now);

      expect(isRangeOpen).not.toBe(isReverseOpen);
    }),
    { seed: 1 },
  );
});
