import type { Trip } from '@garbi/shared';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { InlineAlert } from '../../ui/InlineAlert';

export function PluggedInAlert({ trip }: { trip: Trip }): ReactNode {
  const { t } = useI18n();
  if (!trip.meterStoppedAt) return null;

  const status = trip.meterStoppedAt === trip.startAt ? 'neverUnplugged' : 'pluggedIn';
  return (
    <InlineAlert
      tone="primary"
      icon={PlugZap}
      title={t(`trip.alerts.${status}.title`)}
      message={t(`trip.alerts.${status}.message`)}
    />
  );
}
