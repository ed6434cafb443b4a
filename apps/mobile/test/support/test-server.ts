import { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { cleanupAsync } from '@testing-library/react-native';
import { createNodeHttpClient } from './node-http-client';

const runningServers: RemoteTestServer[] = [];

afterEach(async () => {
  await cleanupAsync();
  await Promise.all(runningServers.splice(0).map((server) => server.close()));
});

/** Starts a real API for the current test, with its own database, the sample fleet and a frozen clock. */
export async function startServer() {
  const server = await RemoteTestServer.start(createNodeHttpClient());
  runningServers.push(server);
  return server;
}
