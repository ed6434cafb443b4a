import { sortByDistance, toCoordinates, type CarPark, type Position } from '@garbi/shared';
import type { BBox } from 'geojson';
import Supercluster, { type PointFeature } from 'supercluster';
import { toPosition } from '../../services/map-overlays';
import type { MapCamera } from '../../services/map-view';

/** Pins closer than this many points would overlap. */
const CLUSTER_RADIUS = 60;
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

function toFeature(carPark: CarPark): PointFeature<CarPark> {
  return {
    type: 'Feature',
    properties: carPark,
    geometry: { type: 'Point', coordinates: toCoordinates(carPark) },
  };
}

/** Merges the car parks whose pins would overlap under `camera`, and returns the groups nearest to its centre. */
export function groupCarParks(carParks: readonly CarPark[], { center, zoom }: MapCamera): CarParkGroup[] {
  // Supercluster indexes whole zoom levels, so the fraction of `zoom` is applied to the radius.
  const zoomFraction = zoom % 1;
  const index = new Supercluster<CarPark, object>({ radius: CLUSTER_RADIUS / 2 ** zoomFraction });
  index.load(carParks.map(toFeature));

  const groups = index.getClusters(WORLD_BOUNDS, zoom).map(({ properties, geometry }): CarParkGroup => {
    if (!('cluster' in properties)) return properties;

    const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
    return {
      id: `cluster-${members[0]?.id}`,
      ...toPosition(geometry.coordinates),
      carParks: members,
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id) + zoomFraction,
    };
  });
  return sortByDistance(groups, center).slice(0, MAX_GROUP_COUNT);
}
