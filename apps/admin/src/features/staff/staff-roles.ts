import type { StaffRole } from '@garbi/shared/admin/staff';

export const ROLE_TEXTS: Record<StaffRole, { label: string; description: string }> = {
  support: {
    label: 'Support',
    description: 'Reviews licences, answers riders, and handles trips and maintenance.',
  },
  admin: { label: 'Admin', description: 'Also manages money, fines, the fleet, settings and staff.' },
};
