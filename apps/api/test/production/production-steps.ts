import { buildCamt054 } from '@garbi/dev-server/bank/sample-bank-files';
import { findSignInLink } from '@garbi/dev-server/inbox/sign-in-link';
import { getSampleLicencePhoto } from '@garbi/dev-server/riders/sample-licence-photo';
import { TelematicsUnit } from '@garbi/dev-server/testing/mqtt/telematics-unit';
import type { ProductionStack } from '@garbi/dev-server/testing/production-stack';
import { waitUntil } from '@garbi/dev-server/testing/wait-until';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import supertest, { type Agent, type Response } from 'supertest';
import { onTestFinished } from 'vitest';
import { resolveResourcePath } from '../../src/resource-path';

const POSITION = { lat: 41.394, lon: 2.1823 };

function assertSuccess({ status, text }: Response) {
  if (status >= 400) throw new Error(`The response has status ${status}; expected success: ${text}`);
}

function readLinkToken(stack: ProductionStack, email: string) {
  return waitUntil('the sign-in email', () =>
    stack.inbox.listEmails(email).map(findSignInLink)[0]?.searchParams.get('token'),
  );
}

export async function signInFirstAdmin(stack: ProductionStack, apiUrl: string) {
  const email = 'montse@garbi.example';
  await promisify(execFile)(
    process.execPath,
    [resolveResourcePath('dist/create-admin.js'), email, 'Montse Roca'],
    { env: stack.environment },
  );
  const admin = supertest.agent(apiUrl);
  await admin.post('/admin/auth/link').send({ email }).expect(assertSuccess);
  await admin
    .post('/admin/auth/verify')
    .send({ token: await readLinkToken(stack, email) })
    .expect(assertSuccess);
  return admin;
}

export async function connectVehicle(stack: ProductionStack, admin: Agent) {
  const carParkInput = {
    ...POSITION,
    name: 'Estació del Nord',
    address: 'Alí Bei, 54',
    openingHours: '24/7',
    chargerCount: 8,
  };
  const carPark = await admin.post('/admin/car-parks').send(carParkInput).expect(assertSuccess);
  const vehicle = await admin
    .post('/admin/vehicles')
    .send({ plate: '4821 MKL', carParkId: carPark.body.id })
    .expect(assertSuccess);
  const unit = await TelematicsUnit.connect(stack.broker, vehicle.body.id);
  onTestFinished(() => unit.close());
  unit.reportState({ position: POSITION });
  return unit;
}

export async function signUpRider(stack: ProductionStack, apiUrl: string) {
  const email = 'laia@example.com';
  const rider = supertest.agent(apiUrl);
  await rider.post('/auth/link').send({ email, language: 'ca' }).expect(assertSuccess);
  const session = await rider.post('/auth/verify').send({ token: await readLinkToken(stack, email) });
  rider.auth(session.body.sessionToken, { type: 'bearer' });

  const config = await rider.get('/config');
  const photoBase64 = (await getSampleLicencePhoto('front')).toString('base64');
  await rider
    .put('/me/licence')
    .send({
      fullName: 'Laia Serra',
      birthDate: '1991-04-23',
      phone: '612 34 56 78',
      category: 'A2',
      expiry: '2099-03-15',
      frontPhotoBase64: photoBase64,
      backPhotoBase64: photoBase64,
      termsVersion: config.body.termsVersion,
    })
    .expect(assertSuccess);
  return rider;
}

export async function approveLicence(admin: Agent) {
  const queue = await admin.get('/admin/licences');
  await admin
    .post(`/admin/licences/${queue.body.items[0].id}/approve`)
    .send({ licenceNumber: '99999999R', issueDate: '2015-06-01' })
    .expect(assertSuccess);
}

export async function signMandate(rider: Agent) {
  const mandate = await rider.post('/mandate');
  const { pathname, search } = new URL(mandate.body.url);
  await rider
    .post(pathname + search)
    .type('form')
    .send({ accountHolder: 'Laia Serra', iban: 'es91 2100 0418 4502 0005 1332' })
    .expect(assertSuccess);
}

/** Returns the identifier of the finished trip. */
export async function rideVehicle(rider: Agent, unit: TelematicsUnit) {
  // The API refuses a reservation and a finish until it has stored the vehicle's report.
  const reservationId = await waitUntil(
    'a reservation',
    async () => (await rider.post('/reservations').send({ vehicleId: unit.vehicleId })).body.id,
  );
  const { body: trip } = await rider
    .post('/trips')
    .send({ reservationId, insurance: 'full', position: POSITION });
  await rider.post(`/trips/${trip.id}/unlock`).expect(assertSuccess);
  unit.reportState({ isPluggedIn: false });
  await waitUntil(
    'the meter to run',
    async () => (await rider.get(`/trips/${trip.id}`)).body.meterStoppedAt === null,
  );
  unit.reportState({ isPluggedIn: true });
  await waitUntil(
    'the finish',
    async () => (await rider.post(`/trips/${trip.id}/finish`)).body.state === 'completed',
  );
  return trip.id;
}

export async function collectPayments(admin: Agent) {
  const batch = await waitUntil('a batch', async () => {
    const response = await admin.post('/admin/collections/batches');
    return response.ok && response.body;
  });
  await admin.get(`/admin/collections/batches/${batch.id}/file`).expect(assertSuccess);
  await admin.post(`/admin/collections/batches/${batch.id}/sent`).expect(assertSuccess);

  const content = buildCamt054([
    { direction: 'CRDT', amount: (batch.totalCents / 100).toFixed(2), batchMessageId: batch.messageId },
  ]);
  await admin
    .post('/admin/collections/bank-files?fileName=camt054.xml')
    .type('application/xml')
    .send(content)
    .expect(assertSuccess);
}
