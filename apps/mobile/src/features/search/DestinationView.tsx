import type { Place } from '@garbi/shared';
import { View } from '@tamagui/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCarParks } from '../../api/car-parks';
import { useI18n } from '../../i18n/use-i18n';
import { navigateToMap, navigateToCarPark } from '../../navigation/navigate';
import { useCurrentMinute } from '../../runtime/use-current-minute';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MapSheet } from '../../ui/MapSheet';
import { QueryFallback } from '../../ui/QueryFallback';
import { SheetHeader } from '../../ui/SheetHeader';
import { CarParkMap } from '../map/CarParkMap';
import { formatPlaceSubtitle } from './place-labels';
import { ReturnCarParkList } from './ReturnCarParkList';
import { RideEstimate } from './RideEstimate';
import { useDestination } from './use-destination';
import { useRidePlan } from './use-ride-plan';

const DESTINATION_MAX_ZOOM = 15;
const PLACEHOLDER_HEIGHTS = [96, 168];

export function DestinationView({ place, onBack }: { place: Place; onBack: () => void }): ReactNode {
  const { t } = useI18n();
  const now = useCurrentMinute();
  const topInset = useSafeAreaInsets().top;
  const carParksQuery = useCarParks();
  const { setDestination } = useDestination();
  const { hasRental, pickupCarPark, returnCarPark, nearbyCarParks } = useRidePlan(place, now);
  const [sheetHeight, setSheetHeight] = useState(0);
  const canChooseMotorbike = !hasRental && pickupCarPark !== undefined;

  function confirmDestination(): void {
    setDestination(place);
    if (canChooseMotorbike) navigateToCarPark(pickupCarPark.id);
    else navigateToMap();
  }

  const walkingPath = returnCarPark && [returnCarPark, place];
  const confirmLabel = t(
    canChooseMotorbike ? 'search.destination.chooseMotorbike' : 'search.destination.save',
  );
  return (
    <View flex={1}>
      <CarParkMap
        focus={{ key: 'destination', positions: walkingPath ?? [place], maxZoom: DESTINATION_MAX_ZOOM }}
        bottomInset={sheetHeight}
        carParks={carParksQuery.data}
        pinContent="chargers"
        selectedCarParkId={returnCarPark?.id}
        destination={place}
        walkingPath={walkingPath}
      />
      <View position="absolute" top={topInset} left="$lg" paddingTop="$md">
        <IconButton variant="floating" icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      </View>
      <MapSheet
        header={
          <SheetHeader title={place.name} subtitle={formatPlaceSubtitle(t, place)} onClose={navigateToMap} />
        }
        footer={<Button label={confirmLabel} onPress={confirmDestination} />}
        onHeightChange={setSheetHeight}
      >
        {pickupCarPark && returnCarPark && (
          <RideEstimate pickupCarPark={pickupCarPark} returnCarPark={returnCarPark} />
        )}
        {nearbyCarParks.length > 0 && (
          <ReturnCarParkList carParks={nearbyCarParks} destination={place} now={now} />
        )}
        {!carParksQuery.data && (
          <QueryFallback query={carParksQuery} placeholderHeights={PLACEHOLDER_HEIGHTS} />
        )}
      </MapSheet>
    </View>
  );
}
