import type TestAgent from 'supertest/lib/agent';
import { expect } from 'vitest';
import { createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { listAuditEntries } from './lists';

async function updateSettings(admin: TestAgent, changes: object) {
  const { body: settings } = await admin.get('/admin/settings').expect(200);
  return admin.put('/admin/settings').send({ ...settings, ...changes });
}

it('gives riders a new rate at once', async ({ server }) => {
  const admin = await createStaffClient(server);
  await admin.get('/config').expect(200);

  await updateSettings(admin, { perMinuteCents: 52 });

  expect((await admin.get('/config')).body.perMinuteCents).toBe(52);
});

it('normalises values as people type them', async ({ server }) => {
  const response = await updateSettings(await createStaffClient(server), {
    supportPhone: '931 23 45 67',
    operatorTaxId: ' b12345674',
    operatorEmail: ' ',
    acceptedLicenceCategories: ['B', 'A1', 'B'],
  });

  expect(response.body).toMatchObject({
    supportPhone: '+34931234567',
    operatorTaxId: 'B12345674',
    operatorEmail: '',
    acceptedLicenceCategories: ['A1', 'B'],
  });
});

it.for<[string, unknown]>([
  ['perMinuteCents', 0],
  ['perMinuteCents', 4500],
  ['fullInsuranceCentsPerMinute', 0.1],
  ['acceptedLicenceCategories', []],
  ['supportPhone', '12'],
  ['operatorEmail', 'hola'],
])('refuses the setting %s: %j', async ([field, value], { server }) => {
  const response = await updateSettings(await createStaffClient(server), { [field]: value });

  expect(response.body.fields).toMatchObject([{ field }]);
});

it('audits a change of the settings', async ({ server }) => {
  const admin = await createStaffClient(server);

  await updateSettings(admin, { perMinuteCents: 52 });

  expect(await listAuditEntries(admin)).toMatchObject([{ action: 'settings_updated' }]);
});

it('names the settings that are still empty in the overview', async ({ server }) => {
  const admin = await createStaffClient(server);
  await updateSettings(admin, {
    operatorTaxId: 'B12345674',
    operatorAddress: 'Pallars, 100',
    operatorEmail: 'hola@garbi.example',
    insurancePolicyNumber: 'MA-1',
  });

  const response = await admin.get('/admin/overview');

  expect(response.body.emptySettings).toEqual(['operatorLegalName', 'insurerName', 'supportPhone']);
});
