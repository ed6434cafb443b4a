import type { CarPark } from '@garbi/shared';
import { useMemo } from 'react';
import type { MapCamera } from '../../services/map-view';
import { groupCarParks, roundClusterZoom, selectNearestGroups, type CarParkGroup } from './group-car-parks';

/** Returns the pins and clusters to mount. Each keeps its identity while `camera` pans, so its pin need not render. */
export function useCarParkGroups(
  carParks: readonly CarPark[] | undefined,
  selectedCarParkId: string | undefined,
  camera: MapCamera,
): CarParkGroup[] {
  const zoom = roundClusterZoom(camera.zoom);
  const unselectedGroups = useMemo(
    () => groupCarParks(carParks?.filter(({ id }) => id !== selectedCarParkId) ?? [], zoom),
    [carParks, selectedCarParkId, zoom],
  );

  const groups = selectNearestGroups(unselectedGroups, camera.center);
  const selectedCarPark = carParks?.find(({ id }) => id === selectedCarParkId);
  return selectedCarPark ? [...groups, selectedCarPark] : groups;
}
