import type { Reservation, ReservationState } from '@garbi/shared';
import { toCarParkSummary } from '../car-parks/to-car-park-summary';
import type { CarParkRow, ReservationRow } from '../database/schema';
import { toRentedVehicle, type RentedVehicleRow } from '../vehicles/to-vehicle';

export interface ReservationRecord {
  reservation: ReservationRow;
  vehicle: RentedVehicleRow;
  carPark: CarParkRow;
}

/** From `expiresAt` a reservation is expired, whether or not the expiry job has stored that. */
export function getReservationState(reservation: ReservationRow, now: Date): ReservationState {
  return reservation.state === 'active' && reservation.expiresAt <= now ? 'expired' : reservation.state;
}

export function toReservation({ reservation, vehicle, carPark }: ReservationRecord, now: Date): Reservation {
  return {
    id: reservation.id,
    userId: reservation.userId,
    vehicleId: reservation.vehicleId,
    createdAt: reservation.createdAt.toISOString(),
    expiresAt: reservation.expiresAt.toISOString(),
    state: getReservationState(reservation, now),
    perMinuteCents: reservation.perMinuteCents,
    fullInsuranceCentsPerMinute: reservation.fullInsuranceCentsPerMinute,
    vehicle: toRentedVehicle(vehicle),
    carPark: toCarParkSummary(carPark),
  };
}
