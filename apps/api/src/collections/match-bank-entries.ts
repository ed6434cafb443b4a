import type { BankFileEntry } from '@garbi/shared/admin/collections';
import { iterateWithoutBlocking } from '../event-loop/iterate-without-blocking';
import { sumAmountCents } from '../payments/sum-amount-cents';
import type { BatchedPayment, ReferencedPayments } from './bank-file-payments';
import type { BankEntry } from './iso20022/bank-entry';
import { assertEntryLimit } from './iso20022/bank-file-errors';
import type { Amount } from './iso20022/element-schemas';
import { formatDecimalAmount, formatEndToEndId } from './iso20022/sepa-formats';

/** A row of an import's report. `paymentId` is set where the row is about one payment. */
export interface EntryMatch extends Omit<BankFileEntry, 'id'>, Pick<BankEntry, 'isBatchRejection'> {
  paymentId: string | null;
}

function describeEntry(entry: BankEntry, outcome: EntryMatch['outcome']): EntryMatch {
  return {
    outcome,
    paymentId: null,
    tripId: null,
    reference: entry.endToEndId ?? entry.batchMessageId ?? entry.bankReference ?? null,
    amount: entry.amount?.value ?? null,
    currency: entry.amount?.currency ?? null,
    reasonCode: entry.reasonCode ?? null,
  };
}

function decideOutcome(entry: BankEntry, payment: BatchedPayment): EntryMatch['outcome'] {
  if (!entry.state || payment.state === entry.state || payment.state === 'failed') return 'unchanged';
  // A second upload of the rejected file has collected the payment, so a retry would collect it twice.
  if (entry.isBatchRejection && payment.state === 'confirmed') return 'unchanged';
  return entry.state;
}

function describePayment(entry: BankEntry, payment: BatchedPayment): EntryMatch {
  return {
    outcome: decideOutcome(entry, payment),
    isBatchRejection: entry.isBatchRejection,
    paymentId: payment.id,
    tripId: payment.tripId,
    reference: entry.endToEndId ?? formatEndToEndId(payment.id),
    amount: formatDecimalAmount(payment.amountCents),
    currency: 'EUR',
    reasonCode: entry.reasonCode ?? null,
  };
}

/** An amount can be higher: a return can include a fee, and a batch credit can include payments since returned. */
function isAmountSufficient(amount: Amount | undefined, expectedCents: number): boolean {
  return !amount || (amount.currency === 'EUR' && Math.round(Number(amount.value) * 100) >= expectedCents);
}

function matchPaymentEntry(entry: BankEntry, payment: BatchedPayment | undefined): EntryMatch {
  if (!payment) return describeEntry(entry, 'unmatched');
  if (entry.state && !isAmountSufficient(entry.amount, payment.amountCents)) {
    return { ...describeEntry(entry, 'amount_mismatch'), paymentId: payment.id, tripId: payment.tripId };
  }
  return describePayment(entry, payment);
}

function matchBatchEntry(
  entry: BankEntry,
  payments: ReferencedPayments,
  itemizedIds: ReadonlySet<string>,
): EntryMatch[] {
  const batchPayments = entry.batchMessageId && payments.byBatchMessageId.get(entry.batchMessageId);
  if (!batchPayments) return [describeEntry(entry, 'unmatched')];

  const affectedPayments = batchPayments.filter(
    ({ id, state }) => state !== 'failed' && !itemizedIds.has(id),
  );
  if (!entry.state || affectedPayments.length === 0) return [describeEntry(entry, 'unchanged')];
  if (!isAmountSufficient(entry.amount, sumAmountCents(affectedPayments))) {
    return [describeEntry(entry, 'amount_mismatch')];
  }
  return affectedPayments.map((payment) => describePayment(entry, payment));
}

/** Pairs a file's entries with `payments`. An entry for a batch applies to those that have no entry of their own. */
export async function matchBankEntries(
  entries: BankEntry[],
  payments: ReferencedPayments,
): Promise<EntryMatch[]> {
  const itemizedIds = new Set(Array.from(payments.byEndToEndId.values(), ({ id }) => id));
  const matches: EntryMatch[] = [];
  for await (const entry of iterateWithoutBlocking(entries)) {
    if (entry.endToEndId) matches.push(matchPaymentEntry(entry, payments.byEndToEndId.get(entry.endToEndId)));
    else matches.push(...matchBatchEntry(entry, payments, itemizedIds));
    assertEntryLimit(matches.length);
  }
  return matches;
}
