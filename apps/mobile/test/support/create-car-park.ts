import type { CarPark } from '@garbi/shared';

/** Returns an open car park with motorbikes and free chargers, for tests that need no server. */
export function createCarPark(name: string, overrides: Partial<CarPark> = {}): CarPark {
  return {
    id: name,
    name,
    address: 'Carrer d’Alí Bei, 54',
    lat: 41.394,
    lon: 2.18,
    openingHours: '24/7',
    accessNotes: '',
    chargerCount: 8,
    availableCount: 3,
    freeChargerCount: 4,
    ...overrides,
  };
}
