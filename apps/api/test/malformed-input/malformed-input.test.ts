import { IMPORT_KINDS } from '@garbi/shared/admin/csv-imports';
import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { expect } from 'vitest';
import { TEST_SEED } from '../support/test-seed';
import { buildRequest, replaceFieldValue, type RouteInput } from './build-request';
import { it } from './fixtures';
import {
  createBankFileArbitrary,
  createCsvFileArbitrary,
  MALFORMED_BODIES,
  malformedHeadersArbitrary,
} from './malformed-requests';
import { listMalformedValues, randomValueArbitrary } from './malformed-values';

function sampleValues<T>(arbitrary: fc.Arbitrary<T>, count: number, seedOffset = 0) {
  return fc.sample(arbitrary, { seed: TEST_SEED + seedOffset, numRuns: count, unbiased: true });
}

function isCsvUpload({ method, url }: RouteInput) {
  return method === 'POST' && url.startsWith('/admin/imports');
}

it('accepts the input from which the malformed requests are derived', async ({ api }) => {
  const requests = api.validInputs.filter((input) => !isCsvUpload(input)).map(buildRequest);

  const failures = await api.findFailures(requests, (status) => status >= 400 && status !== 409);

  expect(requests).not.toEqual([]);
  expect(failures).toEqual([]);
});

it('has no server error for one malformed field in a valid request', async ({ api }) => {
  const inputFields = api.validInputs.flatMap((input) => input.fields.map((field) => ({ input, field })));
  const requests = inputFields.flatMap(({ input, field }, index) => {
    const values = [...listMalformedValues(field.value), ...sampleValues(randomValueArbitrary, 1, index)];
    return values.map((value) => buildRequest(replaceFieldValue(input, field, value)));
  });

  expect(await api.findFailures(requests)).toEqual([]);
});

it('has no server error for a malformed body or content type', async ({ api }) => {
  const requests = api.validInputs
    .filter(({ method }) => method !== 'GET')
    .flatMap((input) => MALFORMED_BODIES.map((body) => ({ ...buildRequest(input), ...body })));

  expect(await api.findFailures(requests)).toEqual([]);
});

it('has no server error for malformed headers', async ({ api }) => {
  const requests = api.validInputs.flatMap((input, index) =>
    sampleValues(malformedHeadersArbitrary, 2, index).map((headers) => ({ ...buildRequest(input), headers })),
  );

  expect(await api.findFailures(requests)).toEqual([]);
});

it('has no server error for invalid percent-encoding in a URL', async ({ api }) => {
  const requests = api.validInputs.map(buildRequest).flatMap((request) => [
    { ...request, url: request.url.replace('?', '%E0%A4%A?') },
    { ...request, url: `${request.url}%ED%A0%80%` },
  ]);

  expect(await api.findFailures(requests)).toEqual([]);
});

it('has no server error for a corrupted bank file', async ({ api }) => {
  const requests = sampleValues(createBankFileArbitrary(api.records), 80).map((content): InjectOptions => ({
    method: 'POST',
    url: '/admin/collections/bank-files',
    payload: { fileName: 'bank.xml', content },
  }));

  expect(await api.findFailures(requests)).toEqual([]);
});

it.for(IMPORT_KINDS)('has no server error for a corrupted CSV file of %s', async (kind, { api }) => {
  const url = `/admin/imports/${kind}`;
  const template = await api.sendRequest({ method: 'GET', url: `${url}/template` });
  const requests = sampleValues(createCsvFileArbitrary(template.body), 60).map((payload): InjectOptions => ({
    method: 'POST',
    url,
    headers: { 'content-type': 'text/csv' },
    payload,
  }));

  expect(await api.findFailures(requests)).toEqual([]);
});
