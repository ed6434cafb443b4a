import type { TripEndSource, TripState } from '@garbi/shared';
import type { TripEventType } from '@garbi/shared/admin/trip-events';
import { and, eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { getSingleRow } from '../database/query-results';
import { reservations, trips, vehicles, type TripRow } from '../database/schema';
import { buildParkedState } from '../vehicles/availability';
import { assertTripState } from './assert-trip-state';
import { recordTripEvent } from './record-trip-event';
import { calculateTripTotals, type TripEnd } from './trip-billing';
import type { TripContext } from './trip-transactions.service';

interface Transition {
  from: readonly TripState[];
  to: TripState;
  changes?: Partial<TripRow>;
  event: { type: TripEventType; detail?: string | null };
}

async function applyTransition(
  { transaction, trip, now }: TripContext,
  transition: Transition,
): Promise<void> {
  assertTripState(trip, transition.from);
  const { tripId } = getSingleRow(
    await transaction
      .update(trips)
      .set({ ...transition.changes, state: transition.to, stateChangedAt: now })
      .where(and(eq(trips.id, trip.id), eq(trips.state, trip.state)))
      .returning({ tripId: trips.id }),
  );
  await recordTripEvent(transaction, { ...transition.event, tripId, createdAt: now });
}

async function updateVehicle(
  { transaction, vehicle }: TripContext,
  changes: PgUpdateSetSource<typeof vehicles>,
): Promise<void> {
  await transaction.update(vehicles).set(changes).where(eq(vehicles.id, vehicle.id));
}

export async function startTrip(context: TripContext): Promise<void> {
  await applyTransition(context, {
    from: ['unlocking'],
    to: 'active',
    changes: { startAt: context.now },
    event: { type: 'started' },
  });
  await updateVehicle(context, { carParkId: null });
}

export async function cancelTrip(context: TripContext, source: 'rider' | 'automatic'): Promise<void> {
  const { transaction, trip } = context;
  await applyTransition(context, {
    from: ['unlocking'],
    to: 'cancelled',
    event: { type: 'cancelled', detail: source },
  });
  await transaction
    .update(reservations)
    .set({ state: 'cancelled' })
    .where(eq(reservations.id, trip.reservationId));
  await updateVehicle(context, {
    state: trip.failedUnlockCount > 0 ? 'maintenance' : buildParkedState(),
    currentUserId: null,
  });
}

/** Fixes the cost, and records the lock command that the caller sends next. Staff can restate a pending end. */
export async function beginEnding(
  context: TripContext,
  end: TripEnd,
  endSource: TripEndSource,
): Promise<void> {
  const { endAt, carParkId: endCarParkId } = end;
  await applyTransition(context, {
    from: ['active', 'ending'],
    to: 'ending',
    changes: { endAt, endCarParkId, endSource, ...calculateTripTotals(context.trip, endAt) },
    event: { type: 'finish_accepted', detail: endSource },
  });
  await updateVehicle(context, { lockRequestedAt: context.now });
}

export async function resumeTrip(context: TripContext): Promise<void> {
  await applyTransition(context, {
    from: ['ending'],
    to: 'active',
    changes: { endAt: null, endCarParkId: null, endSource: null, minutes: 0, totalCents: 0 },
    event: { type: 'lock_refused' },
  });
}

export async function completeTrip(context: TripContext): Promise<void> {
  const { trip, vehicle } = context;
  await applyTransition(context, {
    from: ['ending'],
    to: 'completed',
    event: { type: 'completed', detail: vehicle.isLocked ? null : 'lock_unconfirmed' },
  });
  await updateVehicle(context, {
    state: vehicle.isLocked ? buildParkedState() : 'maintenance',
    currentUserId: null,
    carParkId: trip.endCarParkId,
  });
}

export async function openDispute(context: TripContext): Promise<void> {
  await applyTransition(context, {
    from: ['completed'],
    to: 'disputed',
    changes: { disputedAt: context.now },
    event: { type: 'disputed' },
  });
}

export async function closeDispute(context: TripContext, correctedEndAt: Date | null): Promise<void> {
  await applyTransition(context, {
    from: ['disputed'],
    to: 'completed',
    changes: correctedEndAt
      ? { endAt: correctedEndAt, ...calculateTripTotals(context.trip, correctedEndAt) }
      : {},
    event: { type: 'dispute_resolved', detail: correctedEndAt ? 'corrected' : 'upheld' },
  });
}
