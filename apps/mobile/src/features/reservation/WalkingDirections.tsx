import { MAX_START_DISTANCE_METERS, type CarParkSummary, type WalkingRoute } from '@garbi/shared';
import { View } from '@tamagui/core';
import { secondsInMinute } from 'date-fns/constants';
import Footprints from 'lucide-react-native/icons/footprints';
import Navigation from 'lucide-react-native/icons/navigation';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useI18n, type I18n } from '../../i18n/use-i18n';
import { useServices } from '../../runtime/runtime-context';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { IconCircle } from '../../ui/IconCircle';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { getCompassPoint } from './get-compass-point';

interface WalkingDirectionsProps {
  carPark: CarParkSummary;
  route: WalkingRoute | undefined;
}

function describeWalk({ t, formatDistance }: I18n, route: WalkingRoute, address: string): [string, string] {
  const distance = formatDistance(route.distanceMeters);
  const direction = t(`reservation.compass.${getCompassPoint(route.bearingDegrees)}`);
  const minutes = Math.round(route.durationSeconds / secondsInMinute);
  return [t('reservation.walk', { distance, direction }), t('reservation.walkDetail', { address, minutes })];
}

/** Leads to the car park from a distance, and to the bays once the rider is there or has no position. */
export function WalkingDirections({ carPark, route }: WalkingDirectionsProps): ReactNode {
  const i18n = useI18n();
  const { device } = useServices();
  const isCompact = useIsCompact();
  const MapsButton = isCompact ? IconButton : Button;
  const isWalking = route !== undefined && route.distanceMeters > MAX_START_DISTANCE_METERS;
  const [title, subtitle] = isWalking
    ? describeWalk(i18n, route, carPark.address)
    : [carPark.name, carPark.address];

  return (
    <View gap="$sm">
      <Row gap="$md">
        {!isCompact && <IconCircle icon={isWalking ? Footprints : SquareParking} />}
        <View flex={1}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="$textSecondary">
            {subtitle}
          </Text>
        </View>
        <MapsButton
          variant="tonal"
          icon={Navigation}
          label={i18n.t('reservation.openMaps')}
          onPress={() => void device.openDirections(carPark, 'walking')}
        />
      </Row>
      {!isWalking && carPark.accessNotes !== '' && <Text variant="callout">{carPark.accessNotes}</Text>}
    </View>
  );
}
