import { getSampleLicencePhoto, SAMPLE_LICENCE } from '@garbi/dev-server/riders/sample-licence-photo';
import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import {
  meSchema,
  sessionSchema,
  supportMessageSchema,
  type Language,
  type SubmitLicenceRequest,
} from '@garbi/shared';
import { EmailOutbox } from '../../src/emails/email-outbox';
import type { RiderEmail } from '../../src/emails/rider-email';
import { TERMS_VERSION } from '../../src/terms/terms-version';
import { createAnonymousClient, type Rider } from './clients';

export function getLatestEmail(server: TestServer, recipient: string) {
  const [email] = server.inbox.listEmails(recipient);
  if (!email) throw new Error(`The inbox has no email to ${recipient}`);
  return email;
}

export function getLatestLink(server: TestServer, recipient: string) {
  const url = new URL(/^http\S+$/m.exec(getLatestEmail(server, recipient).text)![0]);
  return { url, token: url.searchParams.get('token')! };
}

export function requestLink(server: TestServer, email: string, language: Language = 'en') {
  return createAnonymousClient(server).post('/auth/link').send({ email, language });
}

/** Requests a rider's link and returns the token from its email. */
export async function createLinkToken(server: TestServer, email = 'laia@example.com', language?: Language) {
  await requestLink(server, email, language).expect(202);
  return getLatestLink(server, email).token;
}

export function verifyLink(server: TestServer, token: string, attemptId?: string | null) {
  return createAnonymousClient(server).post('/auth/verify').send({ token, attemptId });
}

export async function signInRider(server: TestServer, email: string, language?: Language): Promise<Rider> {
  const response = await verifyLink(server, await createLinkToken(server, email, language)).expect(200);
  const session = sessionSchema.parse(response.body);
  return Object.assign(createAnonymousClient(server).auth(session.sessionToken, { type: 'bearer' }), session);
}

export async function getMe(rider: Rider) {
  const response = await rider.get('/me').expect(200);
  return meSchema.parse(response.body);
}

export async function submitLicence(rider: Rider, overrides: Partial<SubmitLicenceRequest> = {}) {
  return rider.put('/me/licence').send({
    ...SAMPLE_LICENCE,
    phone: '+34612345678',
    frontPhotoBase64: (await getSampleLicencePhoto('front')).toString('base64'),
    backPhotoBase64: (await getSampleLicencePhoto('back')).toString('base64'),
    termsVersion: TERMS_VERSION,
    ...overrides,
  });
}

export async function getFrontPhoto(rider: Rider): Promise<Buffer> {
  const { licence } = await getMe(rider);
  const response = await rider.get(licence!.frontPhotoUrl).expect(200);
  return response.body;
}

export async function sendMessage(rider: Rider, body = 'The charger does not work.') {
  const response = await rider.post('/support-messages').send({ body }).expect(201);
  return supportMessageSchema.parse(response.body);
}

export function enqueueEmail(
  server: TestServer,
  rider: Rider,
  email: RiderEmail = { kind: 'review_result', rejectionReason: null },
) {
  const outbox = server.app.get(EmailOutbox);
  return server.database.transaction((transaction) => outbox.enqueueEmail(transaction, rider.user.id, email));
}
