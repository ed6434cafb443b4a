import {
  createTripRequestSchema,
  disputeTripRequestSchema,
  tripPageQuerySchema,
  tripPageSchema,
  tripSchema,
  type CreateTripRequest,
  type DisputeTripRequest,
  type Trip,
  type TripPage,
  type TripPageQuery,
} from '@garbi/shared';
import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../access/access.decorators';
import { ResponseSchema } from '../http/route-decorators';
import { IdParam } from '../http/validation';
import { TripCreationService } from './trip-creation.service';
import { TripDisputesService } from './trip-disputes.service';
import { TripFinishService } from './trip-finish.service';
import { TripQueriesService } from './trip-queries.service';
import { TripUnlockingService } from './trip-unlocking.service';

@Controller('trips')
export class TripsController {
  constructor(
    private readonly queries: TripQueriesService,
    private readonly creation: TripCreationService,
    private readonly unlocking: TripUnlockingService,
    private readonly finish: TripFinishService,
    private readonly disputes: TripDisputesService,
  ) {}

  @Get()
  @ResponseSchema(tripPageSchema)
  listTrips(
    @CurrentUserId() userId: string,
    @Query({ schema: tripPageQuerySchema }) { cursor }: TripPageQuery,
  ): Promise<TripPage> {
    return this.queries.getHistoryPage(userId, cursor);
  }

  @Post()
  @ResponseSchema(tripSchema, HttpStatus.CREATED)
  createTrip(
    @CurrentUserId() userId: string,
    @Body({ schema: createTripRequestSchema }) request: CreateTripRequest,
  ): Promise<Trip> {
    return this.creation.createTrip(userId, request);
  }

  @Get(':id')
  @ResponseSchema(tripSchema)
  getTrip(@CurrentUserId() userId: string, @IdParam() tripId: string): Promise<Trip> {
    return this.queries.getRiderTrip(userId, tripId);
  }

  @Post(':id/unlock')
  @ResponseSchema(tripSchema)
  unlockTrip(@CurrentUserId() userId: string, @IdParam() tripId: string): Promise<Trip> {
    return this.unlocking.unlockTrip(userId, tripId);
  }

  @Post(':id/finish')
  @ResponseSchema(tripSchema)
  finishTrip(@CurrentUserId() userId: string, @IdParam() tripId: string): Promise<Trip> {
    return this.finish.finishTrip(userId, tripId);
  }

  @Post(':id/dispute')
  @ResponseSchema(tripSchema)
  disputeTrip(
    @CurrentUserId() userId: string,
    @IdParam() tripId: string,
    @Body({ schema: disputeTripRequestSchema }) { body }: DisputeTripRequest,
  ): Promise<Trip> {
    return this.disputes.disputeTrip(userId, tripId, body);
  }
}
