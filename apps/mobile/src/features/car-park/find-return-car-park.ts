import { isCarParkOpen, sortByDistance, type CarPark, type Position } from '@garbi/shared';

/** Returns the nearest car park to `destination` that is open and has a free charger. */
export function findReturnCarPark(
  carParks: readonly CarPark[],
  destination: Position,
  now: Date,
): CarPark | undefined {
  return sortByDistance(carParks, destination).find(
    (carPark) => carPark.freeChargerCount > 0 && isCarParkOpen(carPark, now),
  );
}
