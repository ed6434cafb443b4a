import { createStaffMemberRequestSchema, type StaffMember } from '@garbi/shared/admin/staff';
import { recordAuditEntry } from '../../audit/record-audit-entry';
import type { Database } from '../../database/database';
import { getSingleRow } from '../../database/query-results';
import { staffMembers } from '../../database/schema';
import { toStaffMember } from './to-staff-member';

/**
 * Makes `identity.email` an active admin, adding the staff member if needed. It works while other admins exist, so
 * that the operator can recover when none of them can sign in.
 */
export async function createFirstAdmin(
  database: Database,
  identity: Pick<StaffMember, 'email' | 'fullName'>,
  now: Date,
): Promise<StaffMember> {
  const values = { ...createStaffMemberRequestSchema.parse({ ...identity, role: 'admin' }), isActive: true };

  return database.transaction(async (transaction) => {
    const admin = getSingleRow(
      await transaction
        .insert(staffMembers)
        .values({ ...values, createdAt: now })
        .onConflictDoUpdate({ target: staffMembers.email, set: values })
        .returning(),
    );
    await recordAuditEntry(transaction, {
      staffId: admin.id,
      action: 'staff_member_created',
      targetId: admin.id,
      createdAt: now,
    });
    return toStaffMember(admin);
  });
}
