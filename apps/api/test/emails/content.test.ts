import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import type { Language } from '@garbi/shared';
import { describe, expect } from 'vitest';
import { settings } from '../../src/database/schema';
import type { RiderEmail, TripReceiptEmail } from '../../src/emails/rider-email';
import { enqueueEmail, getLatestEmail } from '../support/accounts';
import { createRider } from '../support/clients';
import { runJobs } from '../support/clock';
import { it } from '../support/fixtures';

const DEBIT = { maskedIban: 'ES•• •••• 1332', mandateReference: 'GARBI-7F3A', collectionDate: '2027-01-11' };

const RECEIPT: TripReceiptEmail = {
  kind: 'trip_receipt',
  tripId: '3f2b8c1e-7a54-4d0b-9c11-5e6f7a8b9c0d',
  plate: '4821 MKL',
  startCarParkName: 'Estació del Nord',
  endCarParkName: 'Sagrada Família',
  startAt: '2027-01-08T09:00:00.000Z',
  endAt: '2027-01-08T09:12:00.000Z',
  insurance: 'full',
  minutes: 12,
  perMinuteCents: 45,
  insuranceCentsPerMinute: 10,
  debit: DEBIT,
};

/** Returns `email` as the inbox receives it, with plain spaces in place of no-break spaces in its text. */
async function deliverEmail(server: TestServer, email: RiderEmail, language: Language = 'en') {
  const rider = await createRider(server, { language });
  await enqueueEmail(server, rider, email);
  await runJobs(server);
  const { text, html } = getLatestEmail(server, rider.user.email);
  return { text: text.replaceAll('\u00A0', ' '), html };
}

describe('trip receipt', () => {
  it('gives the trip’s facts in Barcelona time', async ({ server }) => {
    const { text } = await deliverEmail(server, RECEIPT);

    expect(text).toContain(
      'Pick-up · 10:00: Estació del Nord\nReturn · 10:12: Sagrada Família\nMotorbike: 4821 MKL',
    );
  });

  it('breaks the total down', async ({ server }) => {
    const { text } = await deliverEmail(server, RECEIPT);

    expect(text).toContain('Riding · 12 min × €0.45: €5.40\nFull cover · 12 min × €0.10: €1.20');
    expect(text).toContain('Total: €6.60\nVAT included (21%): €1.15');
  });

  it.for([
    ['en', 'We’ll collect €6.60 by direct debit on or shortly after 11 January 2027.'],
    ['es', 'Cargaremos 6,60 € en tu cuenta el 11 de enero de 2027 o poco después.'],
    ['ca', 'Carregarem 6,60 € al teu compte el dia 11 de gener'],
  ] as const)('announces the debit in %s', async ([language, expected], { server }) => {
    const { text } = await deliverEmail(server, RECEIPT, language);

    expect(text).toContain(expected);
  });

  it('identifies the mandate and the creditor', async ({ server }) => {
    const { text } = await deliverEmail(server, RECEIPT);

    expect(text).toContain(
      'Mandate: GARBI-7F3A\nCreditor: Garbí Mobilitat, S.L.\nCreditor ID: ES11000B12345674',
    );
  });

  it('says that a trip of zero minutes costs nothing', async ({ server }) => {
    const { text } = await deliverEmail(server, { ...RECEIPT, minutes: 0, debit: null });

    expect(text).toContain('There is nothing to pay.');
  });

  it('asks for a direct debit when none could be scheduled', async ({ server }) => {
    const { text } = await deliverEmail(server, { ...RECEIPT, debit: null });

    expect(text).toContain('Your direct debit isn’t active.');
  });
});

describe('payment emails', () => {
  const PAYMENT = { tripStartAt: RECEIPT.startAt, amountCents: 810 };

  it('names the amount and the trip of a failed payment', async ({ server }) => {
    const { text } = await deliverEmail(server, {
      kind: 'payment_failed',
      ...PAYMENT,
      maskedIban: DEBIT.maskedIban,
    });

    expect(text).toContain('We couldn’t collect €8.10 for your trip on 8 January 2027.');
  });

  it('announces a retried debit', async ({ server }) => {
    const { text } = await deliverEmail(server, { kind: 'payment_scheduled', ...PAYMENT, debit: DEBIT });

    expect(text).toContain('We’ll collect €8.10 by direct debit on or shortly after 11 January 2027.');
  });

  it('quotes the signed wording in the copy of a mandate', async ({ server }) => {
    const mandate = { ...DEBIT, accountHolder: 'Laia Serra', signedAt: RECEIPT.startAt };

    const { text } = await deliverEmail(server, { kind: 'mandate_signed', ...mandate });

    expect(text).toContain('you authorise (A) Garbí Mobilitat, S.L. to send instructions to your bank');
  });
});

describe('layout', () => {
  it('keeps markup and template syntax in a message as text', async ({ server }) => {
    const body = '<b>Hola</b> & {{subject}}';

    const { text, html } = await deliverEmail(server, {
      kind: 'support_reply',
      body,
      reply: '</div><h2>Adéu',
    });

    expect(text).toContain(body);
    expect(html).toContain('&lt;b&gt;Hola&lt;/b&gt; &amp; {{subject}}');
    expect(html).toContain('&lt;/div&gt;&lt;h2&gt;Adéu');
  });

  it('keeps markup in a table cell as text', async ({ server }) => {
    const { html } = await deliverEmail(server, { ...RECEIPT, endCarParkName: '<i>Nord</i>' });

    expect(html).toContain('&lt;i&gt;Nord&lt;/i&gt;');
  });

  it('ends with the operator’s details that are set', async ({ server }) => {
    await server.database
      .update(settings)
      .set({ operatorLegalName: 'Garbí, S.L.', operatorAddress: 'Pujades, 1' });

    const { text } = await deliverEmail(server, RECEIPT);

    expect(text.trimEnd().split('\n').at(-1)).toBe('Garbí, S.L. · Pujades, 1');
  });

  it('refers to a logo that a mail client can embed', async ({ server }) => {
    const { html } = await deliverEmail(server, RECEIPT);

    const { headers } = await fetch(/<img\s+src="([^"]+)"/.exec(html)![1]!);

    expect(headers.get('content-type')).toBe('image/png');
    expect(headers.get('cross-origin-resource-policy')).toBe('cross-origin');
  });
});
