import { BILLED_STATES, type ModelRental } from './model-state';

export function calculateBillCents({ startAt, endAt, centsPerMinute }: ModelRental) {
  if (startAt === undefined || endAt === undefined) return 0;
  return Math.ceil((endAt - startAt) / 60) * centsPerMinute;
}

export function findUnreturnedDebit({ debits }: ModelRental) {
  return debits.find(({ state }) => state !== 'returned');
}

/** Returns the amount that no debit covers. A returned debit also gives back what was already refunded. */
export function calculateDueCents(rental: ModelRental) {
  if (!BILLED_STATES.includes(rental.state) || findUnreturnedDebit(rental)) return 0;
  return calculateBillCents(rental) + rental.refundedCents;
}

export function calculateRefundDueCents(rental: ModelRental) {
  const debit = findUnreturnedDebit(rental);
  if (debit?.state !== 'confirmed') return 0;
  return debit.amountCents - rental.refundedCents - calculateBillCents(rental);
}

export function isUnpaid(rental: ModelRental) {
  return calculateDueCents(rental) > 0 || findUnreturnedDebit(rental)?.state === 'submitted';
}
