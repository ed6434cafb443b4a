import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { auditEntries } from '../../src/database/schema';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import {
  createDisputedTrip,
  getMandate,
  listPayments,
  listRefunds,
  payRefunds,
  readEmailTexts,
  resolveDispute,
  sendBankEvents,
  signMandate,
} from '../support/payments';
import { getTrip } from '../support/rentals';

/** Collects 540 cents, then corrects the trip to 450. */
async function createOverpaidTrip(server: TestServer) {
  const { rider, trip } = await createDisputedTrip(server, ['submitted', 'confirmed']);
  await resolveDispute(server, trip, 10);
  return { rider, trip };
}

describe('an unsubmitted payment', () => {
  it('waits while its trip is disputed', async ({ server }) => {
    const { trip } = await createDisputedTrip(server);

    await advanceClock(server, { days: 1 });

    expect(await listPayments(server, trip.id)).toMatchObject([{ state: 'pending' }]);
  });

  it.for([
    [null, 540],
    [10, 450],
  ] as const)(
    'with corrected minutes %s is collected once, for %i cents',
    async ([correctedMinutes, amountCents], { server }) => {
      const { trip } = await createDisputedTrip(server);
      await advanceClock(server, { minutes: 1 });

      await resolveDispute(server, trip, correctedMinutes);
      await advanceClock(server, { minutes: 1 });

      expect(await listPayments(server, trip.id)).toMatchObject([{ state: 'confirmed', amountCents }]);
    },
  );

  it('is announced again at its corrected amount', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server);

    await resolveDispute(server, trip, 10);

    expect(await readEmailTexts(server, rider)).toContainEqual(expect.stringContaining('€4.50'));
  });

  it('is announced for a new date when the charge is upheld weeks later', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server);
    await advanceClock(server, { days: 17 });

    await resolveDispute(server, trip, null);

    expect(await readEmailTexts(server, rider)).toContainEqual(
      expect.stringContaining('€5.40 by direct debit on or shortly after 27 January 2027'),
    );
  });

  it('is withdrawn by a correction to zero', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server);

    await resolveDispute(server, trip, 0);

    expect(await listPayments(server, trip.id)).toEqual([]);
    expect(await getTrip(rider, trip.id)).toMatchObject({ paymentState: 'confirmed' });
  });
});

describe('a correction of a submitted payment', () => {
  it('refunds nothing before the money is collected', async ({ server }) => {
    const { trip } = await createDisputedTrip(server, ['submitted']);

    await resolveDispute(server, trip, 10);

    expect(await listRefunds(server)).toEqual([]);
  });

  it('makes the difference due once the bank confirms', async ({ server }) => {
    const { trip } = await createDisputedTrip(server, ['submitted']);
    await resolveDispute(server, trip, 10);

    await sendBankEvents(server, trip.id, ['confirmed']);

    expect(await listRefunds(server)).toMatchObject([{ amountCents: 90, paidAt: null }]);
  });

  it('to zero leaves no outstanding trip when the debit fails', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server, ['submitted']);
    await resolveDispute(server, trip, 0);

    await sendBankEvents(server, trip.id, ['failed']);

    expect(await getMandate(rider)).toMatchObject({ outstandingTrips: [] });
  });
});

describe('a correction of a failed payment', () => {
  it('lowers the outstanding amount instead of refunding', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server, ['failed']);

    await resolveDispute(server, trip, 10);

    expect(await getMandate(rider)).toMatchObject({ outstandingCents: 450 });
    expect(await listRefunds(server)).toEqual([]);
  });

  it('to zero settles the trip', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server, ['failed']);

    await resolveDispute(server, trip, 0);

    expect(await getTrip(rider, trip.id)).toMatchObject({ paymentState: 'confirmed' });
  });
});

describe('the refund of a confirmed payment', () => {
  it('is the difference from the corrected total', async ({ server }) => {
    const { trip } = await createOverpaidTrip(server);

    expect(await listRefunds(server)).toMatchObject([{ tripId: trip.id, amountCents: 90, paidAt: null }]);
  });

  it('is marked as paid once', async ({ server }) => {
    await createOverpaidTrip(server);

    await Promise.all([payRefunds(server), payRefunds(server)]);

    expect(await server.database.$count(auditEntries, eq(auditEntries.action, 'refund_paid'))).toBe(1);
  });

  it('is cancelled by a return before it is paid', async ({ server }) => {
    const { trip } = await createOverpaidTrip(server);

    await sendBankEvents(server, trip.id, ['failed']);

    expect(await listRefunds(server)).toEqual([]);
  });

  it('is collected back, and not refunded again, after a return that follows its payment', async ({
    server,
  }) => {
    const { rider, trip } = await createOverpaidTrip(server);
    await payRefunds(server);
    await sendBankEvents(server, trip.id, ['failed']);

    await signMandate(server, rider);
    await advanceClock(server, { seconds: 3 });
    await sendBankEvents(server, trip.id, ['submitted', 'confirmed']);

    expect((await listPayments(server, trip.id)).at(-1)).toMatchObject({
      state: 'confirmed',
      amountCents: 450 + 90,
    });
    expect(await listRefunds(server)).toMatchObject([{ paidAt: expect.any(Date) }]);
  });
});
