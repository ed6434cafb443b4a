import { formatEndToEndId } from '@garbi/api/collections/iso20022/sepa-formats';
import type { Database } from '@garbi/api/database/database';
import { payments } from '@garbi/api/database/schema/index';
import { sql, type SQL } from 'drizzle-orm';
import type { TelematicsUnit } from '../testing/mqtt/telematics-unit';
import type { BankDebit } from './simulated-collections';
import type { TripLedger } from './trip-ledger';

async function selectMessages(database: Database, query: SQL): Promise<string[]> {
  const { rows } = await database.execute<{ message: string }>(query);
  return rows.map(({ message }) => message);
}

export function findOverlappingTrips(database: Database): Promise<string[]> {
  return selectMessages(
    database,
    sql`
      with rentals as (
        select id, created_at, greatest(
          lag(state_changed_at) over (partition by vehicle_id order by created_at),
          lag(state_changed_at) over (partition by user_id order by created_at)
        ) as previous_completed_at
        from trips
      )
      select format('Trip %s overlaps the previous trip of its vehicle or rider', id) as message
      from rentals where created_at < previous_completed_at`,
  );
}

/** Compares the debits that reached the bank with the trips that the riders made. */
export async function findWrongCharges(
  database: Database,
  { riddenTrips }: TripLedger,
  debits: BankDebit[],
): Promise<string[]> {
  const paymentRows = await database.select().from(payments);
  const tripIdsByEndToEndId = new Map(paymentRows.map(({ id, tripId }) => [formatEndToEndId(id), tripId]));
  const amountsByTripId = new Map<string | undefined, number[]>();
  for (const { endToEndId, amountCents } of debits) {
    const tripId = tripIdsByEndToEndId.get(endToEndId);
    amountsByTripId.set(tripId, [...(amountsByTripId.get(tripId) ?? []), amountCents]);
  }

  const messages = riddenTrips.flatMap(({ tripId, expectedCents }) => {
    const amounts = amountsByTripId.get(tripId) ?? [];
    if (amounts.length === 1 && amounts[0] === expectedCents) return [];
    return `Trip ${tripId} has debits of [${amounts.join(', ')}] cents; expected [${expectedCents}]`;
  });
  if (debits.length !== riddenTrips.length) {
    messages.push(`The bank executed ${debits.length} debits; expected ${riddenTrips.length}`);
  }
  return messages;
}

/** A vehicle in maintenance counts too, because only staff can return it to service. */
export async function findTransientStates(database: Database, units: TelematicsUnit[]): Promise<string[]> {
  const storedStates = await selectMessages(
    database,
    sql`
      select format('Reservation %s has state %s', id, state) as message
        from reservations where state <> 'converted'
      union all select format('Trip %s has state %s and paymentState %s', id, state, payment_state)
        from trips where state <> 'completed' or payment_state <> 'confirmed'
      union all select format('Payment %s has state %s', id, state)
        from payments where state <> 'confirmed'
      union all select format('Vehicle %s has state %s, isLocked %s and carParkId %L', id, state, is_locked::text, car_park_id)
        from vehicles where state <> 'available' or not is_locked or car_park_id is null
      union all select format('User %s has mandateStatus %s', id, mandate_status)
        from users where mandate_status <> 'active'
      union all select format('Email %s is undelivered after %s attempts', id, attempt_count)
        from outbox_emails`,
  );
  const unlockedUnits = units.filter(({ state }) => !state.isLocked);
  return [
    ...storedStates,
    ...unlockedUnits.map(({ vehicleId }) => `The unit of vehicle ${vehicleId} is unlocked`),
  ];
}
