import { findEligibilityRefusal, isCarParkOpen, RESERVATION_MINUTES, type Reservation } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { Clock } from '../adapters/clock';
import { CarParksService } from '../car-parks/car-parks.service';
import { Database } from '../database/database';
import { getSingleRow, isUniqueViolation } from '../database/query-results';
import type { ReservationRow } from '../database/schema';
import { ApiError, createNotFoundError } from '../http/api-error';
import { SettingsService } from '../settings/settings.service';
import { expireReservations } from './release-reservations';
import { ReservationsService } from './reservations.service';
import {
  prepareContextStatement,
  prepareInsertStatement,
  type ContextStatement,
  type InsertStatement,
  type NewReservation,
  type ReserveContext,
} from './reserve-statements';
import { toReservation } from './to-reservation';

function createRentalInProgressError(userId: string): ApiError {
  return new ApiError('rental_in_progress', `User ${userId} already has a reservation or a trip`);
}

function createVehicleUnavailableError(vehicleId: string): ApiError {
  return new ApiError('vehicle_unavailable', `Vehicle ${vehicleId} is not reservable`);
}

/** Reserves in two round trips: one read that finds any refusal, and one atomic write that settles races. */
@Injectable()
export class ReservationCreationService {
  private readonly contextStatement: ContextStatement;
  private readonly insertStatement: InsertStatement;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: SettingsService,
    private readonly carParks: CarParksService,
    private readonly reservations: ReservationsService,
  ) {
    this.contextStatement = prepareContextStatement(database);
    this.insertStatement = prepareInsertStatement(database);
  }

  async reserveVehicle(userId: string, vehicleId: string): Promise<Reservation> {
    try {
      return await this.createReservation(userId, vehicleId);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;

      // A repeated request is refused because of the reservation that the first one created.
      const activeReservation = await this.reservations.findActiveReservation(userId);
      if (activeReservation?.vehicleId === vehicleId) return activeReservation;
      throw error;
    }
  }

  private async createReservation(userId: string, vehicleId: string): Promise<Reservation> {
    const { acceptedLicenceCategories, perMinuteCents, fullInsuranceCentsPerMinute } =
      await this.settings.getSettings();
    const now = this.clock.getNow();
    const { user, licence, hasRental, vehicle, carPark } = await this.loadContext(userId, vehicleId, now);

    const refusal = findEligibilityRefusal({ user, licence, acceptedLicenceCategories, now });
    if (refusal) throw new ApiError(refusal, `User ${userId} is not eligible to reserve`);
    if (hasRental) throw createRentalInProgressError(userId);
    if (!carPark) throw createVehicleUnavailableError(vehicleId);
    if (!isCarParkOpen(carPark, now)) {
      throw new ApiError(
        'car_park_closed',
        `Car park ${carPark.id} has openingHours "${carPark.openingHours}"`,
      );
    }

    const reservation = await this.insertReservation({
      userId,
      vehicleId,
      carParkId: carPark.id,
      perMinuteCents,
      fullInsuranceCentsPerMinute,
      createdAt: now,
      expiresAt: addMinutes(now, RESERVATION_MINUTES),
    });
    this.carParks.clearCache();
    return toReservation({ reservation, vehicle, carPark }, now);
  }

  private async loadContext(userId: string, vehicleId: string, now: Date): Promise<ReserveContext> {
    const [context] = await this.contextStatement.execute({ userId, vehicleId });
    if (!context) throw createNotFoundError('Vehicle', vehicleId);
    if (!context.hasRental && context.vehicle.state !== 'reserved') return context;

    // The reservation that holds the rider or the vehicle may have expired since the expiry job last ran.
    await expireReservations(this.database, now);
    return getSingleRow(await this.contextStatement.execute({ userId, vehicleId }));
  }

  private async insertReservation(values: NewReservation): Promise<ReservationRow> {
    const [reservation] = await this.insertStatement.execute(values).catch((error: unknown) => {
      throw isUniqueViolation(error) ? createRentalInProgressError(values.userId) : error;
    });
    if (!reservation) throw createVehicleUnavailableError(values.vehicleId);
    return reservation;
  }
}
