import { expect } from 'vitest';
import { createAnonymousClient } from '../support/clients';
import { it } from '../support/fixtures';

it('answers an unknown route with not_found', async ({ server }) => {
  const response = await createAnonymousClient(server).get('/unknown');

  expect(response.status).toBe(404);
  expect(response.body.code).toBe('not_found');
});

it('names the field that fails validation', async ({ server }) => {
  const response = await createAnonymousClient(server).post('/dev/clock/advance').send({ seconds: 'ten' });

  expect(response.status).toBe(400);
  expect(response.body).toMatchObject({ code: 'validation_failed', fields: [{ field: 'seconds' }] });
});

it('refuses malformed JSON', async ({ server }) => {
  const response = await createAnonymousClient(server)
    .post('/dev/clock/advance')
    .type('json')
    .send('{"seconds":');

  expect(response.body).toMatchObject({ code: 'validation_failed', fields: [{ field: 'body' }] });
});

it('refuses a malformed URL', async ({ server }) => {
  const response = await fetch(`${server.url}/car-parks/%E0%A4%A`);

  expect(await response.json()).toMatchObject({ code: 'validation_failed', fields: [{ field: 'url' }] });
});

it('refuses a body above the size limit', async ({ server }) => {
  const response = await createAnonymousClient(server)
    .post('/dev/clock/advance')
    .send({ padding: 'x'.repeat(70_000) });

  expect(response.status).toBe(413);
  expect(response.body.code).toBe('payload_too_large');
});

it("documents the error body as a route's default response", async ({ server }) => {
  const { body: openApi } = await createAnonymousClient(server).get('/openapi.json');

  expect(openApi.paths['/reservations'].post.responses.default.content).toEqual({
    'application/json': { schema: { $ref: '#/components/schemas/Error' } },
  });
  expect(openApi.components.schemas.Error.required).toEqual(['code', 'message']);
});
