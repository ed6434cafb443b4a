import { isCarParkOpen, sortByDistance, type CarPark, type Position } from '@garbi/shared';

/** Returns the open car park nearest to `target`, preferring one with a free charger. */
export function suggestReturnCarPark(
  carParks: readonly CarPark[],
  target: Position,
  now: Date,
): CarPark | undefined {
  const openCarParks = sortByDistance(carParks, target).filter((carPark) => isCarParkOpen(carPark, now));
  return openCarParks.find(({ freeChargerCount }) => freeChargerCount > 0) ?? openCarParks[0];
}
