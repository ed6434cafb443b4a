import { estimateRideMinutes } from './estimate-ride-minutes';

const ORIGIN = { lat: 41.394, lon: 2.18 };

it.each([
  { name: 'Sagrada Família', position: { lat: 41.405, lon: 2.1712 }, expectedMinutes: 10 },
  { name: 'the airport', position: { lat: 41.2886, lon: 2.0727 }, expectedMinutes: 32 },
])('estimates $expectedMinutes minutes to $name', ({ position, expectedMinutes }) => {
  expect(estimateRideMinutes(ORIGIN, position)).toBe(expectedMinutes);
});
