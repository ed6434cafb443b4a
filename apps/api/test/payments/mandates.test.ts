import { MANDATE_SIGNED_PATH } from '@garbi/shared';
import { describe, expect, vi } from 'vitest';
import { AppConfig } from '../../src/config/app-config';
import { mandates } from '../../src/database/schema';
import { MandateRecordsService } from '../../src/mandates/mandate-records.service';
import { createAnonymousClient, createRider } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import {
  enableSepaProvider,
  GERMAN_ACCOUNT,
  getMandate,
  readEmailTexts,
  signMandate,
  startMandate,
  submitMandateForm,
} from '../support/payments';

const WITHOUT_MANDATE = { mandateStatus: 'none' };

describe('mandate page', () => {
  it('shows the creditor, its identifier and the mandate reference', async ({ server }) => {
    const pagePath = await startMandate(await createRider(server));

    const { text } = await createAnonymousClient(server)
      .get(pagePath)
      .expect(200)
      .expect('Content-Type', /html/);

    expect(text).toContain('Garbí Mobilitat, S.L.');
    expect(text).toContain('ES11000B12345674');
    expect(text).toMatch(/GARBI-[0-9A-F]{16}/);
  });

  it.for([
    ['en', 'within 8 weeks'],
    ['es', 'dentro de las 8 semanas'],
    ['ca', 'dins de les 8 setmanes'],
  ])('shows the refund notice in the language %s', async ([language, expectedText], { server }) => {
    const pagePath = await startMandate(await createRider(server, { language }));

    const { text } = await createAnonymousClient(server).get(pagePath);

    expect(text).toContain(expectedText);
  });

  it('keeps the typed values as text beside a field error', async ({ server }) => {
    const pagePath = await startMandate(await createRider(server));

    const { status, text } = await submitMandateForm(server, pagePath, {
      accountHolder: 'Laia "<b>',
      iban: 'es91 2100',
    });

    expect(status).toBe(400);
    expect(text).toContain('This IBAN isn’t valid.');
    expect(text).toContain('es91 2100');
    expect(text).toContain('Laia &quot;&lt;b&gt;');
  });

  it('expires after 30 minutes, in the rider’s language', async ({ server }) => {
    const pagePath = await startMandate(await createRider(server, { language: 'ca' }));
    await advanceClock(server, { minutes: 30 });

    const { status, text } = await submitMandateForm(server, pagePath);

    expect(status).toBe(410);
    expect(text).toContain('Aquesta pàgina ha caducat');
  });

  it('redirects to the confirmation once signed', async ({ server }) => {
    const pagePath = await startMandate(await createRider(server));

    const response = await submitMandateForm(server, pagePath).redirects(1);

    expect(response.redirects).toEqual([`${server.url}${MANDATE_SIGNED_PATH}?language=en`]);
    expect(response.text).toContain('Mandate signed');
  });

  it('signs one mandate when the form is submitted several times at once', async ({ server }) => {
    const pagePath = await startMandate(await createRider(server, WITHOUT_MANDATE));

    await Promise.all(Array.from({ length: 5 }, () => submitMandateForm(server, pagePath).expect(303)));

    expect(await server.database.$count(mandates)).toBe(1);
  });

  it('can be framed by the configured ancestors', async ({ server }) => {
    const { headers } = await createAnonymousClient(server).get(MANDATE_SIGNED_PATH);

    expect(headers['content-security-policy']).toContain('frame-ancestors http://localhost:*');
    expect(headers).not.toHaveProperty('x-frame-options');
  });

  it('cannot be framed when no ancestor is configured', async ({ server }) => {
    vi.spyOn(server.app.get(AppConfig), 'frameAncestors', 'get').mockReturnValue([]);

    const { headers } = await createAnonymousClient(server).get(MANDATE_SIGNED_PATH);

    expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
    expect(headers).toHaveProperty('x-frame-options');
  });
});

describe('mandate status', () => {
  it.for(['none', 'active', 'failed'])(
    'stays %s when the page is abandoned',
    async (mandateStatus, { server }) => {
      const rider = await createRider(server, { mandateStatus });

      await startMandate(rider);
      await advanceClock(server, { hours: 1 });

      expect(await getMandate(rider)).toMatchObject({ status: mandateStatus });
    },
  );

  it('is pending until the provider decides', async ({ server }) => {
    const rider = await createRider(server, WITHOUT_MANDATE);

    await signMandate(server, rider);

    expect(await getMandate(rider)).toMatchObject({ status: 'pending', maskedIban: 'DE•• •••• 3000' });
  });

  it('becomes active on the rider once the provider accepts it', async ({ server }) => {
    const rider = await createRider(server, WITHOUT_MANDATE);
    await signMandate(server, rider);

    await advanceClock(server, { seconds: 3 });

    expect((await rider.get('/me')).body.user.mandateStatus).toBe('active');
  });

  it('is active on signature with the SEPA provider', async ({ server }) => {
    enableSepaProvider(server);
    const rider = await createRider(server, WITHOUT_MANDATE);

    await signMandate(server, rider);

    expect(await getMandate(rider)).toMatchObject({ status: 'active' });
  });

  it('keeps the current account active while its replacement is pending', async ({ server }) => {
    const rider = await createRider(server);

    await signMandate(server, rider);

    expect(await getMandate(rider)).toMatchObject({
      status: 'active',
      maskedIban: 'ES•• •••• 1332',
      replacementMaskedIban: 'DE•• •••• 3000',
    });
  });

  it('changes account when the replacement becomes active', async ({ server }) => {
    const rider = await createRider(server);
    await signMandate(server, rider);

    await advanceClock(server, { seconds: 3 });

    expect(await getMandate(rider)).toMatchObject({
      maskedIban: 'DE•• •••• 3000',
      replacementMaskedIban: null,
    });
  });

  it('keeps the current account when the provider refuses its replacement', async ({ server }) => {
    vi.spyOn(server.bank, 'getStatus').mockResolvedValue('failed');
    const rider = await createRider(server);

    await signMandate(server, rider);

    expect(await getMandate(rider)).toMatchObject({ status: 'active', maskedIban: 'ES•• •••• 1332' });
  });
});

describe('signed mandate', () => {
  it('stores the evidence of consent', async ({ server }) => {
    const rider = await createRider(server, WITHOUT_MANDATE);

    await submitMandateForm(server, await startMandate(rider)).set('User-Agent', 'Test phone');

    const [record] = await server.app
      .get(MandateRecordsService)
      .listMandateRecords(server.database, rider.user.id);
    expect(record).toMatchObject({
      ...GERMAN_ACCOUNT,
      signedAt: server.clock.getNow().toISOString(),
      consent: {
        text: expect.stringContaining('you authorise (A) Garbí Mobilitat, S.L.'),
        ipAddress: '127.0.0.1',
        userAgent: 'Test phone',
      },
    });
  });

  it('is emailed to the rider', async ({ server }) => {
    const rider = await createRider(server, WITHOUT_MANDATE);

    await signMandate(server, rider);

    const [mandate] = await server.database.select().from(mandates);
    expect(await readEmailTexts(server, rider)).toEqual([expect.stringContaining(mandate!.reference)]);
  });

  it('leaves no readable IBAN in its row', async ({ server }) => {
    await signMandate(server, await createRider(server, WITHOUT_MANDATE));

    const [mandate] = await server.database.select().from(mandates);
    expect(Object.values(mandate!).join()).not.toContain(GERMAN_ACCOUNT.iban);
  });
});
