import { IdParam } from '@garbi/api/http/validation';
import { Body, Get, Patch } from '@nestjs/common';
import { DevController } from '../dev-controller';
import { vehicleChangesSchema, type SimulatedVehicle, type VehicleChanges } from './simulated-vehicle';
import { VehicleSimulator, type ListedVehicle } from './vehicle-simulator';

@DevController('vehicles')
export class VehiclesController {
  constructor(private readonly simulator: VehicleSimulator) {}

  @Get()
  listVehicles(): Promise<ListedVehicle[]> {
    return this.simulator.listVehicles();
  }

  @Patch(':id')
  updateVehicle(
    @IdParam() vehicleId: string,
    @Body({ schema: vehicleChangesSchema }) changes: VehicleChanges,
  ): Promise<SimulatedVehicle> {
    return this.simulator.updateVehicle(vehicleId, changes);
  }
}
