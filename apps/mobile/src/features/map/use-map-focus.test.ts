import { renderHook } from '@testing-library/react-native';
import { createCarPark } from '../../../test/support/create-car-park';
import { groupCarParks } from './group-car-parks';
import { useMapFocus } from './use-map-focus';

it('starts close enough to give the nearest car park its own pin in a dense district', () => {
  const carParks = [createCarPark('Nearest', { lon: 2.17 }), createCarPark('Next', { lon: 2.173 })];
  const riderPosition = { lat: 41.394, lon: 2.169 };

  const { result } = renderHook(() => useMapFocus({ carParks, selectedCarPark: undefined, riderPosition }));

  expect(groupCarParks(carParks, result.current.focus.maxZoom!)).toHaveLength(2);
});
