import { once } from 'node:events';
import type { Server } from 'node:net';

/** Waits until `server` listens, and returns its TCP port. */
export async function waitForPort(server: Server): Promise<number> {
  if (!server.listening) await once(server, 'listening');
  const address = server.address();
  if (!address || typeof address === 'string')
    throw new Error(`Server address is ${address}; expected a TCP address`);
  return address.port;
}
