import { MAX_START_DISTANCE_METERS } from '@garbi/shared';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useIsOnline } from '../../runtime/use-is-online';
import { useLocationPermission } from '../../runtime/use-permission';
import { InlineAlert } from '../../ui/InlineAlert';
import { OfflineAlert } from '../../ui/OfflineAlert';
import { LocationPermissionAlert } from '../map/LocationPermissionAlert';
import type { StartCheckResult } from './use-start-check';

/** Names the first reason why the trip cannot start. */
export function StartCheckAlert({ result }: { result: StartCheckResult | undefined }): ReactNode {
  const { t, formatDistance } = useI18n();
  const isOnline = useIsOnline();
  const { status } = useLocationPermission();

  if (!isOnline) return <OfflineAlert message={t('reservation.start.offline')} />;
  if (status !== 'granted') return <LocationPermissionAlert />;
  if (result === 'no_position') {
    return (
      <InlineAlert
        tone="warning"
        icon={MapPinOff}
        title={t('reservation.start.noPositionTitle')}
        message={t('reservation.start.noPositionMessage')}
      />
    );
  }
  if (result !== 'too_far') return null;
  return (
    <InlineAlert
      tone="warning"
      icon={Footprints}
      title={t('reservation.start.tooFarTitle')}
      message={t('reservation.start.tooFarMessage', {
        maxDistance: formatDistance(MAX_START_DISTANCE_METERS),
      })}
    />
  );
}
