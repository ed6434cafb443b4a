import type { Page, TextPageQuery } from '@garbi/shared/admin/pagination';
import type {
  CreateStaffMemberRequest,
  StaffMember,
  UpdateStaffMemberRequest,
} from '@garbi/shared/admin/staff';
import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { Clock } from '../../adapters/clock';
import { recordAuditEntry } from '../../audit/record-audit-entry';
import { Database, type Transaction } from '../../database/database';
import { buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { staffMembers, staffSessions } from '../../database/schema';
import { ApiError, createNotFoundError } from '../../http/api-error';
import { toStaffMember } from './to-staff-member';

const IS_ACTIVE_ADMIN = and(eq(staffMembers.role, 'admin'), eq(staffMembers.isActive, true));

/** Serialises changes to staff, so that two admins cannot demote each other at the same time. */
async function lockActiveAdmins(transaction: Transaction): Promise<void> {
  await transaction
    .select()
    .from(staffMembers)
    .where(IS_ACTIVE_ADMIN)
    .orderBy(staffMembers.id)
    .for('no key update');
}

@Injectable()
export class StaffService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listStaffMembers({ cursor = '' }: TextPageQuery): Promise<Page<StaffMember>> {
    const rows = await this.database
      .select()
      .from(staffMembers)
      .where(gt(staffMembers.email, cursor))
      .orderBy(staffMembers.email)
      .limit(PAGE_QUERY_LIMIT);
    return buildPage(rows.map(toStaffMember), ({ email }) => email);
  }

  createStaffMember(staffId: string, request: CreateStaffMemberRequest): Promise<StaffMember> {
    const createdAt = this.clock.getNow();
    return this.database.transaction(async (transaction) => {
      const [row] = await transaction
        .insert(staffMembers)
        .values({ ...request, createdAt })
        .onConflictDoNothing()
        .returning();
      if (!row) throw new ApiError('already_exists', 'Another staff member has this email');
      await recordAuditEntry(transaction, {
        staffId,
        action: 'staff_member_created',
        targetId: row.id,
        createdAt,
      });
      return toStaffMember(row);
    });
  }

  updateStaffMember(
    staffId: string,
    targetId: string,
    request: UpdateStaffMemberRequest,
  ): Promise<StaffMember> {
    const createdAt = this.clock.getNow();
    return this.database.transaction(async (transaction) => {
      await lockActiveAdmins(transaction);
      const [row] = await transaction
        .update(staffMembers)
        .set(request)
        .where(eq(staffMembers.id, targetId))
        .returning();
      if (!row) throw createNotFoundError('Staff member', targetId);
      if ((await transaction.$count(staffMembers, IS_ACTIVE_ADMIN)) === 0) {
        throw new ApiError('last_admin', `Staff member ${targetId} is the only active admin`);
      }

      // Otherwise a later reactivation would make the old sessions valid again.
      if (!row.isActive) await transaction.delete(staffSessions).where(eq(staffSessions.staffId, targetId));
      await recordAuditEntry(transaction, { staffId, action: 'staff_member_updated', targetId, createdAt });
      return toStaffMember(row);
    });
  }
}
