import { expect } from 'vitest';
import { createAnonymousClient, createRider } from '../support/clients';
import { it } from '../support/fixtures';
import { createCarPark } from '../support/fleet';

it('compresses a large JSON response', async ({ server }) => {
  const response = await createAnonymousClient(server)
    .get('/terms?language=ca')
    .set('Accept-Encoding', 'br, gzip');

  expect(response).toMatchObject({ headers: { 'content-encoding': 'gzip' }, body: { language: 'ca' } });
});

it('compresses a page that its controller sends directly', async ({ server }) => {
  const rider = await createRider(server);
  const { body } = await rider.post('/mandate');
  const { pathname, search } = new URL(body.url);

  const response = await rider.get(pathname + search).set('Accept-Encoding', 'gzip');

  expect(response).toMatchObject({
    headers: { 'content-encoding': 'gzip' },
    text: expect.stringContaining('</form>'),
  });
});

it('compresses the cached car park list', async ({ server }) => {
  const rider = await createRider(server);
  const carPark = await createCarPark(server);

  const response = await rider.get('/car-parks').set('Accept-Encoding', 'br, gzip');

  expect(response).toMatchObject({ headers: { 'content-encoding': 'gzip' }, body: [{ id: carPark.id }] });
});

it.for(['identity', 'gzip;q=0'])(
  'sends the car park list uncompressed for "Accept-Encoding: %s"',
  async (encodings, { server }) => {
    const rider = await createRider(server);

    const response = await rider.get('/car-parks').set('Accept-Encoding', encodings).expect(200);

    expect(response.headers).not.toHaveProperty('content-encoding');
  },
);
