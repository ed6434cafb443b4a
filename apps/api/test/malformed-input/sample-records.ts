import { buildCamt054 } from '@garbi/dev-server/bank/sample-bank-files';
import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { STAFF_SESSION_COOKIE } from '@garbi/shared/admin/session';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { StaffSessionsService } from '../../src/access/staff-sessions.service';
import { Cipher } from '../../src/crypto/cipher';
import { licencePhotos, licences } from '../../src/database/schema';
import { createLinkToken, getLatestLink, sendMessage } from '../support/accounts';
import { createRider, createStaffClient, type Rider } from '../support/clients';
import { createBatch, createPendingDebit, importBankFile } from '../support/collections';
import { createCarPark, createVehicle } from '../support/fleet';
import {
  disputeTrip,
  enableSepaProvider,
  listRefunds,
  resolveDispute,
  startMandate,
} from '../support/payments';
import { createActiveTrip, createCompletedTrip } from '../support/rentals';

async function getLicenceId(server: TestServer, { user }: Rider) {
  const [licence] = await server.database.select().from(licences).where(eq(licences.userId, user.id));
  return licence!.id;
}

/** A plain image is far smaller than the sample licence, which keeps uploads and snapshots quick. */
async function replacePhotos(server: TestServer) {
  const photo = await sharp({ create: { width: 64, height: 40, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  await server.database
    .update(licencePhotos)
    .set({ encryptedJpeg: server.app.get(Cipher).encryptBytes(photo) });
  return photo;
}

/** Creates a record of each kind that a route acts on. */
export async function createSampleRecords(server: TestServer) {
  enableSepaProvider(server);
  const admin = await createStaffClient(server);
  const { rider, trip, endToEndId } = await createPendingDebit(server);
  const refunded = await createPendingDebit(server);
  const batch = await createBatch(admin);
  const credit = buildCamt054([{ direction: 'CRDT', amount: '5.40', endToEndId: refunded.endToEndId }]);
  const bankFile = await importBankFile(admin, credit).expect(200);
  await disputeTrip(refunded.rider, refunded.trip.id);
  await resolveDispute(server, refunded.trip, 5);

  const disputed = await createCompletedTrip(server);
  await disputeTrip(disputed.rider, disputed.trip.id);
  const active = await createActiveTrip(server);
  // The CSV templates name this car park.
  const templateCarPark = await createCarPark(server, { name: 'Plaça de Tetuan' });
  const pendingRider = await createRider(server, { verification: 'pending_review' });
  const { staffMember } = await createStaffClient(server, 'support');
  await admin.post('/admin/auth/link').send({ email: staffMember.email }).expect(202);
  const adminToken = await server.app
    .get(StaffSessionsService)
    .createSession(server.database, admin.staffMember.id);

  return {
    headers: {
      authorization: `Bearer ${rider.sessionToken}`,
      cookie: `${STAFF_SESSION_COOKIE}=${adminToken}`,
    },
    trip,
    endToEndId,
    batch,
    activeTrip: active.trip,
    disputedTrip: disputed.trip,
    withdrawnVehicle: await createVehicle(server, templateCarPark, { state: 'maintenance' }),
    staffMember,
    bankFileId: String(bankFile.body.id),
    refundId: (await listRefunds(server))[0]!.id,
    messageId: (await sendMessage(rider)).id,
    ownLicenceId: await getLicenceId(server, rider),
    pendingLicenceId: await getLicenceId(server, pendingRider),
    photoBase64: (await replacePhotos(server)).toString('base64'),
    riderLinkToken: await createLinkToken(server),
    staffLinkToken: getLatestLink(server, staffMember.email).token,
    mandateToken: new URL(await startMandate(rider), server.url).searchParams.get('token'),
  };
}

export type SampleRecords = Awaited<ReturnType<typeof createSampleRecords>>;
