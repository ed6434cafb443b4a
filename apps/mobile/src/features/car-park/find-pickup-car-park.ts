import { isCarParkOpen, sortByDistance, type CarPark, type Position } from '@garbi/shared';

/** Returns the nearest car park to `origin` that is open and has a motorbike. */
export function findPickupCarPark(
  carParks: readonly CarPark[],
  origin: Position,
  now: Date,
): CarPark | undefined {
  return sortByDistance(carParks, origin).find(
    (carPark) => carPark.availableCount > 0 && isCarParkOpen(carPark, now),
  );
}
