import type { MandateStatus } from '@garbi/shared';
import type { Translate } from '../../i18n/translate';
import type { StatusBadgeProps } from '../../ui/StatusBadge';
import type { Tone } from '../../ui/theme/tones';

const STATUS_TONES: Record<MandateStatus, Tone> = {
  none: 'neutral',
  pending: 'warning',
  active: 'primary',
  failed: 'error',
};

export function getMandateBadge(status: MandateStatus, t: Translate): StatusBadgeProps {
  return { label: t(`payment.statuses.${status}`), tone: STATUS_TONES[status] };
}
