import { Module } from '@nestjs/common';
import { CarParksModule } from '../../car-parks/car-parks.module';
import { VehiclesModule } from '../../vehicles/vehicles.module';
import { FleetCarParksController } from './fleet-car-parks.controller';
import { FleetCarParksService } from './fleet-car-parks.service';
import { FleetChangesService } from './fleet-changes.service';
import { FleetVehiclesController } from './fleet-vehicles.controller';
import { FleetVehiclesService } from './fleet-vehicles.service';
import { MaintenanceController } from './maintenance.controller';

@Module({
  imports: [CarParksModule, VehiclesModule],
  controllers: [FleetCarParksController, FleetVehiclesController, MaintenanceController],
  providers: [FleetCarParksService, FleetChangesService, FleetVehiclesService],
})
export class FleetModule {}
