import { serviceConfigSchema } from '@garbi/shared';
import { expect } from 'vitest';
import { settings } from '../../src/database/schema';
import { createAnonymousClient } from '../support/clients';
import { it } from '../support/fixtures';

it("returns the operator's settings without a session", async ({ server }) => {
  await server.database.update(settings).set({ perMinuteCents: 50, acceptedLicenceCategories: ['A2', 'A'] });

  const response = await createAnonymousClient(server).get('/config');

  expect(serviceConfigSchema.strict().parse(response.body)).toMatchObject({
    perMinuteCents: 50,
    fullInsuranceCentsPerMinute: 10,
    acceptedLicenceCategories: ['A2', 'A'],
    minimumAge: 25,
  });
});

it('answers 304 to its ETag', async ({ server }) => {
  const client = createAnonymousClient(server);
  const { headers } = await client.get('/config').expect(200);

  const response = await client.get('/config').set('If-None-Match', headers.etag!);

  expect(response.status).toBe(304);
});
