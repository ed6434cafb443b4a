import { closeDatabase } from '@garbi/api/database/database';
import { createLogger } from '@garbi/api/logging/logger';
import { runEntryPoint } from '@garbi/api/startup-error';
import { waitForShutdownSignal } from '@garbi/api/wait-for-shutdown-signal';
import createPrettyStream from 'pino-pretty';
import { createDevServer } from './create-dev-server';
import { createDevConfig, DEV_URLS } from './dev-config';
import { readDevEnvironment } from './dev-environment';
import { openDevDatabase } from './open-dev-database';
import { discardInterruptedSeed, seedEmptyDatabase } from './seed/seed-once';
import { SimulationRunner } from './simulation-runner';

async function main(): Promise<void> {
  const { DATABASE_URL, PORT } = readDevEnvironment();
  const publicUrl = `http://localhost:${PORT}`;
  const logger = createLogger('warn', createPrettyStream());
  const database = await openDevDatabase(DATABASE_URL, logger);
  await discardInterruptedSeed(database);
  const server = await createDevServer({
    config: createDevConfig({ ...DEV_URLS, publicUrl }),
    database,
    logger,
  });

  await seedEmptyDatabase(server);
  await server.app.get(SimulationRunner).startTimers();
  // Every interface, so that a phone on the same network can connect.
  await server.app.listen(PORT, '0.0.0.0');
  console.log(`Development API ready at ${publicUrl}`);

  await waitForShutdownSignal();
  await server.close();
  await closeDatabase(database);
}

runEntryPoint(main);
