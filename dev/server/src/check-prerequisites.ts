import { closeDatabase } from '@garbi/api/database/database';
import { createLogger } from '@garbi/api/logging/logger';
import { StartupError } from '@garbi/api/startup-error';
import { once } from 'node:events';
import { connect } from 'node:net';
import { openDevDatabase } from './open-dev-database';

async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/**
 * Throws `StartupError` unless each of `ports` is free and the database is usable. The API cannot end the command
 * for these itself, because `node --watch` keeps running after its script has failed.
 */
export async function checkPrerequisites(databaseUrl: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isPortInUse(port))
      throw new StartupError(`Port ${port} is in use. Stop the process that listens on it: lsof -i :${port}`);
  }
  await closeDatabase(await openDevDatabase(databaseUrl, createLogger('silent')));
}
