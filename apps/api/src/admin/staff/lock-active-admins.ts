import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { staffMembers } from '../../database/schema';

/** Returns the IDs of the active admins, locked so that two of them cannot remove each other at the same time. */
export async function lockActiveAdmins(transaction: Transaction): Promise<string[]> {
  const admins = await transaction
    .select({ id: staffMembers.id })
    .from(staffMembers)
    .where(and(eq(staffMembers.role, 'admin'), eq(staffMembers.isActive, true)))
    .orderBy(staffMembers.id)
    .for('no key update');
  return admins.map(({ id }) => id);
}
