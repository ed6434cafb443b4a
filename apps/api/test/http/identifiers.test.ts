import { expect } from 'vitest';
import { createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { createCarPark } from '../support/fleet';

it('treats an upper-case identifier as the same record', async ({ server }) => {
  const admin = await createStaffClient(server);
  const carPark = await createCarPark(server);

  const response = await admin.put(`/admin/car-parks/${carPark.id.toUpperCase()}`).send(carPark);

  expect(response.status).toBe(204);
});
