import { ProductionStack, stopProcess } from '@garbi/dev-server/testing/production-stack';
import { waitUntil } from '@garbi/dev-server/testing/wait-until';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import supertest from 'supertest';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { carParks, staffMembers, users } from '../../src/database/schema';
import { resolveResourcePath } from '../../src/resource-path';
import {
  approveLicence,
  collectPayments,
  connectVehicle,
  rideVehicle,
  signInFirstAdmin,
  signMandate,
  signUpRider,
} from './production-steps';

beforeAll(() => {
  execSync('npm run build', { cwd: resolveResourcePath('.') });
});

async function createStack() {
  const stack = await ProductionStack.create();
  onTestFinished(() => stack.close());
  return stack;
}

async function isHealthy(apiUrl: string) {
  const response = await supertest(apiUrl)
    .get('/health')
    .catch(() => null);
  return response?.ok === true;
}

/** Sends a request that waits for a table lock until `releaseLock` is called. */
async function startBlockedRequest({ temporaryDatabase }: ProductionStack, apiUrl: string) {
  const client = await temporaryDatabase.database.$client.connect();
  await client.query('begin; lock table settings');
  const response = fetch(`${apiUrl}/config`);
  const waitingLocksQuery = `select from pg_locks where relation = 'settings'::regclass and not granted`;
  await waitUntil('the blocked query', async () => (await client.query(waitingLocksQuery)).rowCount);
  return { response, releaseLock: () => client.release(true) };
}

it('takes a rider from sign-up to a payment that a bank file confirms', async () => {
  const stack = await createStack();
  const { url } = await stack.startApiProcess();
  const admin = await signInFirstAdmin(stack, url);
  const unit = await connectVehicle(stack, admin);

  const rider = await signUpRider(stack, url);
  await approveLicence(admin);
  await signMandate(rider);
  const tripId = await rideVehicle(rider, unit);
  await collectPayments(admin);

  const trip = await rider.get(`/trips/${tripId}`);
  expect(trip.body).toMatchObject({ state: 'completed', totalCents: 55, paymentState: 'confirmed' });
});

it('has no development route', async () => {
  const { url } = await (await createStack()).startApiProcess();

  const response = await supertest(url).post('/dev/riders');

  expect(response.status).toBe(404);
});

it('starts with no sample data or test login', async () => {
  const stack = await createStack();

  await stack.startApiProcess();

  const { database } = stack.temporaryDatabase;
  expect(await Promise.all([users, staffMembers, carParks].map((table) => database.$count(table)))).toEqual([
    0, 0, 0,
  ]);
});

it('limits sign-in links for each client behind a trusted proxy', async () => {
  const stack = await createStack();
  stack.environment.TRUSTED_PROXIES = '127.0.0.1';
  const { url } = await stack.startApiProcess();
  const requestLink = (clientAddress: string) =>
    supertest(url).post('/auth/link').set('X-Forwarded-For', clientAddress);
  await Promise.all(Array.from({ length: 120 }, () => requestLink('192.0.2.1')));

  const responses = [await requestLink('192.0.2.1'), await requestLink('192.0.2.2')];

  expect(responses.map(({ body }) => body.code)).toEqual(['rate_limited', 'validation_failed']);
});

it('bundles no development module', () => {
  const sourceMapNames = readdirSync(resolveResourcePath('dist')).filter((name) => name.endsWith('.map'));

  const sources = sourceMapNames.flatMap(
    (name) => JSON.parse(readFileSync(resolveResourcePath(`dist/${name}`), 'utf8')).sources,
  );

  expect(sources).toContain('../src/main.ts');
  expect(sources.filter((source) => /\/(dev|test)\//.test(source))).toEqual([]);
});

it('migrates an empty database when three processes start at once', async () => {
  const stack = await createStack();

  const apiProcesses = await Promise.all([
    stack.startApiProcess(),
    stack.startApiProcess(),
    stack.startApiProcess(),
  ]);

  const responses = await Promise.all(apiProcesses.map(({ url }) => supertest(url).get('/config')));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

it('exits with the cause when a variable is missing', async () => {
  const stack = await createStack();
  delete stack.environment.SMTP_URL;

  await expect(stack.startApiProcess()).rejects.toThrow('SMTP_URL: Not set');
});

it('answers a running request before it exits on SIGTERM', async () => {
  const stack = await createStack();
  const { url, child } = await stack.startApiProcess();
  const { response, releaseLock } = await startBlockedRequest(stack, url);

  const stopping = stopProcess(child, 'SIGTERM');
  await waitUntil('the listener to close', async () => !(await isHealthy(url)));
  releaseLock();
  await stopping;

  expect((await response).status).toBe(200);
  expect(child.exitCode).toBe(0);
});
