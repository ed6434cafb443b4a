import { getOpeningStatus, type CarPark } from '@garbi/shared';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { useCurrentMinute } from '../../../runtime/use-current-minute';
import { InlineAlert } from '../../../ui/InlineAlert';

export function ClosingSoonAlert({ carPark }: { carPark: CarPark }): ReactNode {
  const { t } = useI18n();
  const openingStatus = getOpeningStatus(carPark.openingHours, useCurrentMinute());
  if (openingStatus.state !== 'closing_soon') return null;
  return (
    <InlineAlert
      tone="warning"
      icon={Clock}
      title={t('trip.alerts.closingSoon.title', {
        carParkName: carPark.name,
        time: openingStatus.closingTime,
      })}
      message={t('trip.alerts.closingSoon.message')}
    />
  );
}
