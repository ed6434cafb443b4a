import { SmtpMailer } from '@garbi/api/adapters/smtp-mailer';
import type { AppConfig } from '@garbi/api/config/app-config';
import { createApp } from '@garbi/api/create-app';
import type { Database } from '@garbi/api/database/database';
import { migrateDatabase } from '@garbi/api/database/migrate-database';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Logger } from 'pino';
import { FakeMandateProvider } from './bank/fake-mandate-provider';
import { AdjustableClock } from './clock/adjustable-clock';
import { DevStateStore } from './dev-state-store';
import { DevModule, type SimulatedSystems } from './dev.module';
import { SmtpInbox } from './inbox/smtp-inbox';
import { VehicleSimulator } from './vehicles/vehicle-simulator';

interface DevServerOptions {
  config: AppConfig;
  database: Database;
  logger: Logger;
  /** Stops the clock at this instant. */
  frozenAt?: Date;
}

export interface DevServer extends SimulatedSystems {
  app: NestFastifyApplication;
  database: Database;
  /** Closes the application and the inbox, but not `database`. */
  close: () => Promise<void>;
}

/** Migrates `database` and builds the API with simulated vehicles, bank and clock. The caller listens. */
export async function createDevServer({
  config,
  database,
  logger,
  frozenAt,
}: DevServerOptions): Promise<DevServer> {
  const store = await DevStateStore.open(database);
  await migrateDatabase(database);
  const clock = await AdjustableClock.load(store, frozenAt);
  const context = { database, store, clock, isClockFrozen: frozenAt !== undefined };
  const vehicleSimulator = await VehicleSimulator.load(context);
  const bank = await FakeMandateProvider.load(context);
  const inbox = new SmtpInbox();
  const mailer = new SmtpMailer(await inbox.listen(), config.senderAddress);
  const systems = { store, clock, inbox, vehicleSimulator, bank };

  const app = await createApp(
    config,
    { database, logger, clock, mailer, vehicleGateway: vehicleSimulator, mandateProvider: bank },
    [DevModule.forRoot(systems)],
  );

  async function closeServer(): Promise<void> {
    await app.close();
    await inbox.close();
  }

  return { ...systems, app, database, close: closeServer };
}
