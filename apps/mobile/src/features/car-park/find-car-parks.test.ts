import { createCarPark } from '../../../test/support/create-car-park';
import { findPickupCarPark } from './find-pickup-car-park';
import { findReturnCarPark } from './find-return-car-park';

const ORIGIN = { lat: 41.394, lon: 2.18 };
const NOON = new Date('2027-01-08T11:00:00Z');

const CAR_PARKS = [
  createCarPark('Farthest', { lon: 2.22 }),
  createCarPark('Closed', { lon: 2.18, openingHours: '18:00-23:00' }),
  createCarPark('Unusable', { lon: 2.19, availableCount: 0, freeChargerCount: 0 }),
  createCarPark('Usable', { lon: 2.2 }),
];

it('picks up at the nearest open car park that has a motorbike', () => {
  expect(findPickupCarPark(CAR_PARKS, ORIGIN, NOON)?.name).toBe('Usable');
});

it('returns at the nearest open car park that has a free charger', () => {
  expect(findReturnCarPark(CAR_PARKS, ORIGIN, NOON)?.name).toBe('Usable');
});

it('falls back to a full car park when no charger is free anywhere', () => {
  const carParks = [createCarPark('Full', { freeChargerCount: 0 })];

  expect(findReturnCarPark(carParks, ORIGIN, NOON)?.name).toBe('Full');
});

it('finds nothing when every car park is closed', () => {
  const carParks = [createCarPark('Closed', { openingHours: '18:00-23:00' })];

  expect(findReturnCarPark(carParks, ORIGIN, NOON)).toBeUndefined();
});
