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
