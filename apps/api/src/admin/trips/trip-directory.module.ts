import { Module } from '@nestjs/common';
import { TripsModule } from '../../trips/trips.module';
import { TripDirectoryController } from './trip-directory.controller';
import { TripDirectoryService } from './trip-directory.service';

@Module({ imports: [TripsModule], controllers: [TripDirectoryController], providers: [TripDirectoryService] })
export class TripDirectoryModule {}
