import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  calculateDistanceMeters,
  estimateWalkingMinutes,
  estimateWalkingSeconds,
  isWithinStartDistance,
  METERS_PER_LATITUDE_DEGREE,
  sortByDistance,
} from './distance';

const CAR_PARK = { lat: 41.394, lon: 2.1823 };

function offsetNorth(distanceMeters: number) {
  return { ...CAR_PARK, lat: CAR_PARK.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE };
}

it('measures 834 m for 0.01 degrees of longitude in Barcelona', () => {
  expect(calculateDistanceMeters(CAR_PARK, { ...CAR_PARK, lon: 2.1923 })).toBeCloseTo(834, 0);
});

it('measures the same distance in both directions', () => {
  const position = fc.record({
    lat: fc.double({ min: 40, max: 43, noNaN: true }),
    lon: fc.double({ min: 0, max: 4, noNaN: true }),
  });

  fc.assert(
    fc.property(position, position, (first, second) => {
      expect(calculateDistanceMeters(first, second)).toBeCloseTo(calculateDistanceMeters(second, first));
    }),
    { seed: 1 },
  );
});

it('allows a start 149.9 m from the car park', () => {
  expect(isWithinStartDistance(offsetNorth(149.9), CAR_PARK)).toBe(true);
});

it('refuses a start 150.1 m from the car park', () => {
  expect(isWithinStartDistance(offsetNorth(150.1), CAR_PARK)).toBe(false);
});

it('sorts positions nearest first', () => {
  const sortedPositions = sortByDistance([900, -100, 300].map(offsetNorth), CAR_PARK);

  expect(sortedPositions.map(({ distanceMeters }) => Math.round(distanceMeters))).toEqual([100, 300, 900]);
});

it('estimates 420 s to walk 560 m', () => {
  expect(estimateWalkingSeconds(560)).toBe(420);
});

it.each([
  { distanceMeters: 0, expectedMinutes: 1 },
  { distanceMeters: 560, expectedMinutes: 7 },
])('estimates $expectedMinutes minutes to walk $distanceMeters m', ({ distanceMeters, expectedMinutes }) => {
  expect(estimateWalkingMinutes(distanceMeters)).toBe(expectedMinutes);
});
