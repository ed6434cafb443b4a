import { getOpeningStatus } from '@garbi/shared';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { InlineAlert } from '../../ui/InlineAlert';

/** Renders only while the car park is closed or closes soon. */
export function ClosingAlert({ openingHours, now }: { openingHours: string; now: Date }): ReactNode {
  const { t } = useI18n();
  const { state, ...times } = getOpeningStatus(openingHours, now);
  if (state !== 'closed' && state !== 'closing_soon') return null;

  const keyPrefix = state === 'closed' ? 'carPark.closed' : 'carPark.closingSoon';
  return (
    <InlineAlert
      tone="warning"
      icon={Clock}
      title={t(`${keyPrefix}.title`, times)}
      message={t(`${keyPrefix}.message`)}
    />
  );
}
