import { IMPORT_KINDS, type ImportKind } from '@garbi/shared/admin/csv-imports';
import type { InjectOptions } from 'fastify';
import { describe, expect } from 'vitest';
import { buildRequest, replaceFieldValue, type RouteInput } from './build-request';
import { listCorruptedBankFiles, listCorruptedCsvFiles, listValidBankFiles } from './corrupted-files';
import { it } from './fixtures';
import { MALFORMED_BODIES, malformedHeadersArbitrary } from './malformed-requests';
import { listMalformedValues, randomValueArbitrary, sampleValues } from './malformed-values';

function buildBankFileUpload(payload: string): InjectOptions {
  return {
    method: 'POST',
    url: '/admin/collections/bank-files?fileName=bank.xml',
    headers: { 'content-type': 'application/xml' },
    payload,
  };
}

function buildCsvUpload(kind: ImportKind, payload: string | Buffer): InjectOptions {
  return { method: 'POST', url: `/admin/imports/${kind}`, headers: { 'content-type': 'text/csv' }, payload };
}

function isFileUpload({ method, url }: RouteInput) {
  return method === 'POST' && (url.startsWith('/admin/imports') || url === '/admin/collections/bank-files');
}

it('accepts the input from which the malformed requests are derived', async ({ api }) => {
  const requests = api.validInputs.filter((input) => !isFileUpload(input)).map(buildRequest);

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

describe('a bank file', () => {
  it('is accepted before its corruption', async ({ api }) => {
    const requests = listValidBankFiles(api.records).map(buildBankFileUpload);

    expect(await api.findFailures(requests, (status) => status >= 400)).toEqual([]);
  });

  it('causes no server error when it is corrupted', async ({ api }) => {
    const requests = listValidBankFiles(api.records).flatMap(listCorruptedBankFiles).map(buildBankFileUpload);

    expect(await api.findFailures(requests)).toEqual([]);
  });
});

describe.for(IMPORT_KINDS)('a CSV file of %s', (kind) => {
  const templateRequest: InjectOptions = { method: 'GET', url: `/admin/imports/${kind}/template` };

  it('is accepted before its corruption', async ({ api }) => {
    const template = await api.sendRequest(templateRequest);

    const response = await api.sendRequest(buildCsvUpload(kind, template.body));

    expect(response.statusCode).toBe(200);
  });

  it('causes no server error when it is corrupted', async ({ api }) => {
    const template = await api.sendRequest(templateRequest);
    const requests = listCorruptedCsvFiles(template.body).map((file) => buildCsvUpload(kind, file));

    expect(await api.findFailures(requests)).toEqual([]);
  });
});
