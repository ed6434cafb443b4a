import { AUDIT_ACTIONS } from '@garbi/shared/admin/audit-actions';
import { STAFF_ROLES } from '@garbi/shared/admin/staff';
import { bigint, boolean, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';

export const staffRoleEnum = pgEnum('staff_role', STAFF_ROLES);

export const staffMembers = pgTable('staff_members', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  fullName: text().notNull(),
  role: staffRoleEnum().notNull(),
  isActive: boolean().notNull().default(true),
  createdAt: timestamp(WITH_TIME_ZONE).notNull(),
});
export type StaffMemberRow = typeof staffMembers.$inferSelect;

export const staffSessions = pgTable('staff_sessions', {
  tokenHash: text().primaryKey(),
  staffId: uuid()
    .notNull()
    .references(() => staffMembers.id),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

/** Holds identifiers only, so that deleting an account leaves no personal data here. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    targetId: uuid(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.action, table.id)],
);
