import type { QueryExecutor } from '../database/database';
import { carParks, type CarParkRow } from '../database/schema';
import { getNameKey } from './import-plan';

export type CarParkFinder = (name: string) => CarParkRow | undefined;

/** Returns a lookup of the stored car parks by name, in any case and with or without accents. */
export async function loadCarParkFinder(executor: QueryExecutor): Promise<CarParkFinder> {
  const storedCarParks = await executor.select().from(carParks);
  const carParksByName = new Map(storedCarParks.map((carPark) => [carPark.name, carPark]));
  const carParksByKey = new Map(storedCarParks.map((carPark) => [getNameKey(carPark.name), carPark]));
  return (name) => carParksByName.get(name) ?? carParksByKey.get(getNameKey(name));
}
