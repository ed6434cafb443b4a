import { expect, vi } from 'vitest';
import { createAnonymousClient } from '../support/clients';
import { it } from '../support/fixtures';

it('reports health when the database answers', async ({ server }) => {
  const response = await createAnonymousClient(server).get('/health');

  expect(response.status).toBe(200);
});

it('answers 503 when the database query fails', async ({ server }) => {
  vi.spyOn(server.database, 'execute').mockRejectedValueOnce(new Error('Connection refused'));

  const response = await createAnonymousClient(server).get('/health');

  expect(response.status).toBe(503);
});
