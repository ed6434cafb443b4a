import { getCompassPoint } from './get-compass-point';

it.each([
  [0, 'north'],
  [22, 'north'],
  [23, 'northEast'],
  [180, 'south'],
  [337, 'northWest'],
  [359, 'north'],
])('names a bearing of %d° "%s"', (bearingDegrees, expectedPoint) => {
  expect(getCompassPoint(bearingDegrees)).toBe(expectedPoint);
});
