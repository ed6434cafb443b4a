import { Module } from '@nestjs/common';
import { CarParksModule } from '../car-parks/car-parks.module';
import { PaymentsModule } from '../payments/payments.module';
import { SupportModule } from '../support/support.module';
import { VehiclesModule } from '../vehicles/vehicles.module';
import { StaffTripsService } from './staff-trips.service';
import { StalledTripsJob } from './stalled-trips.job';
import { TripCreationService } from './trip-creation.service';
import { TripDisputesService } from './trip-disputes.service';
import { TripEndingService } from './trip-ending.service';
import { TripFinishService } from './trip-finish.service';
import { TripQueriesService } from './trip-queries.service';
import { TripTransactionsService } from './trip-transactions.service';
import { TripUnlockingService } from './trip-unlocking.service';
import { TripsController } from './trips.controller';

@Module({
  imports: [CarParksModule, PaymentsModule, SupportModule, VehiclesModule],
  controllers: [TripsController],
  providers: [
    StaffTripsService,
    StalledTripsJob,
    TripCreationService,
    TripDisputesService,
    TripEndingService,
    TripFinishService,
    TripQueriesService,
    TripTransactionsService,
    TripUnlockingService,
  ],
  exports: [StaffTripsService, TripEndingService, TripQueriesService, TripUnlockingService],
})
export class TripsModule {}
