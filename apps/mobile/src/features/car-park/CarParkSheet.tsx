import { isCarParkOpen, type CarPark, type Position } from '@garbi/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCarPark } from '../../api/car-parks';
import { joinDetails } from '../../i18n/join-details';
import { useI18n } from '../../i18n/use-i18n';
import { useCurrentMinute } from '../../runtime/use-current-minute';
import { MapSheet } from '../../ui/MapSheet';
import { QueryFallback } from '../../ui/QueryFallback';
import { SectionLabel } from '../../ui/SectionLabel';
import { SheetHeader } from '../../ui/SheetHeader';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { CarParkFacts } from './CarParkFacts';
import { ClosingAlert } from './ClosingAlert';
import { formatWalkingTime } from './format-walking-time';
import { NearestAlternative } from './NearestAlternative';
import { ReserveFooter } from './ReserveFooter';
import { useReserveBlocker } from './use-reserve-blocker';
import { useReserveForm } from './use-reserve-form';
import { VEHICLE_OPTION_HEIGHT } from './VehicleOption';
import { VEHICLE_PAGE_SIZE, VehicleOptions } from './VehicleOptions';

interface CarParkSheetProps {
  /** From the cached list, so everything but the vehicles shows before the detail loads. */
  carPark: CarPark;
  riderPosition: Position | null;
  onSelectCarPark: (carPark: CarPark) => void;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

export function CarParkSheet(props: CarParkSheetProps): ReactNode {
  const { carPark, riderPosition, onSelectCarPark, onHeightChange, onClose } = props;
  const i18n = useI18n();
  const now = useCurrentMinute();
  const isCompact = useIsCompact();
  const detailQuery = useCarPark(carPark.id);
  const vehicles = detailQuery.data?.vehicles;
  const blocker = useReserveBlocker(now);
  const form = useReserveForm(vehicles ?? [], () => {
    onClose();
    router.navigate('/reservation');
  });

  function renderVehicles(): ReactNode {
    if (vehicles) {
      return (
        <VehicleOptions
          vehicles={vehicles}
          selectedVehicleId={form.selectedVehicle?.id}
          onSelect={form.selectVehicle}
        />
      );
    }
    const placeholderCount = Math.min(carPark.availableCount, VEHICLE_PAGE_SIZE);
    const placeholderHeights = Array.from({ length: placeholderCount }, () => VEHICLE_OPTION_HEIGHT);
    return (
      <>
        <SectionLabel>{i18n.t('carPark.availableCount', { count: carPark.availableCount })}</SectionLabel>
        {!detailQuery.isPaused && (
          <QueryFallback query={detailQuery} placeholderHeights={placeholderHeights} />
        )}
      </>
    );
  }

  const subtitle = joinDetails(
    carPark.address,
    riderPosition && formatWalkingTime(i18n, riderPosition, carPark),
  );
  const isOpen = isCarParkOpen(carPark, now);
  const canPickUp = isOpen && (vehicles?.length ?? carPark.availableCount) > 0;
  return (
    <MapSheet
      header={<SheetHeader title={carPark.name} subtitle={subtitle} onClose={onClose} />}
      footer={canPickUp && !detailQuery.isLoadingError && <ReserveFooter form={form} blocker={blocker} />}
      onHeightChange={onHeightChange}
      onClose={onClose}
    >
      {!isCompact && <CarParkFacts carPark={carPark} />}
      <ClosingAlert openingHours={carPark.openingHours} now={now} />
      {isOpen && renderVehicles()}
      {!canPickUp && <NearestAlternative carPark={carPark} now={now} onSelect={onSelectCarPark} />}
      {/* On a compact screen, the facts would push the motorbikes out of view. */}
      {isCompact && <CarParkFacts carPark={carPark} />}
    </MapSheet>
  );
}
