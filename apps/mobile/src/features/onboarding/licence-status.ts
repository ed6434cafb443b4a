import { isLicenceExpired, type Licence, type VerificationStatus } from '@garbi/shared';
import type { Translate } from '../../i18n/translate';
import type { StatusBadgeProps } from '../../ui/StatusBadge';
import type { Tone } from '../../ui/theme/tones';

export type LicenceStatus = VerificationStatus | 'expired';

const STATUS_TONES: Record<LicenceStatus, Tone> = {
  none: 'neutral',
  pending_review: 'warning',
  approved: 'primary',
  rejected: 'error',
  expired: 'error',
};

/** `licence` is unknown until the account has loaded. */
export function getLicenceStatus(
  verification: VerificationStatus,
  licence: Licence | null | undefined,
  now: Date,
): LicenceStatus {
  const isExpired = verification === 'approved' && licence && isLicenceExpired(licence.expiry, now);
  return isExpired ? 'expired' : verification;
}

export function getLicenceBadge(status: LicenceStatus, t: Translate): StatusBadgeProps {
  return { label: t(`onboarding.verification.statuses.${status}`), tone: STATUS_TONES[status] };
}
