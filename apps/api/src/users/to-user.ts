import type { User } from '@garbi/shared';
import type { UserRow } from '../database/schema';

export function toUser(row: UserRow): User {
  if (row.email === null)
    throw new Error(`User ${row.id} has no email; expected an account that is not deleted`);
  return {
    id: row.id,
    email: row.email,
    fullName: row.fullName,
    birthDate: row.birthDate,
    phone: row.phone,
    language: row.language,
    verification: row.verification,
    rejectionReason: row.rejectionReason,
    mandateStatus: row.mandateStatus,
    createdAt: row.createdAt.toISOString(),
  };
}
