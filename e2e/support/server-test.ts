import { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { test } from '@playwright/test';
import axios from 'axios';
import { BACK_OFFICE_URL, PREVIEW_URL } from './urls';

/** `test` with a real API of its own, with a frozen clock. `test.use({ seed })` selects its sample data. */
export const serverTest = test.extend<{ seed: 'none' | 'fleet' | 'all'; server: RemoteTestServer }>({
  seed: ['fleet', { option: true }],
  server: async ({ seed }, provideFixture) => {
    const options = { seed, previewUrl: PREVIEW_URL, backOfficeUrl: BACK_OFFICE_URL };
    const server = await RemoteTestServer.start(axios.create({ proxy: false }), options);
    await provideFixture(server);
    await server.close();
  },
});
