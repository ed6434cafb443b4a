import type { EligibilityRefusal, Language, MandateStatus, VerificationStatus } from '@garbi/shared';
import type { RiderReference } from '@garbi/shared/admin/references';
import type { BadgeProps } from '../../ui/Badge';

export const VERIFICATION_BADGES: Record<VerificationStatus, BadgeProps> = {
  none: { label: 'Not submitted', tone: 'neutral' },
  pending_review: { label: 'Pending review', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
};

export const MANDATE_BADGES: Record<MandateStatus, BadgeProps> = {
  none: { label: 'Not set up', tone: 'neutral' },
  pending: { label: 'Pending', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

export const LANGUAGE_NAMES: Record<Language, string> = { es: 'Spanish', ca: 'Catalan', en: 'English' };

export const REFUSAL_DESCRIPTIONS: Record<EligibilityRefusal, string> = {
  under_age: 'They are under the minimum age.',
  licence_not_approved: 'They have no approved licence.',
  licence_expired: 'Their licence has expired.',
  licence_category_not_accepted: 'Their licence category is not accepted.',
  mandate_not_active: 'They have no active direct debit.',
};

export function getRiderName({ fullName, email }: RiderReference): string {
  return fullName ?? (email ? 'New rider' : 'Deleted account');
}
