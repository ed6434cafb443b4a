import {
  fleetVehiclePageSchema,
  fleetVehicleSchema,
  vehicleInputSchema,
  vehicleQuerySchema,
  type FleetVehicle,
  type VehicleInput,
  type VehicleQuery,
} from '@garbi/shared/admin/fleet';
import type { Page } from '@garbi/shared/admin/pagination';
import { createdResourceSchema, type CreatedResource } from '@garbi/shared/admin/references';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Put, Query } from '@nestjs/common';
import { CurrentStaffMember, StaffOnly } from '../../access/access.decorators';
import type { StaffMemberRow } from '../../database/schema';
import { ResponseSchema } from '../../http/route-decorators';
import { IdParam } from '../../http/validation';
import { FleetVehiclesService } from './fleet-vehicles.service';

@StaffOnly('support')
@Controller('admin/vehicles')
export class FleetVehiclesController {
  constructor(private readonly vehicles: FleetVehiclesService) {}

  @Get()
  @ResponseSchema(fleetVehiclePageSchema)
  listVehicles(@Query({ schema: vehicleQuerySchema }) query: VehicleQuery): Promise<Page<FleetVehicle>> {
    return this.vehicles.listVehicles(query);
  }

  @Get(':id')
  @ResponseSchema(fleetVehicleSchema)
  getVehicle(@IdParam() vehicleId: string): Promise<FleetVehicle> {
    return this.vehicles.getVehicle(vehicleId);
  }

  @StaffOnly('admin')
  @Post()
  @ResponseSchema(createdResourceSchema, HttpStatus.CREATED)
  createVehicle(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @Body({ schema: vehicleInputSchema }) input: VehicleInput,
  ): Promise<CreatedResource> {
    return this.vehicles.createVehicle(staffMember.id, input);
  }

  @StaffOnly('admin')
  @Put(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  updateVehicle(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() vehicleId: string,
    @Body({ schema: vehicleInputSchema }) input: VehicleInput,
  ): Promise<void> {
    return this.vehicles.updateVehicle(staffMember.id, vehicleId, input);
  }
}
