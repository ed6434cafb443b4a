import { sortByDistance, type CarPark, type Position } from '@garbi/shared';
import { useState } from 'react';
import type { MapFocus } from './use-map-camera';

const CITY_ZOOM = 12.6;
const NEIGHBOURHOOD_ZOOM = 14;
/** A rider farther than this from every car park sees Barcelona first. */
const MAX_NEARBY_DISTANCE_METERS = 10_000;

interface MapFocusInput {
  carParks: readonly CarPark[] | undefined;
  selectedCarPark: CarPark | undefined;
  riderPosition: Position | null;
}

interface MapFocusState {
  focus: MapFocus;
  focusOnRider: () => void;
}

function listInitialPositions({ carParks, riderPosition }: MapFocusInput): Position[] {
  if (!riderPosition || !carParks) return [];
  const [nearestCarPark] = sortByDistance(carParks, riderPosition);
  const isNearby = nearestCarPark && nearestCarPark.distanceMeters <= MAX_NEARBY_DISTANCE_METERS;
  return isNearby ? [riderPosition, nearestCarPark] : [];
}

export function useMapFocus(input: MapFocusInput): MapFocusState {
  const { selectedCarPark, riderPosition } = input;
  const [lastCarPark, setLastCarPark] = useState<CarPark>();
  const [locateCount, setLocateCount] = useState(0);
  if (selectedCarPark && selectedCarPark.id !== lastCarPark?.id) setLastCarPark(selectedCarPark);

  function getFocus(): MapFocus {
    if (selectedCarPark) return { key: selectedCarPark.id, positions: [selectedCarPark] };
    if (lastCarPark) return { key: 'last-car-park', positions: [lastCarPark], maxZoom: CITY_ZOOM };

    const key = `rider-${locateCount}`;
    if (locateCount > 0 && riderPosition)
      return { key, positions: [riderPosition], maxZoom: NEIGHBOURHOOD_ZOOM };
    return { key, positions: listInitialPositions(input), maxZoom: CITY_ZOOM };
  }

  function focusOnRider(): void {
    setLastCarPark(undefined);
    setLocateCount(locateCount + 1);
  }

  return { focus: getFocus(), focusOnRider };
}
