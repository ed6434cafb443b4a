import type { CarPark } from '@garbi/shared';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';

type MapParams = { carParkId?: string };

interface CarParkSelection {
  selectedCarPark: CarPark | undefined;
  selectCarPark: (carPark: CarPark) => void;
  clearSelection: () => void;
}

/** The selection is the route's `carParkId`, so other screens can open a car park's detail. */
export function useSelectedCarPark(carParks: readonly CarPark[] | undefined): CarParkSelection {
  const { carParkId } = useLocalSearchParams<MapParams>();
  const navigation = useNavigation<{ setParams: (params: MapParams) => void }>();
  const selectCarPark = useCallback(
    ({ id }: CarPark) => navigation.setParams({ carParkId: id }),
    [navigation],
  );
  return {
    selectedCarPark: carParks?.find(({ id }) => id === carParkId),
    selectCarPark,
    clearSelection: () => navigation.setParams({ carParkId: undefined }),
  };
}
