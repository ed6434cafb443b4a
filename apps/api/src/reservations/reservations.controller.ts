import {
  createReservationRequestSchema,
  reservationSchema,
  type CreateReservationRequest,
  type Reservation,
} from '@garbi/shared';
import { Body, Controller, Get, HttpStatus, Post } from '@nestjs/common';
import { CurrentUserId } from '../access/access.decorators';
import { ResponseSchema } from '../http/route-decorators';
import { IdParam } from '../http/validation';
import { ReservationCreationService } from './reservation-creation.service';
import { ReservationsService } from './reservations.service';

@Controller('reservations')
export class ReservationsController {
  constructor(
    private readonly creation: ReservationCreationService,
    private readonly reservations: ReservationsService,
  ) {}

  @Post()
  @ResponseSchema(reservationSchema, HttpStatus.CREATED)
  reserveVehicle(
    @CurrentUserId() userId: string,
    @Body({ schema: createReservationRequestSchema }) { vehicleId }: CreateReservationRequest,
  ): Promise<Reservation> {
    return this.creation.reserveVehicle(userId, vehicleId);
  }

  @Get(':id')
  @ResponseSchema(reservationSchema)
  getReservation(@CurrentUserId() userId: string, @IdParam() reservationId: string): Promise<Reservation> {
    return this.reservations.getReservation(userId, reservationId);
  }

  @Post(':id/cancel')
  @ResponseSchema(reservationSchema)
  cancelReservation(@CurrentUserId() userId: string, @IdParam() reservationId: string): Promise<Reservation> {
    return this.reservations.cancelReservation(userId, reservationId);
  }
}
