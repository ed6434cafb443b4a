import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { LANGUAGES, termsSchema, type Language, type Terms } from '@garbi/shared';
import { expect } from 'vitest';
import { settings } from '../../src/database/schema';
import { createAnonymousClient } from '../support/clients';
import { it } from '../support/fixtures';

const OPERATOR_DETAILS = {
  operatorLegalName: 'Garbí Mobilitat, S.L.',
  operatorTaxId: 'B12345674',
  operatorAddress: 'Carrer de Pujades, 1',
  operatorEmail: 'hola@garbi.example',
  supportPhone: '+34930000000',
  insurerName: 'Assegurances del Port',
  insurancePolicyNumber: 'POL-778',
};

async function getTerms(server: TestServer, language: Language) {
  const response = await createAnonymousClient(server).get('/terms').query({ language }).expect(200);
  return termsSchema.parse(response.body);
}

function listParagraphs({ termsOfUse, privacyNotice }: Terms) {
  return [...termsOfUse.sections, ...privacyNotice.sections].flatMap(({ paragraphs }) => paragraphs);
}

function listNumbersByParagraph(terms: Terms) {
  return listParagraphs(terms).map((paragraph) => paragraph.match(/\d+/g));
}

it('has the version that the app reads from /config', async ({ server }) => {
  const config = await createAnonymousClient(server).get('/config');

  const terms = await getTerms(server, 'en');

  expect(terms.version).toBe(config.body.termsVersion);
});

it('quotes the current prices, excess and licence categories', async ({ server }) => {
  await server.database.update(settings).set({
    perMinuteCents: 52,
    fullInsuranceCentsPerMinute: 14,
    fullInsuranceExcessCents: 9900,
    acceptedLicenceCategories: ['A2', 'A'],
  });

  const text = listParagraphs(await getTerms(server, 'en')).join('\n');

  expect(text).toContain('Riding costs €0.52 a minute');
  expect(text).toContain('adds €0.14 a minute');
  expect(text).toContain('at most €99.00');
  expect(text).toContain('category A2 or A that');
});

it.for(LANGUAGES)('includes each of the operator’s details in %s', async (language, { server }) => {
  await server.database.update(settings).set(OPERATOR_DETAILS);

  const text = listParagraphs(await getTerms(server, language)).join('\n');

  expect(Object.values(OPERATOR_DETAILS).filter((detail) => !text.includes(detail))).toEqual([]);
});

it.for(LANGUAGES)(
  'has only complete sentences in %s while the operator’s details are empty',
  async (language, { server }) => {
    const paragraphs = listParagraphs(await getTerms(server, language));

    expect(paragraphs.filter((paragraph) => !paragraph.endsWith('.') || paragraph.includes('  '))).toEqual(
      [],
    );
  },
);

it.for(['es', 'ca'] as const)(
  'states the same numbers in %s as in English, paragraph by paragraph',
  async (language, { server }) => {
    const englishTerms = await getTerms(server, 'en');

    const terms = await getTerms(server, language);

    expect(listNumbersByParagraph(terms)).toEqual(listNumbersByParagraph(englishTerms));
  },
);

it('refuses an unsupported language', async ({ server }) => {
  const response = await createAnonymousClient(server).get('/terms?language=fr');

  expect(response.body).toMatchObject({ code: 'validation_failed', fields: [{ field: 'language' }] });
});
