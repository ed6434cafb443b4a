import { sortByDistance, type CarPark, type Position } from '@garbi/shared';
import { useState } from 'react';
import { calculateSeparationZoom } from './group-car-parks';
import { STREET_ZOOM, type MapFocus } from './use-map-camera';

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

/** Returns the zoom that shows the city, or a closer one where `carPark` would otherwise be part of a cluster. */
function calculateOverviewZoom(carPark: CarPark, carParks: readonly CarPark[]): number {
  return Math.min(Math.max(calculateSeparationZoom(carPark, carParks), CITY_ZOOM), STREET_ZOOM);
}

function getInitialView(carParks: readonly CarPark[], riderPosition: Position | null): Omit<MapFocus, 'key'> {
  const nearestCarPark = riderPosition && sortByDistance(carParks, riderPosition)[0];
  if (!riderPosition || !nearestCarPark || nearestCarPark.distanceMeters > MAX_NEARBY_DISTANCE_METERS)
    return { positions: [], maxZoom: CITY_ZOOM };

  return {
    positions: [riderPosition, nearestCarPark],
    maxZoom: calculateOverviewZoom(nearestCarPark, carParks),
  };
}

export function useMapFocus({ carParks = [], selectedCarPark, riderPosition }: MapFocusInput): MapFocusState {
  const [lastCarPark, setLastCarPark] = useState<CarPark>();
  const [locateCount, setLocateCount] = useState(0);
  if (selectedCarPark && selectedCarPark.id !== lastCarPark?.id) setLastCarPark(selectedCarPark);

  function getFocus(): MapFocus {
    if (selectedCarPark) return { key: selectedCarPark.id, positions: [selectedCarPark] };
    if (lastCarPark) {
      const maxZoom = calculateOverviewZoom(lastCarPark, carParks);
      return { key: 'last-car-park', positions: [lastCarPark], maxZoom };
    }

    const key = `rider-${locateCount}`;
    if (locateCount > 0 && riderPosition)
      return { key, positions: [riderPosition], maxZoom: NEIGHBOURHOOD_ZOOM };
    return { key, ...getInitialView(carParks, riderPosition) };
  }

  function focusOnRider(): void {
    setLastCarPark(undefined);
    setLocateCount(locateCount + 1);
  }
  return { focus: getFocus(), focusOnRider };
}
