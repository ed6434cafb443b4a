import { closeDatabase } from '@garbi/api/database/database';
import { carParks } from '@garbi/api/database/schema/index';
import { createLogger } from '@garbi/api/logging/logger';
import { runEntryPoint } from '@garbi/api/startup-error';
import { waitForShutdownSignal } from '@garbi/api/wait-for-shutdown-signal';
import createPrettyStream from 'pino-pretty';
import { createDevServer } from './create-dev-server';
import { createDevConfig, DEV_DATABASE_URL, DEV_URLS } from './dev-config';
import { DEV_PORTS } from './dev-ports';
import { openDevDatabase } from './open-dev-database';
import { seedSampleData } from './seed/seed-sample-data';
import { SimulationRunner } from './simulation-runner';

async function main(): Promise<void> {
  const port = Number(process.env.PORT ?? DEV_PORTS.api);
  const publicUrl = `http://localhost:${port}`;
  const logger = createLogger('warn', createPrettyStream());
  const database = await openDevDatabase(DEV_DATABASE_URL, logger);
  const server = await createDevServer({
    config: createDevConfig({ ...DEV_URLS, publicUrl }),
    database,
    logger,
  });

  if ((await database.$count(carParks)) === 0) await seedSampleData(server);
  await server.app.get(SimulationRunner).startTimers();
  // Every interface, so that a phone on the same network can connect.
  await server.app.listen(port, '0.0.0.0');
  console.log(`Development API ready at ${publicUrl}`);

  await waitForShutdownSignal();
  await server.close();
  await closeDatabase(database);
}

runEntryPoint(main);
