import type { NearbyCarPark } from '@garbi/shared';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { useServices } from '../../../runtime/runtime-context';
import { InlineAlert } from '../../../ui/InlineAlert';

export function OutsideCarParkAlert({
  nearestCarPark,
}: {
  nearestCarPark?: NearbyCarPark | null;
}): ReactNode {
  const { t, formatDistance } = useI18n();
  const { device } = useServices();
  const alertProps = {
    tone: 'warning',
    icon: SquareParking,
    title: t('trip.end.outsideCarPark.title'),
  } as const;
  if (!nearestCarPark)
    return <InlineAlert {...alertProps} message={t('trip.end.outsideCarPark.allClosed')} />;

  const carParkName = nearestCarPark.name;
  return (
    <InlineAlert
      {...alertProps}
      message={t('trip.end.outsideCarPark.nearest', {
        carParkName,
        distance: formatDistance(nearestCarPark.distanceMeters),
      })}
      action={{
        label: t('trip.directionsTo', { carParkName }),
        onPress: () => void device.openDirections(nearestCarPark, 'driving'),
      }}
    />
  );
}
