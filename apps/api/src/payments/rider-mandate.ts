import type { MandateStatus } from '@garbi/shared';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { mandates, users, type MandateRow } from '../database/schema';

const STATUS_PRECEDENCE = ['active', 'pending', 'failed'] as const satisfies MandateStatus[];

/** Serialises changes to a rider's mandates. Unlike `lockUser` it accepts a deleted rider, as bank events must. */
export async function lockMandateOwner(transaction: Transaction, userId: string): Promise<void> {
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
}

export async function findActiveMandate(
  transaction: Transaction,
  userId: string,
): Promise<MandateRow | null> {
  const [mandate] = await transaction
    .select()
    .from(mandates)
    .where(and(eq(mandates.userId, userId), eq(mandates.state, 'active')));
  return mandate ?? null;
}

export function deriveMandateStatus(riderMandates: Pick<MandateRow, 'state'>[]): MandateStatus {
  return STATUS_PRECEDENCE.find((status) => riderMandates.some(({ state }) => state === status)) ?? 'none';
}

export async function updateMandateStatus(transaction: Transaction, userId: string): Promise<void> {
  const riderMandates = await transaction
    .select({ state: mandates.state })
    .from(mandates)
    .where(eq(mandates.userId, userId));
  const mandateStatus = deriveMandateStatus(riderMandates);
  await transaction.update(users).set({ mandateStatus }).where(eq(users.id, userId));
}
