import { calculateBillableMinutes, calculateTripCost } from '@garbi/shared';
import { max } from 'date-fns/max';
import { findEnclosingCarPark } from '../car-parks/find-enclosing-car-park';
import type { QueryExecutor } from '../database/database';
import type { TripRow, VehicleRow } from '../database/schema';

export interface TripEnd {
  endAt: Date;
  carParkId: string;
}

type ReturnCheck =
  { end: TripEnd; refusal?: never } | { end?: never; refusal: 'outside_car_park' | 'not_charging' };

export function getStartAt(trip: TripRow): Date {
  if (!trip.startAt) throw new Error(`Trip ${trip.id} has state "${trip.state}" and no startAt`);
  return trip.startAt;
}

export function calculateTripTotals(trip: TripRow, endAt: Date): Pick<TripRow, 'minutes' | 'totalCents'> {
  const minutes = calculateBillableMinutes(getStartAt(trip), endAt);
  return { minutes, totalCents: calculateTripCost(minutes, trip).totalCents };
}

/** Returns where and when the active `trip` ends according to the latest report of `vehicle`, or why it does not. */
export async function checkReturn(
  executor: QueryExecutor,
  trip: TripRow,
  vehicle: VehicleRow,
): Promise<ReturnCheck> {
  const carPark = await findEnclosingCarPark(executor, vehicle);
  if (!carPark) return { refusal: 'outside_car_park' };
  if (!vehicle.isPluggedIn || !vehicle.plugChangedAt) return { refusal: 'not_charging' };
  return { end: { carParkId: carPark.id, endAt: max([getStartAt(trip), vehicle.plugChangedAt]) } };
}
