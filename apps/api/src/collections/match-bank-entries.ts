import type { PaymentState } from '@garbi/shared';
import type { BankFileEntry } from '@garbi/shared/admin/collections';
import { sumAmountCents } from '../payments/sum-amount-cents';
import type { BankEntry } from './iso20022/bank-entry';
import type { Amount } from './iso20022/element-schemas';
import { formatDecimalAmount, formatEndToEndId } from './iso20022/sepa-formats';

export interface BatchedPayment {
  id: string;
  tripId: string;
  batchMessageId: string;
  amountCents: number;
  state: PaymentState;
}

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

function describePayment(entry: BankEntry, payment: BatchedPayment): EntryMatch {
  // A second upload of the rejected file has collected the payment, so a retry would collect it twice.
  const isOutdated = entry.isBatchRejection && payment.state === 'confirmed';
  return {
    outcome: entry.state && !isOutdated ? entry.state : 'unchanged',
    isBatchRejection: entry.isBatchRejection,
    paymentId: payment.id,
    tripId: payment.tripId,
    reference: formatEndToEndId(payment.id),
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
  payments: BatchedPayment[],
  itemizedIds: Set<string | null>,
): EntryMatch[] {
  const batchPayments = payments.filter(({ batchMessageId }) => batchMessageId === entry.batchMessageId);
  if (batchPayments.length === 0) return [describeEntry(entry, 'unmatched')];

  const affectedPayments = batchPayments.filter(
    ({ id, state }) => state !== 'failed' && !itemizedIds.has(id),
  );
  if (!entry.state || affectedPayments.length === 0) return [describeEntry(entry, 'unchanged')];
  if (!isAmountSufficient(entry.amount, sumAmountCents(affectedPayments)))
    return [describeEntry(entry, 'amount_mismatch')];
  return affectedPayments.map((payment) => describePayment(entry, payment));
}

/** Pairs a file's entries with `payments`. An entry for a batch applies to those that have no entry of their own. */
export function matchBankEntries(entries: BankEntry[], payments: BatchedPayment[]): EntryMatch[] {
  const paymentsByEndToEndId = new Map(payments.map((payment) => [formatEndToEndId(payment.id), payment]));
  const paymentMatches = entries.flatMap((entry) =>
    entry.endToEndId ? matchPaymentEntry(entry, paymentsByEndToEndId.get(entry.endToEndId)) : [],
  );

  const itemizedIds = new Set(paymentMatches.map(({ paymentId }) => paymentId));
  const batchEntries = entries.filter(({ endToEndId }) => !endToEndId);
  return [
    ...paymentMatches,
    ...batchEntries.flatMap((entry) => matchBatchEntry(entry, payments, itemizedIds)),
  ];
}
