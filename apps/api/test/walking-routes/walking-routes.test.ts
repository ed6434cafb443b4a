import { expect } from 'vitest';
import { createRider } from '../support/clients';
import { it } from '../support/fixtures';

it('returns the straight path with its distance, walking time and bearing', async ({ server }) => {
  const rider = await createRider(server);

  const response = await rider.get('/route').query({ from: '41.39,2.18', to: '41.39, 2.17' });

  expect(response.body).toEqual({
    distanceMeters: 834,
    durationSeconds: 626,
    bearingDegrees: 270,
    path: [
      { lat: 41.39, lon: 2.18 },
      { lat: 41.39, lon: 2.17 },
    ],
  });
});

it.for(['41.39', '91,2.17', 'north,east'])(
  'names the parameter with the value "%s"',
  async (from, { server }) => {
    const rider = await createRider(server);

    const response = await rider.get('/route').query({ from, to: '41.39,2.17' });

    expect(response.status).toBe(400);
    expect(response.body.fields).toMatchObject([{ field: expect.stringMatching(/^from/) }]);
  },
);
