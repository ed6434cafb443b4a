import type { AuditLogEntry, AuditQuery } from '@garbi/shared/admin/audit';
import type { Page } from '@garbi/shared/admin/pagination';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Database } from '../../database/database';
import { buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { auditEntries, carParks, staffMembers, users, vehicles } from '../../database/schema';
import { selectInstant } from '../select-instant';

const targetStaff = alias(staffMembers, 'target_staff');
const targetName = sql<string | null>`
  coalesce(${users.fullName}, ${vehicles.plate}, ${carParks.name}, ${targetStaff.fullName})`;

@Injectable()
export class AuditLogService {
  constructor(private readonly database: Database) {}

  async listEntries({ cursor, action }: AuditQuery): Promise<Page<AuditLogEntry>> {
    const rows = await this.database
      .select({
        id: auditEntries.id,
        action: auditEntries.action,
        staffName: staffMembers.fullName,
        staffEmail: staffMembers.email,
        targetId: auditEntries.targetId,
        targetName,
        createdAt: selectInstant(auditEntries.createdAt),
      })
      .from(auditEntries)
      .innerJoin(staffMembers, eq(staffMembers.id, auditEntries.staffId))
      .leftJoin(users, eq(users.id, auditEntries.targetId))
      .leftJoin(vehicles, eq(vehicles.id, auditEntries.targetId))
      .leftJoin(carParks, eq(carParks.id, auditEntries.targetId))
      .leftJoin(targetStaff, eq(targetStaff.id, auditEntries.targetId))
      .where(and(cursor ? lt(auditEntries.id, cursor) : undefined, action && eq(auditEntries.action, action)))
      .orderBy(desc(auditEntries.id))
      .limit(PAGE_QUERY_LIMIT);
    return buildPage(rows, ({ id }) => String(id));
  }
}
