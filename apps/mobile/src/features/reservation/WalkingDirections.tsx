import type { CarParkSummary, WalkingRoute } from '@garbi/shared';
import { View } from '@tamagui/core';
import { secondsInMinute } from 'date-fns/constants';
import Footprints from 'lucide-react-native/icons/footprints';
import Navigation from 'lucide-react-native/icons/navigation';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useI18n, type I18n } from '../../i18n/use-i18n';
import { useServices } from '../../runtime/runtime-context';
import { AdaptiveButton } from '../../ui/AdaptiveButton';
import { IconCircle } from '../../ui/IconCircle';
import { InlineAlert } from '../../ui/InlineAlert';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { getCompassPoint } from './get-compass-point';

interface WalkingDirectionsProps {
  carPark: CarParkSummary;
  /** Without a route, the access notes lead from the entrance to the bays. */
  route: WalkingRoute | undefined;
}

function describeWalk(
  { t, formatDistance }: I18n,
  { carPark, route }: WalkingDirectionsProps,
): { title: string; subtitle: string } {
  const { name, address } = carPark;
  if (!route) return { title: name, subtitle: address };

  const direction = t(`reservation.compass.${getCompassPoint(route.bearingDegrees)}`);
  const minutes = Math.round(route.durationSeconds / secondsInMinute);
  return {
    title: t('reservation.walk', { distance: formatDistance(route.distanceMeters), direction }),
    subtitle: t('reservation.walkDetail', { address, minutes }),
  };
}

export function WalkingDirections({ carPark, route }: WalkingDirectionsProps): ReactNode {
  const i18n = useI18n();
  const isCompact = useIsCompact();
  const { device } = useServices();
  const { title, subtitle } = describeWalk(i18n, { carPark, route });

  function renderAccessNotes(): ReactNode {
    const { accessNotes } = carPark;
    if (route || !accessNotes) return null;
    return isCompact ? <Text variant="caption">{accessNotes}</Text> : <InlineAlert message={accessNotes} />;
  }

  return (
    <>
      <Row gap="$md">
        {!isCompact && <IconCircle icon={route ? Footprints : SquareParking} />}
        <View flex={1}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="$textSecondary">
            {subtitle}
          </Text>
        </View>
        <AdaptiveButton
          variant="tonal"
          icon={Navigation}
          label={i18n.t('reservation.openMaps')}
          onPress={() => void device.openDirections(carPark, 'walking')}
        />
      </Row>
      {renderAccessNotes()}
    </>
  );
}
