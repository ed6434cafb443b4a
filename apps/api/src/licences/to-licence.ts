import type { Licence } from '@garbi/shared';
import type { LicenceRow } from '../database/schema';

export function toLicence(row: LicenceRow): Licence {
  return {
    userId: row.userId,
    category: row.category,
    expiry: row.expiry,
    frontPhotoUrl: `/licences/${row.id}/photos/front`,
    backPhotoUrl: `/licences/${row.id}/photos/back`,
    submittedAt: row.submittedAt.toISOString(),
  };
}
