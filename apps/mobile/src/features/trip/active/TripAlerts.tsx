import type { Trip } from '@garbi/shared';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { useIsOnline } from '../../../runtime/use-is-online';
import { InlineAlert } from '../../../ui/InlineAlert';
import { OfflineAlert } from '../../../ui/OfflineAlert';
import { PluggedInAlert } from '../PluggedInAlert';
import { isBatteryLow } from './is-battery-low';

export function TripAlerts({ trip }: { trip: Trip }): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  return (
    <>
      {trip.isOutsideZone && (
        <InlineAlert
          tone="warning"
          icon={MapPinOff}
          title={t('trip.alerts.outsideZone.title')}
          message={t('trip.alerts.outsideZone.message')}
        />
      )}
      {isBatteryLow(trip.vehicle) && !trip.meterStoppedAt && (
        <InlineAlert
          tone="error"
          icon={BatteryLow}
          title={t('trip.alerts.lowBattery.title')}
          message={t('trip.alerts.lowBattery.message', { rangeKm: trip.vehicle.rangeKm })}
        />
      )}
      {!isOnline && <OfflineAlert title={t('common.offline.notice')} message={t('trip.alerts.offline')} />}
      <PluggedInAlert trip={trip} />
    </>
  );
}
