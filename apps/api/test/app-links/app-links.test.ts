import { expect } from 'vitest';
import { createAnonymousClient } from '../support/clients';
import { it } from '../support/fixtures';

it.for(['apple-app-site-association', 'assetlinks.json'])(
  'serves %s as JSON without a session',
  async (fileName, { server }) => {
    const response = await createAnonymousClient(server).get(`/.well-known/${fileName}`);

    expect(response).toMatchObject({ status: 200, type: 'application/json' });
  },
);
