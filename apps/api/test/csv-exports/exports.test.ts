import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import type { ExportKind } from '@garbi/shared/admin/csv-exports';
import { parse } from 'csv-parse/sync';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { generatePaymentRows } from '../../src/csv-exports/payment-rows';
import { EXPORT_BATCH_SIZE } from '../../src/csv-exports/read-in-batches';
import { auditEntries, payments, refunds, trips } from '../../src/database/schema';
import { createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { createActiveTrip, createCompletedTrip } from '../support/rentals';

async function exportRows(server: TestServer, kind: ExportKind, date = '2027-01-08') {
  const admin = await createStaffClient(server);
  const response = await admin.get(`/admin/exports/${kind}`).query({ from: date, to: date }).expect(200);
  return parse<Record<string, string>>(response.text, { bom: true, columns: true });
}

/** Inserts payments at one instant of 1 February that a `Date` cannot hold, and returns their sorted identifiers. */
async function insertFebruaryPayments(server: TestServer, paymentCount: number) {
  const { trip } = await createCompletedTrip(server);
  const failedAttempts = Array.from({ length: paymentCount }, (_, index) => ({
    id: crypto.randomUUID(),
    tripId: trip.id,
    attemptNumber: index + 2,
    amountCents: trip.totalCents,
    state: 'failed' as const,
    createdAt: sql`'2027-02-01T10:00:00.000123Z'`,
  }));
  await server.database.insert(payments).values(failedAttempts);
  return failedAttempts.map(({ id }) => id).sort();
}

it('exports a trip with its cost and VAT, in Barcelona time', async ({ server }) => {
  const { trip, vehicle, carPark } = await createCompletedTrip(server, { minutes: 12, insurance: 'full' });

  expect(await exportRows(server, 'trips')).toEqual([
    {
      trip_id: trip.id,
      rider_id: trip.userId,
      plate: vehicle.plate,
      start_time: '2027-01-08 10:00',
      end_time: '2027-01-08 10:12',
      start_car_park: carPark.name,
      end_car_park: carPark.name,
      state: 'completed',
      payment_state: 'pending',
      insurance: 'full',
      minutes: '12',
      riding_eur: '5.4',
      insurance_eur: '1.2',
      net_eur: '5.45',
      vat_percent: '21',
      vat_eur: '1.15',
      total_eur: '6.6',
    },
  ]);
});

it('omits an unfinished trip', async ({ server }) => {
  await createActiveTrip(server);

  expect(await exportRows(server, 'trips')).toEqual([]);
});

it('counts a trip that ends at midnight in Barcelona in the new day only', async ({ server }) => {
  await createCompletedTrip(server);
  await server.database.update(trips).set({ endAt: new Date('2027-03-29T00:00:00+02:00') });

  expect(await exportRows(server, 'trips', '2027-03-28')).toHaveLength(0);
  expect(await exportRows(server, 'trips', '2027-03-29')).toHaveLength(1);
});

it('exports a debit with its VAT', async ({ server }) => {
  const { trip } = await createCompletedTrip(server, { minutes: 12 });

  expect(await exportRows(server, 'payments')).toMatchObject([
    { trip_id: trip.id, type: 'debit', state: 'pending', net_eur: '4.46', vat_eur: '0.94', total_eur: '5.4' },
  ]);
});

it('exports a refund as a negative amount', async ({ server }) => {
  const { trip } = await createCompletedTrip(server);
  await server.database
    .insert(refunds)
    .values({ tripId: trip.id, amountCents: 121, createdAt: server.clock.getNow() });

  const rows = await exportRows(server, 'payments');

  expect(rows.at(-1)).toMatchObject({ type: 'refund', net_eur: '-1', vat_eur: '-0.21', total_eur: '-1.21' });
});

it('exports each row once when more than a batch of rows share one instant', async ({ server }) => {
  const paymentIds = await insertFebruaryPayments(server, EXPORT_BATCH_SIZE + 5);

  const rows = await exportRows(server, 'payments', '2027-02-01');

  expect(rows.map((row) => row.payment_id)).toEqual(paymentIds);
});

it('continues after the last payment of a batch is deleted during the export', async ({ server }) => {
  const paymentIds = await insertFebruaryPayments(server, EXPORT_BATCH_SIZE + 5);
  const cursorId = paymentIds[EXPORT_BATCH_SIZE - 1]!;
  const period = { startAt: new Date('2027-02-01'), endAt: new Date('2027-02-02') };

  const exportedIds = [];
  for await (const rows of generatePaymentRows(server.database, period)) {
    exportedIds.push(...rows.map((row) => row.payment_id));
    await server.database.delete(payments).where(eq(payments.id, cursorId));
  }

  expect(exportedIds).toEqual(paymentIds);
});

it('records an export in the audit log', async ({ server }) => {
  await exportRows(server, 'payments');

  expect(await server.database.select().from(auditEntries)).toMatchObject([{ action: 'payments_exported' }]);
});

it('refuses a range that ends before it starts', async ({ server }) => {
  const admin = await createStaffClient(server);

  const response = await admin.get('/admin/exports/trips?from=2027-01-08&to=2027-01-07');

  expect(response.body).toMatchObject({ code: 'validation_failed', fields: [{ field: 'to' }] });
});
