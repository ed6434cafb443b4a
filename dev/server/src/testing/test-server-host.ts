import { fastify, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { seedFleet } from '../seed/seed-fleet';
import { seedSampleData } from '../seed/seed-sample-data';
import { startTestServer, type TestServer } from './start-test-server';
import { TemporaryDatabase } from './temporary-database';
import { TEST_START_TIME } from './test-start-time';

const startRequestSchema = z.object({
  /** `fleet` is the sample car parks and vehicles. `all` adds the test logins with their history. */
  seed: z.enum(['none', 'fleet', 'all']).default('fleet'),
  previewUrl: z.string().optional(),
  backOfficeUrl: z.string().optional(),
});
export type StartServerRequest = z.input<typeof startRequestSchema>;

const closeRequestSchema = z.object({ url: z.string() });

/**
 * Starts and closes test servers on request. Jest and Playwright cannot load the API into their own processes, and
 * a server starts here in a fraction of the time that a new process takes.
 */
export function createTestServerHost(): FastifyInstance {
  const runningServers = new Map<string, { server: TestServer; temporaryDatabase: TemporaryDatabase }>();
  const idleDatabases: TemporaryDatabase[] = [];

  async function closeServer(url: string): Promise<void> {
    const running = runningServers.get(url);
    if (!running) throw new Error(`No test server is running at ${url}`);
    runningServers.delete(url);
    await running.server.close();
    await running.temporaryDatabase.deleteAllRows();
    idleDatabases.push(running.temporaryDatabase);
  }

  const host = fastify({ logger: { level: 'error' }, forceCloseConnections: true });

  host.post('/start', async (request) => {
    const { seed, ...urls } = startRequestSchema.parse(request.body);
    const temporaryDatabase = idleDatabases.pop() ?? (await TemporaryDatabase.create());
    const server = await startTestServer(temporaryDatabase.database, { ...urls, frozenAt: TEST_START_TIME });
    runningServers.set(server.url, { server, temporaryDatabase });
    if (seed === 'fleet') await seedFleet(server);
    if (seed === 'all') await seedSampleData(server);
    return { url: server.url };
  });

  host.post('/close', (request) => closeServer(closeRequestSchema.parse(request.body).url));

  host.addHook('onClose', async () => {
    await Promise.all([...runningServers.keys()].map(closeServer));
    await Promise.all(idleDatabases.map((temporaryDatabase) => temporaryDatabase.drop()));
  });
  return host;
}
