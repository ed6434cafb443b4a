import { expect, it } from 'vitest';
import { isInsideRidingZone } from '../../src/riding-zone/riding-zone';

it.each([
  { name: 'Plaça de Catalunya', lat: 41.387, lon: 2.17 },
  { name: 'the Barceloneta beach', lat: 41.3784, lon: 2.1925 },
  { name: 'Sabadell', lat: 41.5463, lon: 2.1086 },
  { name: 'Sant Cugat', lat: 41.4722, lon: 2.0864 },
  { name: 'airport terminal 1', lat: 41.2886, lon: 2.0727 },
  { name: 'airport terminal 2', lat: 41.3035, lon: 2.0764 },
  { name: 'the Gran Via in L’Hospitalet', lat: 41.3565, lon: 2.1245 },
  { name: 'the C-58 in Ripollet', lat: 41.495, lon: 2.15 },
])('includes $name', (position) => {
  expect(isInsideRidingZone(position)).toBe(true);
});

it.each([
  { name: 'Terrassa', lat: 41.5632, lon: 2.0089 },
  { name: 'Mataró', lat: 41.5381, lon: 2.4445 },
  { name: 'Sitges', lat: 41.2372, lon: 1.8059 },
])('excludes $name', (position) => {
  expect(isInsideRidingZone(position)).toBe(false);
});
