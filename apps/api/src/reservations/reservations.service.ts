import type { Reservation } from '@garbi/shared';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { CarParksService } from '../car-parks/car-parks.service';
import { Database, type Transaction } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { carParks, reservations, trips, vehicles } from '../database/schema';
import { ApiError, createNotFoundError } from '../http/api-error';
import { JobScheduler } from '../jobs/job-scheduler';
import { TripUnlockingService } from '../trips/trip-unlocking.service';
import { rentedVehicleColumns } from '../vehicles/to-vehicle';
import {
  cancelReservations,
  expireReservations,
  prepareCancelStatement,
  type CancelStatement,
} from './release-reservations';
import { toReservation } from './to-reservation';

/** Reads, cancels and expires reservations. */
@Injectable()
export class ReservationsService implements OnModuleInit {
  private readonly cancelStatement: CancelStatement;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobScheduler: JobScheduler,
    private readonly carParksService: CarParksService,
    private readonly tripUnlocking: TripUnlockingService,
  ) {
    this.cancelStatement = prepareCancelStatement(database);
  }

  onModuleInit(): void {
    this.jobScheduler.registerJob('expireReservations', async (now) => {
      await expireReservations(this.database, now);
      this.carParksService.clearCache();
    });
  }

  async getReservation(userId: string, reservationId: string): Promise<Reservation> {
    const reservation = await this.findReservation(userId, eq(reservations.id, reservationId));
    if (!reservation) throw createNotFoundError('Reservation', reservationId);
    return reservation;
  }

  async findActiveReservation(userId: string): Promise<Reservation | null> {
    const reservation = await this.findReservation(userId, eq(reservations.state, 'active'));
    return reservation?.state === 'active' ? reservation : null;
  }

  /** Also cancels the reservation's trip while that is `unlocking`. An expired reservation is returned unchanged. */
  async cancelReservation(userId: string, reservationId: string): Promise<Reservation> {
    const now = this.clock.getNow();
    const [cancelledRecord] = await this.cancelStatement.execute({ reservationId, userId, now });
    if (cancelledRecord) {
      this.carParksService.clearCache();
      return toReservation(cancelledRecord, now);
    }

    const reservation = await this.getReservation(userId, reservationId);
    return reservation.state === 'converted'
      ? this.cancelConvertedReservation(userId, reservationId)
      : reservation;
  }

  cancelActiveReservation(transaction: Transaction, userId: string): Promise<void> {
    return cancelReservations(transaction, eq(reservations.userId, userId), this.clock.getNow());
  }

  private async cancelConvertedReservation(userId: string, reservationId: string): Promise<Reservation> {
    const trip = getSingleRow(
      await this.database.select({ id: trips.id }).from(trips).where(eq(trips.reservationId, reservationId)),
    );
    await this.tripUnlocking.cancelIfUnlocking(trip.id);

    const reservation = await this.getReservation(userId, reservationId);
    if (reservation.state === 'cancelled') return reservation;
    throw new ApiError('trip_active', `Trip ${trip.id} of reservation ${reservationId} has started`);
  }

  private async findReservation(userId: string, condition: SQL): Promise<Reservation | undefined> {
    const [record] = await this.database
      .select({ reservation: reservations, vehicle: rentedVehicleColumns, carPark: carParks })
      .from(reservations)
      .innerJoin(vehicles, eq(vehicles.id, reservations.vehicleId))
      .innerJoin(carParks, eq(carParks.id, reservations.carParkId))
      .where(and(eq(reservations.userId, userId), condition));
    return record && toReservation(record, this.clock.getNow());
  }
}
