import { createCarPark } from '../../../test/support/create-car-park';
import {
  calculateSeparationZoom,
  groupCarParks,
  roundClusterZoom,
  selectNearestGroups,
  type CarParkCluster,
} from './group-car-parks';

// 0.008 degrees are 47 points at zoom 12 and 66 points at zoom 12.5.
const NEIGHBOURS = [createCarPark('West', { lon: 2.17 }), createCarPark('East', { lon: 2.178 })];

it('merges car parks whose pins would overlap', () => {
  expect(groupCarParks(NEIGHBOURS, 12)).toMatchObject([{ carParks: NEIGHBOURS }]);
});

it('separates car parks between two whole zoom levels once they fit', () => {
  expect(groupCarParks(NEIGHBOURS, 12.5)).toHaveLength(2);
});

it.each([8, 9.25, 10.5, 11.75])('splits a cluster of zoom %d at its expansion zoom', (zoom) => {
  const [cluster] = groupCarParks(NEIGHBOURS, zoom) as [CarParkCluster];

  expect(groupCarParks(NEIGHBOURS, cluster.expansionZoom)).toHaveLength(2);
});

it.each([0.001, 0.0023, 0.004, 0.0071])(
  'separates car parks %d° apart at their separation zoom',
  (lonOffset) => {
    const carPark = createCarPark('West', { lon: 2.17 });
    const carParks = [carPark, createCarPark('East', { lon: 2.17 + lonOffset })];

    const zoom = roundClusterZoom(calculateSeparationZoom(carPark, carParks));

    expect(groupCarParks(carParks, zoom)).toHaveLength(2);
  },
);

it('selects the 80 of 300 car parks that are nearest to the centre', () => {
  const carParks = Array.from({ length: 300 }, (_, index) =>
    createCarPark(`P${index}`, { lon: 2 + index / 1000 }),
  );

  expect(selectNearestGroups(carParks, carParks[0]!)).toEqual(carParks.slice(0, 80));
});
