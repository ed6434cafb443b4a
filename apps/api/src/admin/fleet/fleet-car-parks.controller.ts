import {
  carParkNameListSchema,
  carParkQuerySchema,
  fleetCarParkPageSchema,
  type CarParkName,
  type CarParkQuery,
  type FleetCarPark,
} from '@garbi/shared/admin/fleet';
import { carParkInputSchema, type CarParkInput } from '@garbi/shared/admin/fleet-fields';
import type { Page } from '@garbi/shared/admin/pagination';
import { createdResourceSchema, type CreatedResource } from '@garbi/shared/admin/references';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Put, Query } from '@nestjs/common';
import { CurrentStaffMember, StaffOnly } from '../../access/access.decorators';
import type { StaffMemberRow } from '../../database/schema';
import { ResponseSchema } from '../../http/route-decorators';
import { IdParam } from '../../http/validation';
import { FleetCarParksService } from './fleet-car-parks.service';

@StaffOnly('support')
@Controller('admin/car-parks')
export class FleetCarParksController {
  constructor(private readonly carParks: FleetCarParksService) {}

  @Get()
  @ResponseSchema(fleetCarParkPageSchema)
  listCarParks(@Query({ schema: carParkQuerySchema }) query: CarParkQuery): Promise<Page<FleetCarPark>> {
    return this.carParks.listCarParks(query);
  }

  @Get('names')
  @ResponseSchema(carParkNameListSchema)
  listCarParkNames(): Promise<CarParkName[]> {
    return this.carParks.listCarParkNames();
  }

  @StaffOnly('admin')
  @Post()
  @ResponseSchema(createdResourceSchema, HttpStatus.CREATED)
  createCarPark(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @Body({ schema: carParkInputSchema }) input: CarParkInput,
  ): Promise<CreatedResource> {
    return this.carParks.createCarPark(staffMember.id, input);
  }

  @StaffOnly('admin')
  @Put(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  updateCarPark(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() carParkId: string,
    @Body({ schema: carParkInputSchema }) input: CarParkInput,
  ): Promise<void> {
    return this.carParks.updateCarPark(staffMember.id, carParkId, input);
  }
}
