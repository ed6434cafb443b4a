const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;

export function getCompassPoint(bearingDegrees: number): (typeof COMPASS_POINTS)[number] {
  // A bearing just below 360° rounds past the last point.
  return COMPASS_POINTS[Math.round(bearingDegrees / DEGREES_PER_POINT)] ?? 'north';
}
