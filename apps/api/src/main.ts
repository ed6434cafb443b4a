import { MqttVehicleGateway } from './adapters/mqtt/mqtt-vehicle-gateway';
import { SepaMandateProvider } from './adapters/sepa-mandate-provider';
import { SmtpMailer } from './adapters/smtp-mailer';
import { SystemClock } from './adapters/system-clock';
import { createAppConfig } from './config/create-app-config';
import { environmentSchema, parseEnvironment } from './config/environment';
import { createApp } from './create-app';
import { closeDatabase, connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { JobScheduler } from './jobs/job-scheduler';
import { createLogger } from './logging/logger';
import { runEntryPoint } from './startup-error';
import { waitForShutdownSignal } from './wait-for-shutdown-signal';

async function main(): Promise<void> {
  const environment = parseEnvironment(environmentSchema, process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const database = await connectDatabase(environment.DATABASE_URL, logger);
  await migrateDatabase(database);

  const clock = new SystemClock();
  const vehicleGateway = new MqttVehicleGateway({ brokerUrl: environment.MQTT_URL, clock, logger });
  const app = await createApp(createAppConfig(environment), {
    database,
    logger,
    clock,
    vehicleGateway,
    mailer: new SmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    mandateProvider: new SepaMandateProvider(),
  });
  await app.listen(environment.PORT, environment.HOST);
  app.get(JobScheduler).startTimers();

  logger.info({ signal: await waitForShutdownSignal() }, 'Shutting down');
  // Running requests may still need the gateway, and the gateway's last reports need the database.
  await app.close();
  await vehicleGateway.close();
  await closeDatabase(database);
}

runEntryPoint(main);
