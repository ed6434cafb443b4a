import {
  carParks,
  mandates,
  payments,
  reservations,
  tripEvents,
  trips,
  vehicles,
} from '@garbi/api/database/schema/index';
import { SettingsService } from '@garbi/api/settings/settings.service';
import {
  calculateTripCost,
  getTripRates,
  RESERVATION_MINUTES,
  type Insurance,
  type Prices,
  type TripRates,
} from '@garbi/shared';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';
import type { DevServer } from '../create-dev-server';
import type { SampleRiderIds } from './seed-riders';

const APPROVED_RIDER_DAYS_AGO = [1, 3, 6, 9, 18, 21, 33, 41];
const DECLINED_RIDER_DAYS_AGO = [3, 12];
const HISTORY_DAY_COUNT = 30;
const WALKING_MINUTES = 6;

// These lists have different lengths, so cycling through them gives varied trips.
const DAILY_TRIP_COUNTS = [1, 2, 0, 1, 3, 1, 0, 2, 1];
const START_MINUTES_OF_DAY = [451, 1040, 529, 1204, 783, 1092, 395, 880, 660, 1280, 975];
const TRIP_MINUTES = [12, 18, 28, 16, 7, 13, 22];
const TRIP_INSURANCES: Insurance[] = ['full', 'third_party', 'third_party'];

interface TripSlot {
  userId: string;
  daysAgo: number;
}

interface SampleTrip extends TripRates, Prices {
  id: string;
  reservationId: string;
  userId: string;
  vehicleId: string;
  insurance: Insurance;
  startCarParkId: string;
  endCarParkId: string;
  startAt: Date;
  endAt: Date;
  minutes: number;
  totalCents: number;
}

function getCyclicItem<T>(items: readonly T[], index: number): T {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty; expected at least one item');
  return item;
}

function listTripSlots({ approved, declined, regulars }: SampleRiderIds): TripSlot[] {
  const slots = [
    ...APPROVED_RIDER_DAYS_AGO.map((daysAgo) => ({ userId: approved, daysAgo })),
    ...DECLINED_RIDER_DAYS_AGO.map((daysAgo) => ({ userId: declined, daysAgo })),
  ];
  for (let daysAgo = 1; daysAgo <= HISTORY_DAY_COUNT; daysAgo++) {
    for (const [riderIndex, userId] of regulars.entries()) {
      const tripCount = getCyclicItem(DAILY_TRIP_COUNTS, daysAgo * (riderIndex + 1));
      slots.push(...Array.from({ length: tripCount }, () => ({ userId, daysAgo })));
    }
  }
  return slots;
}

async function buildSampleTrips(
  { app, database, clock }: DevServer,
  slots: TripSlot[],
): Promise<SampleTrip[]> {
  const prices = await app.get(SettingsService).getSettings();
  const carParkRows = await database.select().from(carParks).orderBy(carParks.name);
  const vehicleRows = await database.select().from(vehicles).orderBy(vehicles.plate);

  return slots.map(({ userId, daysAgo }, index) => {
    const insurance = getCyclicItem(TRIP_INSURANCES, index);
    const rates = getTripRates(prices, insurance);
    const minutes = getCyclicItem(TRIP_MINUTES, index);
    const startAt = addMinutes(
      startOfDay(subDays(clock.getNow(), daysAgo)),
      getCyclicItem(START_MINUTES_OF_DAY, index),
    );
    return {
      ...rates,
      fullInsuranceCentsPerMinute: prices.fullInsuranceCentsPerMinute,
      id: randomUUID(),
      reservationId: randomUUID(),
      userId,
      vehicleId: getCyclicItem(vehicleRows, index).id,
      insurance,
      startCarParkId: getCyclicItem(carParkRows, 2 + index * 3).id,
      endCarParkId: getCyclicItem(carParkRows, 15 + index * 7).id,
      startAt,
      endAt: addMinutes(startAt, minutes),
      minutes,
      totalCents: calculateTripCost(minutes, rates).totalCents,
    };
  });
}

function toReservationRow(trip: SampleTrip): typeof reservations.$inferInsert {
  const createdAt = addMinutes(trip.startAt, -WALKING_MINUTES);
  const expiresAt = addMinutes(createdAt, RESERVATION_MINUTES);
  return {
    ...trip,
    id: trip.reservationId,
    carParkId: trip.startCarParkId,
    state: 'converted',
    createdAt,
    expiresAt,
  };
}

function toTripRow(trip: SampleTrip): typeof trips.$inferInsert {
  return {
    ...trip,
    state: 'completed',
    endSource: 'rider',
    paymentState: 'confirmed',
    createdAt: trip.startAt,
    stateChangedAt: trip.endAt,
  };
}

function toEventRows({ id: tripId, startAt, endAt }: SampleTrip): (typeof tripEvents.$inferInsert)[] {
  return [
    { tripId, type: 'created', createdAt: startAt },
    { tripId, type: 'started', createdAt: startAt },
    { tripId, type: 'finish_accepted', createdAt: endAt },
    { tripId, type: 'completed', createdAt: endAt },
  ];
}

function toPaymentRow(trip: SampleTrip, mandateId: string | undefined): typeof payments.$inferInsert {
  return {
    tripId: trip.id,
    mandateId,
    attemptNumber: 1,
    amountCents: trip.totalCents,
    state: 'confirmed',
    createdAt: trip.endAt,
    queuedAt: trip.endAt,
  };
}

/** Inserts completed and paid trips for the riders who have ridden. */
export async function seedTrips(server: DevServer, riderIds: SampleRiderIds): Promise<void> {
  const { database } = server;
  const sampleTrips = await buildSampleTrips(server, listTripSlots(riderIds));
  const mandateRows = await database.select().from(mandates);
  const mandateIdsByUserId = new Map(mandateRows.map(({ userId, id }) => [userId, id]));

  await database.insert(reservations).values(sampleTrips.map(toReservationRow));
  await database.insert(trips).values(sampleTrips.map(toTripRow));
  await database.insert(tripEvents).values(sampleTrips.flatMap(toEventRows));
  await database
    .insert(payments)
    .values(sampleTrips.map((trip) => toPaymentRow(trip, mandateIdsByUserId.get(trip.userId))));
}
