import { Module, type DynamicModule, type Provider } from '@nestjs/common';
import type { Logger as PinoLogger } from 'pino';
import { AccessModule } from './access/access.module';
import { Clock } from './adapters/clock';
import { Mailer } from './adapters/mailer';
import { MandateProvider } from './adapters/mandate-provider';
import { VehicleGateway } from './adapters/vehicle-gateway';
import { AdminModule } from './admin/admin.module';
import { AppLinksModule } from './app-links/app-links.module';
import { AuthModule } from './auth/auth.module';
import { CarParksModule } from './car-parks/car-parks.module';
import { CollectionsModule } from './collections/collections.module';
import { AppConfig } from './config/app-config';
import { Cipher } from './crypto/cipher';
import { CsvImportsModule } from './csv-imports/csv-imports.module';
import { CsvExportsModule } from './csv-exports/csv-exports.module';
import { Database } from './database/database';
import { EmailsModule } from './emails/emails.module';
import { GbfsModule } from './gbfs/gbfs.module';
import { HealthModule } from './health/health.module';
import { BackgroundTasks } from './jobs/background-tasks';
import { JobScheduler } from './jobs/job-scheduler';
import { LicencesModule } from './licences/licences.module';
import { Logger } from './logging/logger';
import { MandatesModule } from './mandates/mandates.module';
import { PaymentsModule } from './payments/payments.module';
import { PlacesModule } from './places/places.module';
import { ReservationsModule } from './reservations/reservations.module';
import { ServiceConfigModule } from './service-config/service-config.module';
import { SupportModule } from './support/support.module';
import { TelemetryModule } from './telemetry/telemetry.module';
import { TermsModule } from './terms/terms.module';
import { TripsModule } from './trips/trips.module';
import { UsersModule } from './users/users.module';
import { WalkingRoutesModule } from './walking-routes/walking-routes.module';

/** The outside systems, which an entry point constructs. */
export interface Adapters {
  database: Database;
  logger: PinoLogger;
  clock: Clock;
  mailer: Mailer;
  vehicleGateway: VehicleGateway;
  mandateProvider: MandateProvider;
}

@Module({
  imports: [
    AccessModule,
    HealthModule,
    AdminModule,
    AppLinksModule,
    AuthModule,
    CarParksModule,
    CollectionsModule,
    CsvImportsModule,
    CsvExportsModule,
    EmailsModule,
    GbfsModule,
    LicencesModule,
    MandatesModule,
    PaymentsModule,
    PlacesModule,
    ReservationsModule,
    ServiceConfigModule,
    SupportModule,
    TelemetryModule,
    TermsModule,
    TripsModule,
    UsersModule,
    WalkingRoutesModule,
  ],
})
export class AppModule {
  /** Makes `config`, `adapters` and the job services injectable in every module. */
  static forRoot(config: AppConfig, adapters: Adapters, extraModules: DynamicModule[]): DynamicModule {
    const providers: Provider[] = [
      { provide: AppConfig, useValue: config },
      { provide: Cipher, useValue: new Cipher(config.encryptionKey) },
      { provide: Database, useValue: adapters.database },
      { provide: Logger, useValue: adapters.logger },
      { provide: Clock, useValue: adapters.clock },
      { provide: Mailer, useValue: adapters.mailer },
      { provide: VehicleGateway, useValue: adapters.vehicleGateway },
      { provide: MandateProvider, useValue: adapters.mandateProvider },
      BackgroundTasks,
      JobScheduler,
    ];
    return { module: AppModule, global: true, imports: extraModules, providers, exports: providers };
  }
}
