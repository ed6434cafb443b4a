import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { BilledTrip } from './billed-trip';

interface WaypointProps {
  name: string;
  time: string;
  isDestination?: boolean;
}

function Waypoint({ name, time, isDestination }: WaypointProps): ReactNode {
  return (
    <Row gap="$md">
      <View
        width={12}
        height={12}
        borderRadius={isDestination ? 3 : '$full'}
        backgroundColor={isDestination ? '$text' : '$secondary'}
      />
      <Text variant="bodyStrong" flex={1}>
        {name}
      </Text>
      <Text color="$textSecondary" isTabular>
        {time}
      </Text>
    </Row>
  );
}

export function TripRouteCard({ trip }: { trip: BilledTrip }): ReactNode {
  const { formatDate } = useI18n();
  return (
    <Card paddingHorizontal="$lg" paddingVertical={14}>
      <Waypoint name={trip.startCarPark.name} time={formatDate(trip.startAt, 'time')} />
      <View width={2} height={14} marginLeft={5} borderRadius="$full" backgroundColor="$border" />
      <Waypoint name={trip.endCarPark.name} time={formatDate(trip.endAt, 'time')} isDestination />
    </Card>
  );
}
