import { riderDetailSchema } from '@garbi/shared/admin/riders';
import { expect } from 'vitest';
import { createRider, createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { listIds } from './lists';

const IDENTITY = { fullName: 'Gal·la Núñez d’Alòs', email: 'g_nunez+moto@correu.cat' };

it.for([
  'NUNEZ',
  'núñ',
  ' alos   galla ',
  "d'Alos",
  'G_Nunez+moto@correu.cat',
  'correu.cat',
  '612 34 56 78',
  '+34 612-345-678',
  '0034612345678',
  '(+34) 612 34',
])('finds a rider by "%s"', async (q, { server }) => {
  const { user } = await createRider(server, IDENTITY);
  await createRider(server, { email: 'other@example.com', verification: 'none' });

  const ids = await listIds(await createStaffClient(server), '/admin/riders', { q });

  expect(ids).toEqual([user.id]);
});

it.for(['nunez serra', '%', '_', "'", '\\', '& | ! :*', '+', '🛵', '699 99 99 99'])(
  'finds no rider by "%s"',
  async (q, { server }) => {
    await createRider(server, IDENTITY);

    const ids = await listIds(await createStaffClient(server), '/admin/riders', { q });

    expect(ids).toEqual([]);
  },
);

it('says why a rider cannot reserve', async ({ server }) => {
  const admin = await createStaffClient(server);
  const { user } = await createRider(server, { mandateStatus: 'failed' });

  const response = await admin.get(`/admin/riders/${user.id}`);

  expect(riderDetailSchema.parse(response.body).refusal).toBe('mandate_not_active');
});

it('omits deleted accounts from the list', async ({ server }) => {
  const rider = await createRider(server);
  await rider.delete('/me').expect(204);

  const ids = await listIds(await createStaffClient(server), '/admin/riders');

  expect(ids).toEqual([]);
});
