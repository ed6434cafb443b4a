import type { Trip } from '@garbi/shared';
import { View } from '@tamagui/core';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useCarPark } from '../../../api/car-parks';
import { NetworkError } from '../../../api/errors';
import { useChangeVehicle } from '../../../api/reservations';
import { useI18n } from '../../../i18n/use-i18n';
import { navigateToMap } from '../../../navigation/navigate';
import { Button } from '../../../ui/Button';
import { IconPanel } from '../../../ui/IconPanel';
import { InlineAlert } from '../../../ui/InlineAlert';
import { QueryFallback } from '../../../ui/QueryFallback';
import { RequestErrorAlert } from '../../../ui/RequestErrorAlert';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { ScreenTitle } from '../../../ui/ScreenTitle';
import { SectionLabel } from '../../../ui/SectionLabel';
import { useIsCompact } from '../../../ui/theme/use-is-compact';
import { formatPlate } from '../../reservation/format-plate';
import { useCancellation } from '../../reservation/use-cancellation';
import { VehicleCard } from '../../reservation/VehicleCard';
import type { Unlock } from './use-unlock';

/** After repeated failures, offers another motorbike of the same car park and a free cancellation. */
export function UnlockAlternatives({ trip, unlock }: { trip: Trip; unlock: Unlock }): ReactNode {
  const { reservationId, startCarPark } = trip;
  const { t } = useI18n();
  const isCompact = useIsCompact();
  const carParkQuery = useCarPark(startCarPark.id);
  const cancellation = useCancellation(reservationId);
  const vehicleChange = useChangeVehicle();
  const otherVehicle = carParkQuery.data?.vehicles.find(({ id }) => id !== trip.vehicleId);
  const description = t('trip.unlock.exhausted.message', { plate: formatPlate(trip.vehicle) });
  const carParkName = startCarPark.name;
  const networkError = unlock.error instanceof NetworkError ? unlock.error : null;

  const footer = (
    <>
      <RequestErrorAlert error={vehicleChange.error ?? cancellation.error ?? networkError} />
      {otherVehicle && (
        <Button
          label={t('trip.unlock.changeVehicle', { plate: otherVehicle.plate })}
          isLoading={vehicleChange.isPending}
          hasDoubleTapGuard
          onPress={() => vehicleChange.mutate({ reservationId, newVehicleId: otherVehicle.id })}
        />
      )}
      <Button
        variant={otherVehicle ? 'tonal' : 'primary'}
        label={t('trip.unlock.cancel')}
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
    </>
  );
  const header = (
    <ScreenHeader onBack={navigateToMap}>
      <Button
        variant="neutral"
        size="small"
        label={t('common.retry')}
        onPress={() => unlock.unlockTrip(trip)}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header} footer={footer}>
      {!isCompact && <IconPanel icon={Lock} tone="error" />}
      <ScreenTitle
        title={t('trip.unlock.exhausted.title')}
        accent={t('trip.unlock.exhausted.accent')}
        tone="error"
        description={description}
        hasLineBreak
        isAnnounced
      />
      {!carParkQuery.data && <QueryFallback query={carParkQuery} placeholderHeights={[100]} />}
      {carParkQuery.data && !otherVehicle && (
        <InlineAlert message={t('reservation.ended.noVehicles', { carParkName })} />
      )}
      {otherVehicle && (
        <View gap="$sm">
          <SectionLabel>{t('trip.unlock.otherVehicle')}</SectionLabel>
          <VehicleCard vehicle={otherVehicle} caption={t('reservation.ended.availableAt', { carParkName })} />
        </View>
      )}
    </Screen>
  );
}
