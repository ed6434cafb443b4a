import { UNFINISHED_TRIP_STATES, type Trip } from '@garbi/shared';
import { toCarParkSummary } from '../car-parks/to-car-park-summary';
import type { CarParkRow, TripRow, VehicleRow } from '../database/schema';
import { isInsideRidingZone } from '../riding-zone/riding-zone';
import { toRentedVehicle } from '../vehicles/to-vehicle';
import { calculateTripTotals } from './trip-billing';

export interface TripRecord {
  trip: TripRow;
  vehicle: VehicleRow;
  startCarPark: CarParkRow;
  endCarPark: CarParkRow | null;
  maskedIban: string | null;
}

export function toTrip(record: TripRecord, meterStoppedAt: Date | null, now: Date): Trip {
  const { trip, vehicle, startCarPark, endCarPark, maskedIban } = record;
  const { minutes, totalCents } =
    trip.state === 'active' ? calculateTripTotals(trip, meterStoppedAt ?? now) : trip;
  const isUnfinished = UNFINISHED_TRIP_STATES.some((state) => state === trip.state);

  return {
    id: trip.id,
    userId: trip.userId,
    vehicleId: trip.vehicleId,
    reservationId: trip.reservationId,
    insurance: trip.insurance,
    state: trip.state,
    createdAt: trip.createdAt.toISOString(),
    startAt: trip.startAt?.toISOString() ?? null,
    endAt: trip.endAt?.toISOString() ?? null,
    endSource: trip.endSource,
    startCarParkId: trip.startCarParkId,
    endCarParkId: trip.endCarParkId,
    startCarPark: toCarParkSummary(startCarPark),
    endCarPark: endCarPark && toCarParkSummary(endCarPark),
    minutes,
    perMinuteCents: trip.perMinuteCents,
    insuranceCentsPerMinute: trip.insuranceCentsPerMinute,
    totalCents,
    paymentState: trip.paymentState,
    maskedIban,
    disputedAt: trip.disputedAt?.toISOString() ?? null,
    failedUnlockCount: trip.failedUnlockCount,
    vehicle: toRentedVehicle(vehicle),
    vehiclePosition: isUnfinished ? { lat: vehicle.lat, lon: vehicle.lon } : null,
    isOutsideZone: isUnfinished && !isInsideRidingZone(vehicle),
    meterStoppedAt: meterStoppedAt?.toISOString() ?? null,
  };
}
