import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { bankFileEntryPageSchema, batchSchema } from '@garbi/shared/admin/collections';
import { formatEndToEndId } from '../../src/collections/iso20022/sepa-formats';
import { createStaffClient } from './clients';
import { listPayments } from './payments';
import { createCompletedTrip } from './rentals';

type StaffClient = Awaited<ReturnType<typeof createStaffClient>>;

/** Completes a trip of 5.40 EUR for a new rider. */
export async function createPendingDebit(server: TestServer) {
  const { rider, trip } = await createCompletedTrip(server);
  const [payment] = await listPayments(server, trip.id);
  return { rider, trip, endToEndId: formatEndToEndId(payment!.id) };
}

export async function createBatch(admin: StaffClient) {
  const response = await admin.post('/admin/collections/batches').expect(201);
  return batchSchema.parse(response.body);
}

export async function createBatchOfTwoDebits(server: TestServer) {
  const admin = await createStaffClient(server);
  const firstDebit = await createPendingDebit(server);
  const secondDebit = await createPendingDebit(server);
  const batch = await createBatch(admin);
  return { admin, batch, batchMessageId: batch.messageId, firstDebit, secondDebit };
}

export async function getBatch(admin: StaffClient, batchId: string) {
  const response = await admin.get(`/admin/collections/batches/${batchId}`).expect(200);
  return batchSchema.parse(response.body);
}

export async function downloadBatch(admin: StaffClient, batchId: string) {
  const response = await admin.get(`/admin/collections/batches/${batchId}/file`).buffer().expect(200);
  return response.text;
}

export function importBankFile(admin: StaffClient, content: string) {
  return admin.post('/admin/collections/bank-files?fileName=bank.xml').type('application/xml').send(content);
}

export async function listBankFileEntries(admin: StaffClient, bankFileId: string, cursor?: string) {
  const response = await admin
    .get(`/admin/collections/bank-files/${bankFileId}/entries`)
    .query({ cursor })
    .expect(200);
  return bankFileEntryPageSchema.parse(response.body);
}
