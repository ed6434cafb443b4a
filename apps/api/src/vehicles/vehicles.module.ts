import { Module } from '@nestjs/common';
import { CarParksModule } from '../car-parks/car-parks.module';
import { MaintenanceService } from './maintenance.service';
import { VehicleCommandsService } from './vehicle-commands.service';

@Module({
  imports: [CarParksModule],
  providers: [MaintenanceService, VehicleCommandsService],
  exports: [MaintenanceService, VehicleCommandsService],
})
export class VehiclesModule {}
