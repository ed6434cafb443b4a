import { isWithinStartDistance, RESERVATION_REMINDER_MINUTES, type Reservation } from '@garbi/shared';
import { View } from '@tamagui/core';
import { subMinutes } from 'date-fns/subMinutes';
import { useState, type ReactNode } from 'react';
import { useWalkingRoute } from '../../api/walking-route';
import { useI18n } from '../../i18n/use-i18n';
import { useServerTime } from '../../runtime/use-server-time';
import { MapSheet } from '../../ui/MapSheet';
import { CarParkMap } from '../map/CarParkMap';
import { useRiderPosition } from '../map/use-rider-position';
import { CancelReservationButton } from './CancelReservationButton';
import { Countdown } from './Countdown';
import { ReminderPermissionNote } from './ReminderPermissionNote';
import { RentalMapControls } from './RentalMapControls';
import { StartTripButton } from './StartTripButton';
import { VehicleCard } from './VehicleCard';
import { WalkingDirections } from './WalkingDirections';

export function ActiveReservation({ reservation }: { reservation: Reservation }): ReactNode {
  const { carPark, vehicle, expiresAt } = reservation;
  const { t } = useI18n();
  const [sheetHeight, setSheetHeight] = useState(0);
  const riderPosition = useRiderPosition();
  const { data: route } = useWalkingRoute(riderPosition, carPark);
  const hasArrived = riderPosition !== null && isWithinStartDistance(riderPosition, carPark);
  const isExpiringSoon = useServerTime((now) => now >= subMinutes(expiresAt, RESERVATION_REMINDER_MINUTES));

  return (
    <View flex={1}>
      <CarParkMap
        focus={{ key: reservation.id, positions: riderPosition ? [riderPosition, carPark] : [carPark] }}
        bottomInset={sheetHeight}
        namedPin={carPark}
        riderPosition={riderPosition}
        walkingPath={route?.path}
      />
      <RentalMapControls helpRoute="/support" />
      <MapSheet
        onHeightChange={setSheetHeight}
        footer={
          <>
            <StartTripButton reservation={reservation} hasArrived={hasArrived} />
            <CancelReservationButton reservation={reservation} />
          </>
        }
      >
        <Countdown reservation={reservation} isExpiringSoon={isExpiringSoon} />
        <VehicleCard vehicle={vehicle} caption={t('reservation.lookForPlate')} />
        <WalkingDirections carPark={carPark} route={hasArrived ? undefined : route} />
        {!isExpiringSoon && <ReminderPermissionNote />}
      </MapSheet>
    </View>
  );
}
