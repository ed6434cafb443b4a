import { sortByDistance, type CarPark, type CarParkSummary, type Place } from '@garbi/shared';
import { useCarParks } from '../../api/car-parks';
import { useRiderStatus } from '../../api/me';
import { findPickupCarPark } from '../car-park/find-pickup-car-park';
import { findReturnCarPark } from '../car-park/find-return-car-park';
import { BARCELONA_CENTER } from '../map/fit-camera';
import { useRiderPosition } from '../map/use-rider-position';

const NEARBY_CAR_PARK_COUNT = 3;

interface RidePlan {
  hasRental: boolean;
  /** The car park of the rider's rental, or else the nearest one with a motorbike. */
  pickupCarPark: CarParkSummary | undefined;
  returnCarPark: CarPark | undefined;
  /** The car parks nearest to the destination. */
  nearbyCarParks: CarPark[];
}

export function useRidePlan(destination: Place, now: Date): RidePlan {
  const { data: carParks = [] } = useCarParks();
  const { data: riderStatus } = useRiderStatus();
  const origin = useRiderPosition() ?? BARCELONA_CENTER;
  const rentalCarPark = riderStatus?.trip?.startCarPark ?? riderStatus?.reservation?.carPark;

  return {
    hasRental: rentalCarPark !== undefined,
    pickupCarPark: rentalCarPark ?? findPickupCarPark(carParks, origin, now),
    returnCarPark: findReturnCarPark(carParks, destination, now),
    nearbyCarParks: sortByDistance(carParks, destination).slice(0, NEARBY_CAR_PARK_COUNT),
  };
}
