import { BARCELONA_CENTER, fitCamera } from './fit-camera';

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
