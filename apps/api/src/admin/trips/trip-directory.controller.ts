import { pageQuerySchema, type Page, type PageQuery } from '@garbi/shared/admin/pagination';
import {
  endTripRequestSchema,
  resolveDisputeRequestSchema,
  tripDetailSchema,
  tripQuerySchema,
  tripSummaryPageSchema,
  type EndTripRequest,
  type ResolveDisputeRequest,
  type TripDetail,
  type TripQuery,
  type TripSummary,
} from '@garbi/shared/admin/trips';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { CurrentStaffMember, StaffOnly } from '../../access/access.decorators';
import type { StaffMemberRow } from '../../database/schema';
import { ResponseSchema } from '../../http/route-decorators';
import { IdParam } from '../../http/validation';
import { StaffTripsService } from '../../trips/staff-trips.service';
import { TripDirectoryService } from './trip-directory.service';

@StaffOnly('support')
@Controller('admin')
export class TripDirectoryController {
  constructor(
    private readonly directory: TripDirectoryService,
    private readonly staffTrips: StaffTripsService,
  ) {}

  @Get('trips')
  @ResponseSchema(tripSummaryPageSchema)
  listTrips(@Query({ schema: tripQuerySchema }) query: TripQuery): Promise<Page<TripSummary>> {
    return this.directory.listTrips(query);
  }

  @Get('disputes')
  @ResponseSchema(tripSummaryPageSchema)
  listDisputes(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<TripSummary>> {
    return this.directory.listDisputes(query);
  }

  @Get('trips/:id')
  @ResponseSchema(tripDetailSchema)
  getTrip(@IdParam() tripId: string): Promise<TripDetail> {
    return this.directory.getTrip(tripId);
  }

  @Post('trips/:id/end')
  @HttpCode(HttpStatus.NO_CONTENT)
  endTrip(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() tripId: string,
    @Body({ schema: endTripRequestSchema }) { endAt, carParkId }: EndTripRequest,
  ): Promise<void> {
    return this.staffTrips.endTrip(staffMember.id, tripId, { endAt: new Date(endAt), carParkId });
  }

  @Post('trips/:id/resolve-dispute')
  @HttpCode(HttpStatus.NO_CONTENT)
  resolveDispute(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() tripId: string,
    @Body({ schema: resolveDisputeRequestSchema }) { correctedEndAt, reply }: ResolveDisputeRequest,
  ): Promise<void> {
    return this.staffTrips.resolveDispute(staffMember.id, tripId, {
      correctedEndAt: correctedEndAt ? new Date(correctedEndAt) : null,
      reply,
    });
  }
}
