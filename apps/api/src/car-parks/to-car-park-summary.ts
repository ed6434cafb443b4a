import type { CarParkSummary } from '@garbi/shared';
import type { CarParkRow } from '../database/schema';

export function toCarParkSummary(carPark: CarParkRow): CarParkSummary {
  const { id, name, address, lat, lon, openingHours, accessNotes, chargerCount } = carPark;
  return { id, name, address, lat, lon, openingHours, accessNotes, chargerCount };
}
