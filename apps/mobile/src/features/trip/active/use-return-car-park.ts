import { idSchema, type CarPark, type Position, type Trip } from '@garbi/shared';
import { useCallback } from 'react';
import { z } from 'zod';
import { useCarParks } from '../../../api/car-parks';
import { useCurrentMinute } from '../../../runtime/use-current-minute';
import { useRiderValue, type RiderValueDefinition } from '../../../runtime/use-rider-value';
import { findReturnCarPark } from '../../car-park/find-return-car-park';
import { useDestination } from '../../search/use-destination';
import { isBatteryLow } from './is-battery-low';

const RETURN_SELECTION: RiderValueDefinition<{ tripId: string; carParkId: string } | null> = {
  key: 'returnSelection',
  schema: z.object({ tripId: idSchema, carParkId: idSchema }).nullable(),
  defaultValue: null,
};

export interface ReturnCarParkChoice {
  carParks: CarPark[] | undefined;
  /** Car parks are suggested around here: the destination, or the rider without one or on a low battery. */
  searchCenter: Position;
  /** The rider's selection, or else the suggestion. */
  returnCarPark: CarPark | undefined;
  selectCarPark: (carPark: CarPark) => void;
}

export function useReturnCarPark(trip: Trip, position: Position): ReturnCarParkChoice {
  const { data: carParks } = useCarParks();
  const { destination } = useDestination();
  const now = useCurrentMinute();
  const [selection, updateSelection] = useRiderValue(RETURN_SELECTION);
  const selectCarPark = useCallback(
    (carPark: CarPark) => updateSelection(() => ({ tripId: trip.id, carParkId: carPark.id })),
    [trip.id, updateSelection],
  );

  const selectedCarParkId = selection?.tripId === trip.id ? selection.carParkId : undefined;
  const selectedCarPark = carParks?.find(({ id }) => id === selectedCarParkId);
  const searchCenter = destination && !isBatteryLow(trip.vehicle) ? destination : position;
  const returnCarPark = selectedCarPark ?? findReturnCarPark(carParks ?? [], searchCenter, now);
  return { carParks, searchCenter, returnCarPark, selectCarPark };
}
