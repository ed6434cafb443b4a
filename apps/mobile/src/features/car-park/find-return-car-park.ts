import { isCarParkOpen, sortByDistance, type CarPark, type Position } from '@garbi/shared';

/** Returns the open car park nearest to `destination`, preferring one with a free charger. */
export function findReturnCarPark(
  carParks: readonly CarPark[],
  destination: Position,
  now: Date,
): CarPark | undefined {
  const openCarParks = sortByDistance(carParks, destination).filter((carPark) => isCarParkOpen(carPark, now));
  return openCarParks.find(({ freeChargerCount }) => freeChargerCount > 0) ?? openCarParks[0];
}
