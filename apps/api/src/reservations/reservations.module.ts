import { Module } from '@nestjs/common';
import { CarParksModule } from '../car-parks/car-parks.module';
import { SettingsModule } from '../settings/settings.module';
import { TripsModule } from '../trips/trips.module';
import { ReservationCreationService } from './reservation-creation.service';
import { ReservationsController } from './reservations.controller';
import { ReservationsService } from './reservations.service';

@Module({
  imports: [CarParksModule, SettingsModule, TripsModule],
  controllers: [ReservationsController],
  providers: [ReservationCreationService, ReservationsService],
  exports: [ReservationsService],
})
export class ReservationsModule {}
