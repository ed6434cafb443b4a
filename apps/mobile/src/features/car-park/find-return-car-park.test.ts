import { createCarPark } from '../../../test/support/create-car-park';
import { findReturnCarPark } from './find-return-car-park';

const DESTINATION = { lat: 41.394, lon: 2.18 };
const NOON = new Date('2027-01-08T11:00:00Z');

it('falls back to a full car park when no charger is free anywhere', () => {
  const carParks = [createCarPark('Full', { freeChargerCount: 0 })];

  expect(findReturnCarPark(carParks, DESTINATION, NOON)?.name).toBe('Full');
});

it('finds nothing when every car park is closed', () => {
  const carParks = [createCarPark('Closed', { openingHours: '18:00-23:00' })];

  expect(findReturnCarPark(carParks, DESTINATION, NOON)).toBeUndefined();
});
