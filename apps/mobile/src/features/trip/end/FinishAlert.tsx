import { AUTOMATIC_FINISH_MINUTES, type Trip } from '@garbi/shared';
import Lock from 'lucide-react-native/icons/lock';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../api/errors';
import { useI18n } from '../../../i18n/use-i18n';
import { useIsOnline } from '../../../runtime/use-is-online';
import { InlineAlert } from '../../../ui/InlineAlert';
import { OfflineAlert } from '../../../ui/OfflineAlert';
import { RequestErrorAlert } from '../../../ui/RequestErrorAlert';
import { PluggedInAlert } from '../PluggedInAlert';
import { OutsideCarParkAlert } from './OutsideCarParkAlert';

interface FinishAlertProps {
  trip: Trip;
  /** The failure of the latest finish request. */
  error: Error | null;
}

export function FinishAlert({ trip, error }: FinishAlertProps): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const isResolvedByPlugIn =
    trip.meterStoppedAt !== null && hasErrorCode(error, 'not_charging', 'outside_car_park');

  if (trip.state === 'ending')
    return <InlineAlert tone="primary" icon={Lock} message={t('trip.end.lockingNote')} />;
  if (!isOnline) {
    const messageKey = trip.meterStoppedAt ? 'trip.end.offlinePluggedIn' : 'trip.end.offline';
    const message = t(messageKey, { minutes: AUTOMATIC_FINISH_MINUTES });
    return <OfflineAlert title={t('common.offline.notice')} message={message} />;
  }
  if (!error || isResolvedByPlugIn) return <PluggedInAlert trip={trip} />;
  if (hasErrorCode(error, 'outside_car_park'))
    return <OutsideCarParkAlert nearestCarPark={error.body.nearestCarPark} />;
  if (hasErrorCode(error, 'not_charging'))
    return <InlineAlert tone="warning" icon={PlugZap} title={t('trip.end.notCharging')} />;
  if (hasErrorCode(error, 'vehicle_moving')) {
    return (
      <InlineAlert tone="warning" title={t('trip.end.moving.title')} message={t('trip.end.moving.message')} />
    );
  }
  if (hasErrorCode(error, 'vehicle_unreachable')) {
    return (
      <InlineAlert
        tone="warning"
        icon={RadioTower}
        title={t('trip.end.unreachable.title')}
        message={t('trip.end.unreachable.message')}
      />
    );
  }
  return <RequestErrorAlert error={error} />;
}
