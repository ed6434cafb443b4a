import { isCarParkOpen, sortByDistance, type CarPark, type Position } from '@garbi/shared';

/** Returns the open car park nearest to `destination`, preferring one with a free charger. */
export function findReturnCarPark(
  carParks: readonly CarPark[],
  destination: Position,
  now: Date,
): CarPark | undefined {
  const sortedCarParks = sortByDistance(carParks, destination);
  return (
    sortedCarParks.find((carPark) => carPark.freeChargerCount > 0 && isCarParkOpen(carPark, now)) ??
    sortedCarParks.find((carPark) => isCarParkOpen(carPark, now))
  );
}
