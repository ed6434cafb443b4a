import type { RiderOptions } from '../riders/rider-factory';

type TestRider = Partial<RiderOptions> & { email: string; description: string };

export const TEST_RIDERS = {
  approved: { email: 'laia@example.com', description: 'Approved, with past trips', fullName: 'Laia Serra' },
  new: { email: 'new@example.com', description: 'New', verification: 'none', mandateStatus: 'none' },
  pending: {
    email: 'pending@example.com',
    description: 'Pending review',
    fullName: 'Marc Puig',
    verification: 'pending_review',
    mandateStatus: 'none',
  },
  rejected: {
    email: 'rejected@example.com',
    description: 'Rejected',
    fullName: 'Amina El Idrissi',
    verification: 'rejected',
    mandateStatus: 'none',
  },
  underAge: { email: 'under-age@example.com', description: 'Under age', fullName: 'Pau Ferrer' },
  declined: { email: 'declined@example.com', description: 'Declined by the bank', fullName: 'Giulia Conti' },
} satisfies Record<string, TestRider>;

export const TEST_STAFF = [
  { email: 'admin@garbi.example', fullName: 'Montse Roca', role: 'admin' },
  { email: 'support@garbi.example', fullName: 'Oriol Camps', role: 'support' },
] as const;
