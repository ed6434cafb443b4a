import type { StaffMember } from '@garbi/shared/admin/staff';
import type { StaffMemberRow } from '../../database/schema';

export function toStaffMember({ id, email, fullName, role, isActive }: StaffMemberRow): StaffMember {
  return { id, email, fullName, role, isActive };
}
