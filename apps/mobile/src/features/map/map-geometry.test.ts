import { createCarPark } from '../../../test/support/create-car-park';
import { BARCELONA_CENTER, fitCamera } from './fit-camera';
import { groupCarParks, type CarParkCluster } from './group-car-parks';

describe('fitCamera', () => {
  const SIZE = { width: 390, height: 400 };

  it('centres on a single position at the maximum zoom', () => {
    const position = { lat: 41.4, lon: 2.2 };

    expect(fitCamera([position], SIZE, 15)).toEqual({ center: position, zoom: 15 });
  });

  it('zooms out one level when the positions are twice as far apart', () => {
    const origin = { lat: 41.4, lon: 2.1 };

    const nearCamera = fitCamera([origin, { lat: 41.4, lon: 2.12 }], SIZE, 18);
    const farCamera = fitCamera([origin, { lat: 41.4, lon: 2.14 }], SIZE, 18);

    expect(nearCamera.zoom - farCamera.zoom).toBeCloseTo(1);
  });

  it('returns a finite zoom when a sheet covers the whole map', () => {
    const { zoom } = fitCamera([BARCELONA_CENTER, { lat: 41.4, lon: 2.2 }], { width: 390, height: -20 }, 15);

    expect(Number.isFinite(zoom)).toBe(true);
  });
});

describe('groupCarParks', () => {
  // 0.008 degrees are 47 points at zoom 12 and 66 points at zoom 12.5.
  const NEIGHBOURS = [createCarPark('West', { lon: 2.17 }), createCarPark('East', { lon: 2.178 })];

  it('merges car parks whose pins would overlap', () => {
    const groups = groupCarParks(NEIGHBOURS, { center: BARCELONA_CENTER, zoom: 12 });

    expect(groups).toMatchObject([{ carParks: NEIGHBOURS }]);
  });

  it('separates them between two whole zoom levels once they fit', () => {
    expect(groupCarParks(NEIGHBOURS, { center: BARCELONA_CENTER, zoom: 12.5 })).toHaveLength(2);
  });

  it.each([8, 9.3, 10.7, 11.9])('splits a cluster of zoom %d at its expansion zoom', (zoom) => {
    const [cluster] = groupCarParks(NEIGHBOURS, { center: BARCELONA_CENTER, zoom }) as [CarParkCluster];

    expect(groupCarParks(NEIGHBOURS, { center: cluster, zoom: cluster.expansionZoom })).toHaveLength(2);
  });

  it('keeps the 80 of 300 car parks that are nearest to the centre', () => {
    const carParks = Array.from({ length: 300 }, (_, index) =>
      createCarPark(`P${index}`, { lon: 2 + index / 1000 }),
    );

    const groups = groupCarParks(carParks, { center: carParks[0]!, zoom: 17 });

    expect(groups).toMatchObject(carParks.slice(0, 80));
  });
});
