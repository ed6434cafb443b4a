import { FakeMandateProvider } from '@garbi/dev-server/bank/fake-mandate-provider';
import { describe, expect } from 'vitest';
import { PaymentEventsService } from '../../src/payments/payment-events.service';
import { createAnonymousClient } from '../support/clients';
import { advanceClock, runJobs } from '../support/clock';
import { it } from '../support/fixtures';
import {
  enableSepaProvider,
  getMandate,
  listPayments,
  readEmailTexts,
  sendBankEvents,
  signMandate,
} from '../support/payments';
import { createCompletedTrip, createPluggedInTrip, getTrip, listTripEvents } from '../support/rentals';

describe('charging a trip', () => {
  it('commits a pending payment with the completed trip', async ({ server }) => {
    const { trip } = await createCompletedTrip(server, { minutes: 12, insurance: 'full' });

    expect(await listPayments(server, trip.id)).toMatchObject([{ state: 'pending', amountCents: 660 }]);
  });

  it('confirms a zero total with no debit', async ({ server }) => {
    const { trip } = await createCompletedTrip(server, { minutes: 0 });

    expect(trip.paymentState).toBe('confirmed');
    expect(await listPayments(server, trip.id)).toEqual([]);
  });

  it('announces the amount, the account and the collection date in the receipt', async ({ server }) => {
    const { rider } = await createCompletedTrip(server);

    const [receipt] = await readEmailTexts(server, rider);

    expect(receipt).toContain('€5.40');
    expect(receipt).toContain('1332');
    expect(receipt).toContain('11 January 2027');
  });

  it('logs each payment state as a trip event', async ({ server }) => {
    const { trip } = await createCompletedTrip(server);

    await advanceClock(server, { minutes: 1 });

    const paymentEvents = (await listTripEvents(server, trip.id)).filter(
      ({ type }) => type === 'payment_changed',
    );
    expect(paymentEvents.map(({ detail }) => detail)).toEqual(['pending', 'submitted', 'confirmed']);
  });
});

describe('FakeMandateProvider', () => {
  it.for([
    [1, 'pending'],
    [2, 'submitted'],
    [4, 'confirmed'],
  ] as const)('after %i s leaves a payment %s', async ([seconds, paymentState], { server }) => {
    const { rider, trip } = await createCompletedTrip(server);

    await advanceClock(server, { seconds });

    expect(await getTrip(rider, trip.id)).toMatchObject({ paymentState });
  });

  it('collects a queued payment after a restart', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);
    await runJobs(server);
    await server.clock.addOffset(4);
    const restartedBank = await FakeMandateProvider.load({ ...server, isClockFrozen: true });
    restartedBank.setPaymentListener((event) => server.app.get(PaymentEventsService).applyEvent(event));

    await restartedBank.runStep();

    expect(await getTrip(rider, trip.id)).toMatchObject({ paymentState: 'confirmed' });
  });

  it('declines a payment on request', async ({ server }) => {
    const { trip } = await createCompletedTrip(server);

    await createAnonymousClient(server).post(`/dev/trips/${trip.id}/decline-payment`).expect(200);

    expect(await listPayments(server, trip.id)).toMatchObject([
      { state: 'failed', failureReasonCode: 'AM04' },
    ]);
  });
});

describe('bank events', () => {
  it.beforeEach(({ server }) => enableSepaProvider(server));

  it('leave the payment and the mandate failed after confirmed, failed, confirmed', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);

    await sendBankEvents(server, trip.id, ['submitted', 'confirmed', 'failed', 'confirmed']);

    expect(await getTrip(rider, trip.id)).toMatchObject({ paymentState: 'failed' });
    expect((await rider.get('/me')).body.user.mandateStatus).toBe('failed');
  });

  it('make a failed trip outstanding', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);

    await sendBankEvents(server, trip.id, ['failed']);

    expect(await getMandate(rider)).toMatchObject({
      status: 'failed',
      outstandingCents: 540,
      outstandingTrips: [{ tripId: trip.id, endAt: trip.endAt, amountCents: 540 }],
    });
  });

  it('email the rider once for a repeated failure', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);
    const earlierEmails = await readEmailTexts(server, rider);

    await sendBankEvents(server, trip.id, ['failed', 'failed']);

    expect(await readEmailTexts(server, rider)).toEqual([expect.stringContaining('€5.40'), ...earlierEmails]);
  });

  it('fail the unsubmitted payments of a failed mandate', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);
    const { trip: laterTrip } = await createCompletedTrip(server, { rider });

    await sendBankEvents(server, trip.id, ['failed']);

    expect(await listPayments(server, laterTrip.id)).toMatchObject([
      { state: 'failed', failureReasonCode: 'MD01' },
    ]);
  });

  it('let a running trip finish after a return, and add it to the outstanding amount', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server, { minutes: 12 });
    const { trip: runningTrip } = await createPluggedInTrip(server, { rider, minutes: 10 });
    await sendBankEvents(server, trip.id, ['submitted', 'confirmed', 'failed']);

    await rider.post(`/trips/${runningTrip.id}/finish`).expect(200);
    await runJobs(server);

    expect(await getMandate(rider)).toMatchObject({ outstandingCents: 540 + 450 });
  });

  it('record a return that arrives after the account was deleted', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);
    await sendBankEvents(server, trip.id, ['submitted', 'confirmed']);
    await rider.delete('/me').expect(204);

    await sendBankEvents(server, trip.id, ['failed']);

    expect(await listPayments(server, trip.id)).toMatchObject([{ state: 'failed' }]);
  });
});

describe('a new mandate', () => {
  it.beforeEach(({ server }) => enableSepaProvider(server));

  it('retries the outstanding amount as a new attempt', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);
    await sendBankEvents(server, trip.id, ['failed']);

    await signMandate(server, rider);

    expect(await listPayments(server, trip.id)).toMatchObject([
      { attemptNumber: 1, state: 'failed' },
      { attemptNumber: 2, state: 'pending', amountCents: 540 },
    ]);
  });

  it('announces the retry', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);
    await sendBankEvents(server, trip.id, ['failed']);
    await advanceClock(server, { days: 10 });

    await signMandate(server, rider);

    expect(await readEmailTexts(server, rider)).toContainEqual(expect.stringContaining('20 January 2027'));
  });

  it('is not failed by a repeated failure of the earlier attempt', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);
    const [firstAttempt] = await listPayments(server, trip.id);
    await server.bank.declinePayment(firstAttempt!.id);
    await signMandate(server, rider);

    await server.bank.declinePayment(firstAttempt!.id);

    expect(await getMandate(rider)).toMatchObject({ status: 'active', outstandingCents: 0 });
  });

  it('takes over an unsubmitted payment', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);

    await signMandate(server, rider);

    expect(await getTrip(rider, trip.id)).toMatchObject({
      paymentState: 'pending',
      maskedIban: 'DE•• •••• 3000',
    });
  });

  it('leaves a submitted payment on the previous account', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);
    await sendBankEvents(server, trip.id, ['submitted']);

    await signMandate(server, rider);

    expect(await getTrip(rider, trip.id)).toMatchObject({
      paymentState: 'submitted',
      maskedIban: 'ES•• •••• 1332',
    });
  });

  it('retries a debit that the previous account returns later', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);
    await sendBankEvents(server, trip.id, ['submitted', 'confirmed']);
    await signMandate(server, rider);

    await sendBankEvents(server, trip.id, ['failed']);

    expect(await getTrip(rider, trip.id)).toMatchObject({
      paymentState: 'pending',
      maskedIban: 'DE•• •••• 3000',
    });
  });
});
