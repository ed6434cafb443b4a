import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { CarParksModule } from '../car-parks/car-parks.module';
import { LicencesModule } from '../licences/licences.module';
import { MandatesModule } from '../mandates/mandates.module';
import { ReservationsModule } from '../reservations/reservations.module';
import { SupportModule } from '../support/support.module';
import { TripsModule } from '../trips/trips.module';
import { AccountDataPurge } from './account-data-purge';
import { AccountDeletionService } from './account-deletion.service';
import { DataExportService } from './data-export.service';
import { RestrictedRecordsService } from './restricted-records.service';
import { UsersController } from './users.controller';
import { UsersService } from './users.service';

@Module({
  imports: [
    AccessModule,
    CarParksModule,
    LicencesModule,
    MandatesModule,
    ReservationsModule,
    SupportModule,
    TripsModule,
  ],
  controllers: [UsersController],
  providers: [
    AccountDataPurge,
    AccountDeletionService,
    DataExportService,
    RestrictedRecordsService,
    UsersService,
  ],
  exports: [RestrictedRecordsService],
})
export class UsersModule {}
