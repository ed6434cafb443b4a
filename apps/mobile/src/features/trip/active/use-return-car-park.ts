import type { CarPark, Position, Trip } from '@garbi/shared';
import { useState } from 'react';
import { useCarParks } from '../../../api/car-parks';
import { useCurrentMinute } from '../../../runtime/use-current-minute';
import { findReturnCarPark } from '../../car-park/find-return-car-park';
import { useDestination } from '../../search/use-destination';
import { isBatteryLow } from './is-battery-low';

export interface ReturnCarParkChoice {
  carParks: CarPark[] | undefined;
  /** The rider's selection, or else the suggestion. */
  returnCarPark: CarPark | undefined;
  selectCarPark: (carPark: CarPark) => void;
}

export function useReturnCarPark(trip: Trip, position: Position): ReturnCarParkChoice {
  const { data: carParks } = useCarParks();
  const { destination } = useDestination();
  const now = useCurrentMinute();
  const [selectedId, setSelectedId] = useState<string>();
  const target = destination && !isBatteryLow(trip.vehicle) ? destination : position;

  return {
    carParks,
    returnCarPark:
      carParks?.find(({ id }) => id === selectedId) ?? findReturnCarPark(carParks ?? [], target, now),
    selectCarPark: ({ id }) => setSelectedId(id),
  };
}
