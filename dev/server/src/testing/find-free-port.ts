import getPort from 'get-port';
import { randomInt } from 'node:crypto';

const MIN_PORT = 10_000;
/** Linux assigns ports from here up. macOS and Windows start higher. */
const FIRST_EPHEMERAL_PORT = 32_768;

/**
 * Returns an unused loopback port for a server that cannot listen on port 0, or that restarts. The port is below
 * the ephemeral range, so the system does not assign it to another test's socket while it is unbound.
 */
export function findFreePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: randomInt(MIN_PORT, FIRST_EPHEMERAL_PORT) });
}
