import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { users, type UserRow } from '../database/schema';
import { ApiError } from '../http/api-error';

/**
 * Locks the signed-in rider's row until `transaction` ends, which serialises the rider's writes with each other and
 * with account deletion. Transactions lock rows in this order: user, vehicle, reservation, trip, payment.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  if (!user) throw new ApiError('unauthenticated', `User ${userId} has been deleted`);
  return user;
}
