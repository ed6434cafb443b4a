import { Module } from '@nestjs/common';
import { CarParksModule } from '../car-parks/car-parks.module';
import { TripsModule } from '../trips/trips.module';
import { VehiclesModule } from '../vehicles/vehicles.module';
import { TelemetryService } from './telemetry.service';

@Module({ imports: [CarParksModule, TripsModule, VehiclesModule], providers: [TelemetryService] })
export class TelemetryModule {}
