import { buildCamt054, buildPain002 } from '@garbi/dev-server/bank/sample-bank-files';
import { batchPaymentPageSchema } from '@garbi/shared/admin/collections';
import { expect } from 'vitest';
import { importBankFile } from '../support/collections';
import { calculateDueCents } from './billing-rules';
import { listRentals, type ModelDebit, type ModelRider } from './model-state';
import { expectOutcome, type Scenario } from './scenario';
import { listSubmittedDebits } from './targets';

interface RiderDebit {
  rider: ModelRider;
  debit: ModelDebit;
}

/** Expects the batch to debit each collectable trip once, for the amount due, and nothing else. */
export async function submitBatch({ admin, model }: Scenario) {
  const response = await admin.post('/admin/collections/batches');

  const dueRentals = listRentals(model, ['completed']).filter(
    (rental) => rental.rider.hasActiveMandate && calculateDueCents(rental) > 0,
  );
  if (dueRentals.length === 0) return expectOutcome(response, 'invalid_state');
  expectOutcome(response);
  const { body: page } = await admin.get(`/admin/collections/batches/${response.body.id}/payments`);
  const { items: payments } = batchPaymentPageSchema.parse(page);
  expect(payments).toHaveLength(dueRentals.length);

  for (const rental of dueRentals) {
    const payment = payments.find(({ tripId }) => tripId === rental.tripId);
    expect(payment?.amountCents).toBe(calculateDueCents(rental));
    const { endToEndId, amountCents } = payment!;
    rental.debits.push({
      batchMessageId: response.body.messageId,
      endToEndId,
      amountCents,
      mandateNumber: rental.rider.mandateNumber,
      state: 'submitted',
    });
  }
}

async function importEntry(
  { admin, stepLog }: Scenario,
  { endToEndId, amountCents }: ModelDebit,
  direction: 'CRDT' | 'DBIT',
) {
  const content = buildCamt054([{ direction, endToEndId, amount: (amountCents / 100).toFixed(2) }]);
  // The API skips a file that it has imported before, so a repeated entry needs a file that differs.
  expectOutcome(await importBankFile(admin, `${content}<!-- Step ${stepLog.length} -->`));
}

export async function confirmDebit(scenario: Scenario, { debit }: RiderDebit) {
  await importEntry(scenario, debit, 'CRDT');

  if (debit.state === 'submitted') debit.state = 'confirmed';
}

export async function returnDebit(scenario: Scenario, { rider, debit }: RiderDebit) {
  await importEntry(scenario, debit, 'DBIT');

  if (debit.state !== 'returned' && debit.mandateNumber === rider.mandateNumber)
    rider.hasActiveMandate = false;
  debit.state = 'returned';
}

export async function rejectBatch({ admin, model }: Scenario, { debit: { batchMessageId } }: RiderDebit) {
  expectOutcome(await importBankFile(admin, buildPain002({ batchMessageId, status: 'RJCT' })));

  for (const { debit } of listSubmittedDebits(model)) {
    if (debit.batchMessageId === batchMessageId) debit.state = 'returned';
  }
}
