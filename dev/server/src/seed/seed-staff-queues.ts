import { getSingleRow } from '@garbi/api/database/query-results';
import {
  payments,
  staffMembers,
  supportMessages,
  trips,
  vehicles,
  type TripRow,
} from '@garbi/api/database/schema/index';
import { StaffTripsService } from '@garbi/api/trips/staff-trips.service';
import { TripDisputesService } from '@garbi/api/trips/trip-disputes.service';
import { MaintenanceService } from '@garbi/api/vehicles/maintenance.service';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import type { DevServer } from '../create-dev-server';
import { seedCollections } from './seed-collections';
import type { SampleRiderIds } from './seed-riders';

const MAINTENANCE_PLATE = '2718 MLD';
const CORRECTED_TRIP_MINUTES = 5;

async function findLatestUndisputedTrip({ database }: DevServer, userIds: string[]): Promise<TripRow> {
  const isCandidate = and(inArray(trips.userId, userIds), isNull(trips.disputedAt));
  return getSingleRow(
    await database.select().from(trips).where(isCandidate).orderBy(desc(trips.startAt)).limit(1),
  );
}

async function seedDeclinedPayment(server: DevServer, userId: string): Promise<void> {
  const trip = await findLatestUndisputedTrip(server, [userId]);
  const payment = getSingleRow(
    await server.database.select().from(payments).where(eq(payments.tripId, trip.id)),
  );
  await server.bank.declinePayment(payment.id);
}

async function seedDispute(server: DevServer, userIds: string[], body: string): Promise<TripRow> {
  const trip = await findLatestUndisputedTrip(server, userIds);
  await server.app.get(TripDisputesService).disputeTrip(trip.userId, trip.id, body);
  return trip;
}

async function seedCorrectedTrip(server: DevServer, staffId: string, userIds: string[]): Promise<void> {
  const trip = await seedDispute(
    server,
    userIds,
    'The first two chargers were broken, so I paid for extra minutes.',
  );
  const reply = 'Sorry about the chargers. We have removed those minutes and will refund the difference.';
  const correctedEndAt = addMinutes(trip.createdAt, CORRECTED_TRIP_MINUTES);
  await server.app.get(StaffTripsService).resolveDispute(staffId, trip.id, { correctedEndAt, reply });
}

async function seedMessages({ database, clock }: DevServer, riderIds: SampleRiderIds): Promise<void> {
  const now = clock.getNow();
  await database.insert(supportMessages).values([
    {
      userId: riderIds.approved,
      body: 'Can I leave the motorbike at the airport for an early flight?',
      createdAt: subMinutes(now, 300),
      reply: 'Yes. The car parks at T1 and T2 are open 24 hours. Have a good flight!',
      repliedAt: subMinutes(now, 270),
    },
    {
      userId: riderIds.declined,
      body: 'I have changed banks. How do I pay for my last trip?',
      createdAt: subMinutes(now, 45),
    },
  ]);
}

/** Leaves a failed payment, a message, a dispute, a refund, a vehicle in maintenance and payments to collect. */
export async function seedStaffQueues(server: DevServer, riderIds: SampleRiderIds): Promise<void> {
  const { app, database } = server;
  const admin = getSingleRow(
    await database.select().from(staffMembers).where(eq(staffMembers.role, 'admin')),
  );

  await seedDeclinedPayment(server, riderIds.declined);
  await seedMessages(server, riderIds);
  await seedDispute(
    server,
    riderIds.regulars,
    'The barrier stayed closed, and I waited five minutes for the attendant.',
  );

  await seedCorrectedTrip(server, admin.id, riderIds.regulars);

  const vehicle = getSingleRow(
    await database.select().from(vehicles).where(eq(vehicles.plate, MAINTENANCE_PLATE)),
  );
  await app.get(MaintenanceService).startMaintenance(admin.id, vehicle.id);

  await seedCollections(server, admin.id, riderIds.regulars);
}
