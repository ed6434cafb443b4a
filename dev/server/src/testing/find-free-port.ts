import { once } from 'node:events';
import { createServer } from 'node:net';
import { waitForPort } from '../wait-for-port';

/** Returns a loopback port for a child process that cannot report one that it chose itself. */
export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  const port = await waitForPort(server);
  await once(server.close(), 'close');
  return port;
}
