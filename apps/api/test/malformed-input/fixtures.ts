import { startTestServer } from '@garbi/dev-server/testing/start-test-server';
import type { TemporaryDatabase } from '@garbi/dev-server/testing/temporary-database';
import { TEST_START_TIME } from '@garbi/dev-server/testing/test-start-time';
import type { InjectOptions } from 'fastify';
import { inspect } from 'node:util';
import { BackgroundTasks } from '../../src/jobs/background-tasks';
import { it as baseIt } from '../support/fixtures';
import type { RouteInput } from './build-request';
import { createSnapshot } from './database-snapshot';
import { listFields, recordRoutes } from './routes';
import { createSampleRecords } from './sample-records';
import { getValidValue } from './valid-values';

async function startSampleApi(temporaryDatabase: TemporaryDatabase) {
  const { server, routes } = await recordRoutes(() =>
    startTestServer(temporaryDatabase.database, { frozenAt: TEST_START_TIME }),
  );
  const records = await createSampleRecords(server);
  const restoreSnapshot = await createSnapshot(server.database);
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const validInputs: RouteInput[] = routes.map((route) => ({
    ...route,
    fields: listFields(paths, route).map((field) => ({
      ...field,
      value: getValidValue(records, route, field),
    })),
  }));

  /** Sends `request` as both a rider and an admin, and undoes its changes so that each request finds the same data. */
  async function sendRequest(request: InjectOptions) {
    const response = await server.app.inject({
      ...request,
      headers: { ...records.headers, ...request.headers },
    });
    await server.app.get(BackgroundTasks).waitUntilIdle();
    if (request.method !== 'GET' && response.statusCode < 400) await restoreSnapshot();
    return response;
  }

  /** Sends `requests`, and describes each one whose status satisfies `isFailure`. */
  async function findFailures(requests: InjectOptions[], isFailure = (status: number) => status >= 500) {
    const failures: string[] = [];
    for (const request of requests) {
      const { statusCode } = await sendRequest(request);
      if (isFailure(statusCode))
        failures.push(`${statusCode} ${inspect(request, { breakLength: Infinity, compact: true })}`);
    }
    return failures;
  }

  return { server, records, validInputs, sendRequest, findFailures };
}

/** `it` with one `api` for the whole file. */
export const it = baseIt.extend<{ api: Awaited<ReturnType<typeof startSampleApi>> }>({
  api: [
    async ({ temporaryDatabase }, provideFixture) => {
      const api = await startSampleApi(temporaryDatabase);
      await provideFixture(api);
      await api.server.close();
    },
    { scope: 'file' },
  ],
});
