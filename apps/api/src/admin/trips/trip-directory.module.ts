import { Module } from '@nestjs/common';
import { TripsModule } from '../../trips/trips.module';
import { SupportInboxModule } from '../support/support-inbox.module';
import { TripDirectoryController } from './trip-directory.controller';
import { TripDirectoryService } from './trip-directory.service';

@Module({
  imports: [SupportInboxModule, TripsModule],
  controllers: [TripDirectoryController],
  providers: [TripDirectoryService],
})
export class TripDirectoryModule {}
