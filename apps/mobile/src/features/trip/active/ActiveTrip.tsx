import type { Trip } from '@garbi/shared';
import { View } from '@tamagui/core';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useServiceConfig } from '../../../api/service-config';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/Button';
import { LicencePlate } from '../../../ui/LicencePlate';
import { MapSheet } from '../../../ui/MapSheet';
import { Row } from '../../../ui/Row';
import { StatusBadge } from '../../../ui/StatusBadge';
import { useIsNarrow } from '../../../ui/theme/use-is-narrow';
import { CarParkMap } from '../../map/CarParkMap';
import { useRiderPosition } from '../../map/use-rider-position';
import { RentalMapControls } from '../../reservation/RentalMapControls';
import { useDestination } from '../../search/use-destination';
import { GuideChip } from './GuideChip';
import { ReturnCarParkCard } from './ReturnCarParkCard';
import { TripAlerts } from './TripAlerts';
import { TripChips } from './TripChips';
import { TripMeter } from './TripMeter';
import { useReturnCarPark } from './use-return-car-park';

const DISTRICT_ZOOM = 13;

export function ActiveTrip({ trip }: { trip: Trip }): ReactNode {
  const { t } = useI18n();
  const isNarrow = useIsNarrow();
  const [sheetHeight, setSheetHeight] = useState(0);
  const ridingZone = useServiceConfig().data?.ridingZone;
  const { destination } = useDestination();
  const position = useRiderPosition() ?? trip.vehiclePosition ?? trip.startCarPark;
  const choice = useReturnCarPark(trip, position);
  // Android rejects the deactivation once its activity is destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View flex={1}>
      <CarParkMap
        focus={{
          key: trip.id,
          positions: [position, choice.returnCarPark ?? position],
          maxZoom: DISTRICT_ZOOM,
        }}
        bottomInset={sheetHeight}
        carParks={choice.carParks}
        pinContent="chargers"
        selectedCarParkId={choice.returnCarPark?.id}
        onSelectCarPark={choice.selectCarPark}
        destination={destination}
        riderPosition={position}
        ridingZone={ridingZone}
      />
      <RentalMapControls helpRoute="/trip/help" />
      <MapSheet
        onHeightChange={setSheetHeight}
        footer={<Button label={t('trip.active.end')} onPress={() => router.navigate('/trip/end')} />}
      >
        <Row justifyContent="space-between" gap="$sm">
          {/* On a narrow screen, the guide would add a row of chips and leave little of the map. */}
          {isNarrow ? <GuideChip /> : <StatusBadge tone="primary" label={t('trip.active.status')} hasDot />}
          <View>
            <LicencePlate plate={trip.vehicle.plate} />
          </View>
        </Row>
        <TripMeter trip={trip} />
        <TripAlerts trip={trip} />
        <TripChips trip={trip}>{!isNarrow && <GuideChip />}</TripChips>
        {!trip.meterStoppedAt && <ReturnCarParkCard {...choice} position={position} />}
      </MapSheet>
    </View>
  );
}
