import { startTestServer, type TestServer } from '@garbi/dev-server/testing/start-test-server';
import { TemporaryDatabase } from '@garbi/dev-server/testing/temporary-database';
import { TEST_START_TIME } from '@garbi/dev-server/testing/test-start-time';
import { test } from 'vitest';

const ERROR_LOG_LEVEL = 50;

/** `it` with a `server` of its own: an empty database, an empty inbox and a clock frozen at `TEST_START_TIME`. */
export const it = test.extend<{ temporaryDatabase: TemporaryDatabase; server: TestServer }>({
  temporaryDatabase: [
    // oxlint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const temporaryDatabase = await TemporaryDatabase.create();
      await provideFixture(temporaryDatabase);
      await temporaryDatabase.drop();
    },
    { scope: 'file' },
  ],
  server: async ({ temporaryDatabase, onTestFailed }, provideFixture) => {
    const server = await startTestServer(temporaryDatabase.database, { frozenAt: TEST_START_TIME });
    onTestFailed(() =>
      console.error(...server.logLines.filter((line) => JSON.parse(line).level >= ERROR_LOG_LEVEL)),
    );
    await provideFixture(server);
    await server.close();
    await temporaryDatabase.deleteAllRows();
  },
});
