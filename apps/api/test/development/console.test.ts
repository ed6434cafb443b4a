import { ConsoleService } from '@garbi/dev-server/console/console.service';
import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { expect } from 'vitest';
import { createAnonymousClient } from '../support/clients';
import { it } from '../support/fixtures';
import { createActiveTrip } from '../support/rentals';

async function listRows(server: TestServer) {
  const columns = await server.app.get(ConsoleService).listColumns();
  return columns.flat().flatMap(({ rows }) => rows);
}

async function listOptions(server: TestServer) {
  return (await listRows(server)).flatMap(({ options }) => options ?? []);
}

function requestSignInLink(server: TestServer, email: string) {
  return createAnonymousClient(server).post('/dev/sign-in-links').send({ email }).expect(201);
}

it('lists the test logins', async ({ server }) => {
  const response = await createAnonymousClient(server).get('/dev');

  expect(response.text).toContain('laia@example.com');
});

it('selects each option of the phone and the motorbike when it is pressed', async ({ server }) => {
  await createActiveTrip(server);
  const options = await listOptions(server);
  expect.hasAssertions();

  for (const [index, { label, method, path, body }] of options.entries()) {
    await server.app.inject({ method, url: path, payload: body });

    expect((await listOptions(server))[index]).toMatchObject({ label, isSelected: true });
  }
});

it('shows a QR code for the latest sign-in link only', async ({ server }) => {
  await requestSignInLink(server, 'first@example.com');
  await requestSignInLink(server, 'second@example.com');

  const rows = await listRows(server);

  expect(rows.filter(({ link, qrCodeUrl }) => link && qrCodeUrl)).toMatchObject([
    { description: 'second@example.com' },
  ]);
});
