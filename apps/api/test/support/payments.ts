import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { mandateSchema, type Trip } from '@garbi/shared';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { vi } from 'vitest';
import type { PaymentEvent } from '../../src/adapters/mandate-provider';
import { SepaMandateProvider } from '../../src/adapters/sepa-mandate-provider';
import { payments, refunds } from '../../src/database/schema';
import { PaymentEventsService } from '../../src/payments/payment-events.service';
import { RefundsService } from '../../src/payments/refunds.service';
import { StaffTripsService } from '../../src/trips/staff-trips.service';
import { createAnonymousClient, createStaffClient, type Rider } from './clients';
import { runJobs } from './clock';
import { createCompletedTrip } from './rentals';

export const GERMAN_ACCOUNT = { accountHolder: 'Laia Serra', iban: 'DE89370400440532013000' };
export const BRITISH_ACCOUNT = {
  accountHolder: 'Laia Serra',
  iban: 'GB29NWBK60161331926819',
  bic: 'NWBKGB2L',
  street: '12 Baker Street',
  postCode: 'NW1 6XE',
  town: 'London',
  countryCode: 'GB',
};

/** Makes the server's bank answer as in production: mandates activate at once, and payments wait for a batch. */
export function enableSepaProvider(server: TestServer) {
  const provider = new SepaMandateProvider();
  vi.spyOn(server.bank, 'getStatus').mockImplementation(() => provider.getStatus());
  vi.spyOn(server.bank, 'queuePayment').mockImplementation(() => provider.queuePayment());
}

/** Returns the path and query of a new mandate page. */
export async function startMandate(rider: Rider) {
  const response = await rider.post('/mandate').expect(201);
  const { pathname, search } = new URL(response.body.url);
  return pathname + search;
}

export function submitMandateForm(server: TestServer, pagePath: string, overrides: object = {}) {
  return createAnonymousClient(server)
    .post(pagePath)
    .type('form')
    .send({ ...GERMAN_ACCOUNT, ...overrides });
}

export async function signMandate(server: TestServer, rider: Rider, overrides: object = {}) {
  await submitMandateForm(server, await startMandate(rider), overrides).expect(303);
}

export async function getMandate(rider: Rider) {
  const response = await rider.get('/mandate').expect(200);
  return mandateSchema.parse(response.body);
}

export function listPayments(server: TestServer, tripId: string) {
  return server.database
    .select()
    .from(payments)
    .where(eq(payments.tripId, tripId))
    .orderBy(payments.attemptNumber);
}

/** Reports each of `states` for the trip's latest payment. */
export async function sendBankEvents(server: TestServer, tripId: string, states: PaymentEvent['state'][]) {
  const payment = (await listPayments(server, tripId)).at(-1)!;
  for (const state of states)
    await server.app.get(PaymentEventsService).applyEvent({ paymentId: payment.id, state });
}

export async function disputeTrip(rider: Rider, tripId: string) {
  await rider.post(`/trips/${tripId}/dispute`).send({ body: 'The charger was broken.' }).expect(200);
}

/** Disputes a trip of 12 minutes at 45 cents, after `bankEvents` have reached its payment. */
export async function createDisputedTrip(server: TestServer, bankEvents: PaymentEvent['state'][] = []) {
  const { rider, trip } = await createCompletedTrip(server, { minutes: 12 });
  await sendBankEvents(server, trip.id, bankEvents);
  await disputeTrip(rider, trip.id);
  return { rider, trip };
}

/** Upholds the charge when `correctedMinutes` is `null`. */
export async function resolveDispute(server: TestServer, trip: Trip, correctedMinutes: number | null) {
  const { staffMember } = await createStaffClient(server);
  const correctedEndAt = correctedMinutes === null ? null : addMinutes(trip.startAt!, correctedMinutes);
  await server.app
    .get(StaffTripsService)
    .resolveDispute(staffMember.id, trip.id, { correctedEndAt, reply: 'We have checked the trip.' });
}

export function listRefunds(server: TestServer) {
  return server.database.select().from(refunds);
}

export async function payRefunds(server: TestServer) {
  const { staffMember } = await createStaffClient(server);
  for (const { id } of await listRefunds(server))
    await server.app.get(RefundsService).markRefundPaid(staffMember.id, id);
}

/** Delivers the outbox, and returns the text of the rider's emails, newest first. */
export async function readEmailTexts(server: TestServer, rider: Rider) {
  await runJobs(server);
  return server.inbox.listEmails(rider.user.email).map(({ text }) => text);
}
