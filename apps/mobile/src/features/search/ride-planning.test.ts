import { createCarPark } from '../../../test/support/create-car-park';
import { findPickupCarPark } from '../car-park/find-pickup-car-park';
import { findReturnCarPark } from '../car-park/find-return-car-park';
import { estimateRideMinutes } from './estimate-ride-minutes';

const ORIGIN = { lat: 41.394, lon: 2.18 };
const NOON = new Date('2027-01-08T11:00:00Z');

const CAR_PARKS = [
  createCarPark('Farthest', { lon: 2.22 }),
  createCarPark('Closed', { lon: 2.18, openingHours: '18:00-23:00' }),
  createCarPark('Full of flat batteries', { lon: 2.19, availableCount: 0, freeChargerCount: 0 }),
  createCarPark('Usable', { lon: 2.2 }),
];

it('picks up at the nearest open car park that has a motorbike', () => {
  expect(findPickupCarPark(CAR_PARKS, ORIGIN, NOON)?.name).toBe('Usable');
});

it('returns at the nearest open car park that has a free charger', () => {
  expect(findReturnCarPark(CAR_PARKS, ORIGIN, NOON)?.name).toBe('Usable');
});

it.each([
  { name: 'Sagrada Família', position: { lat: 41.405, lon: 2.1712 }, expectedMinutes: 10 },
  { name: 'the airport', position: { lat: 41.2886, lon: 2.0727 }, expectedMinutes: 32 },
])('estimates $expectedMinutes minutes to $name', ({ position, expectedMinutes }) => {
  expect(estimateRideMinutes(ORIGIN, position)).toBe(expectedMinutes);
});
