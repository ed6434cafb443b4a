import type { Mandate } from '@garbi/shared';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { IconPanel } from '../../ui/IconPanel';
import { ListItem } from '../../ui/ListItem';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { MandateDetails } from './MandateDetails';

const STATUS_ICONS = { none: Landmark, pending: Hourglass, active: BadgeCheck, failed: Landmark };

const BENEFITS = [
  { name: 'usage', icon: Timer },
  { name: 'notice', icon: Mail },
  { name: 'refund', icon: ShieldCheck },
] as const;

function DirectDebitBenefits(): ReactNode {
  const { t } = useI18n();
  return (
    <GroupedList>
      {BENEFITS.map(({ name, icon }) => (
        <ListItem
          key={name}
          icon={icon}
          iconTone="primary"
          title={t(`payment.benefits.${name}.title`)}
          subtitle={t(`payment.benefits.${name}.subtitle`)}
        />
      ))}
    </GroupedList>
  );
}

export function MandateOverview({ mandate }: { mandate: Mandate }): ReactNode {
  const { t } = useI18n();
  const { status, replacementMaskedIban, outstandingCents } = mandate;
  const hasSeveralRows = replacementMaskedIban !== null || outstandingCents > 0;
  const hasRoomForPanel = !useIsCompact() || !hasSeveralRows;
  const tone = status === 'failed' ? 'error' : 'primary';

  return (
    <>
      {hasRoomForPanel && <IconPanel icon={STATUS_ICONS[status]} tone={tone} height={200} />}
      <ScreenTitle
        tone={tone}
        title={t(`payment.${status}.title`)}
        accent={t(`payment.${status}.accent`)}
        isAnnounced
        hasLineBreak={status !== 'none'}
        description={t(`payment.${status}.message`)}
      />
      {status === 'none' ? <DirectDebitBenefits /> : <MandateDetails mandate={mandate} />}
    </>
  );
}
