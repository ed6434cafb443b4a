import type { Page, TextPageQuery } from '@garbi/shared/admin/pagination';
import type {
  CreateStaffMemberRequest,
  StaffMember,
  UpdateStaffMemberRequest,
} from '@garbi/shared/admin/staff';
import { Injectable } from '@nestjs/common';
import { eq, gt } from 'drizzle-orm';
import { Clock } from '../../adapters/clock';
import { recordAuditEntry } from '../../audit/record-audit-entry';
import { Database } from '../../database/database';
import { staffMembers, staffSessions } from '../../database/schema';
import { ApiError, createNotFoundError } from '../../http/api-error';
import { buildPage, PAGE_QUERY_LIMIT } from '../pagination';
import { lockActiveAdmins } from './lock-active-admins';
import { toStaffMember } from './to-staff-member';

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
      const hasOtherAdmin = (await lockActiveAdmins(transaction)).some((adminId) => adminId !== targetId);
      const willBeActiveAdmin = request.role === 'admin' && request.isActive;
      if (!hasOtherAdmin && !willBeActiveAdmin) {
        throw new ApiError('last_admin', `Staff member ${targetId} is the only active admin`);
      }

      const [row] = await transaction
        .update(staffMembers)
        .set(request)
        .where(eq(staffMembers.id, targetId))
        .returning();
      if (!row) throw createNotFoundError('Staff member', targetId);
      // Otherwise a later reactivation would make the old sessions valid again.
      if (!row.isActive) await transaction.delete(staffSessions).where(eq(staffSessions.staffId, targetId));
      await recordAuditEntry(transaction, { staffId, action: 'staff_member_updated', targetId, createdAt });
      return toStaffMember(row);
    });
  }
}
