import {
  calculateDistanceMeters,
  sortByDistance,
  toCoordinates,
  type CarPark,
  type Position,
} from '@garbi/shared';
import type { BBox } from 'geojson';
import Supercluster, { type PointFeature } from 'supercluster';
import { toPosition } from '../../services/map-overlays';
import { calculateZoomForDistance } from './fit-camera';

/** Pins closer than this would overlap. */
const CLUSTER_RADIUS_POINTS = 60;
/** Pins this far apart stay separate, however `roundClusterZoom` rounds. */
const SEPARATION_POINTS = 70;
const CLUSTER_ZOOM_STEP = 0.25;
/** Mapbox advises against more than about 100 marker views. */
const MAX_GROUP_COUNT = 80;
const WORLD_BOUNDS: BBox = [-180, -90, 180, 90];

export interface CarParkCluster extends Position {
  id: string;
  carParks: CarPark[];
  /** The zoom at which the cluster splits. */
  expansionZoom: number;
}

export type CarParkGroup = CarPark | CarParkCluster;

export function isCluster(group: CarParkGroup): group is CarParkCluster {
  return 'carParks' in group;
}

function toFeature(carPark: CarPark): PointFeature<CarPark> {
  return {
    type: 'Feature',
    properties: carPark,
    geometry: { type: 'Point', coordinates: toCoordinates(carPark) },
  };
}

/** Rounds `zoom`, so that the small changes of a camera that follows the rider keep the same groups. */
export function roundClusterZoom(zoom: number): number {
  return Math.round(zoom / CLUSTER_ZOOM_STEP) * CLUSTER_ZOOM_STEP;
}

/** Merges the car parks whose pins would overlap at `zoom`. */
export function groupCarParks(carParks: readonly CarPark[], zoom: number): CarParkGroup[] {
  // Supercluster indexes whole zoom levels, so the fraction of `zoom` is applied to the radius.
  const zoomFraction = zoom % 1;
  const index = new Supercluster<CarPark, object>({ radius: CLUSTER_RADIUS_POINTS / 2 ** zoomFraction });
  index.load(carParks.map(toFeature));

  return index.getClusters(WORLD_BOUNDS, zoom).map(({ properties, geometry }): CarParkGroup => {
    if (!('cluster' in properties)) return properties;

    const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
    return {
      id: `cluster-${members[0]?.id}`,
      ...toPosition(geometry.coordinates),
      carParks: members,
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id) + zoomFraction,
    };
  });
}

/** Returns the groups nearest to `center` that the map can mount. Unlike `sortByDistance`, it does not copy them. */
export function selectNearestGroups(groups: readonly CarParkGroup[], center: Position): CarParkGroup[] {
  return groups
    .map((group) => ({ group, distanceMeters: calculateDistanceMeters(center, group) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_GROUP_COUNT)
    .map(({ group }) => group);
}

/** Returns the lowest zoom at which `carPark` has its own pin among `carParks`. */
export function calculateSeparationZoom(carPark: CarPark, carParks: readonly CarPark[]): number {
  const neighbour = sortByDistance(carParks, carPark).find(({ id }) => id !== carPark.id);
  if (!neighbour) return 0;
  return calculateZoomForDistance(neighbour.distanceMeters, carPark.lat, SEPARATION_POINTS);
}
