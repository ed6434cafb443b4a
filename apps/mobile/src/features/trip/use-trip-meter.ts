import { calculateBillableMinutes, calculateTripCost, type Trip } from '@garbi/shared';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useServerTime } from '../../runtime/use-server-time';

interface TripMeter {
  elapsedSeconds: number;
  totalCents: number;
}

function readTripMeter(trip: Trip, now: Date): TripMeter {
  const startAt = new Date(trip.startAt ?? now);
  const endAt = new Date(trip.endAt ?? trip.meterStoppedAt ?? now);
  return {
    elapsedSeconds: Math.max(0, differenceInSeconds(endAt, startAt)),
    totalCents: calculateTripCost(calculateBillableMinutes(startAt, endAt), trip).totalCents,
  };
}

/** Computes the time and cost on the phone, so they also run offline. Renders every second. */
export function useTripMeter(trip: Trip): TripMeter {
  return {
    elapsedSeconds: useServerTime((now) => readTripMeter(trip, now).elapsedSeconds),
    totalCents: useServerTime((now) => readTripMeter(trip, now).totalCents),
  };
}
