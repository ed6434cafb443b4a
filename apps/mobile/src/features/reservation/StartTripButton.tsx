import type { Reservation } from '@garbi/shared';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useIsOnline } from '../../runtime/use-is-online';
import { useLocationPermission } from '../../runtime/use-permission';
import { Button } from '../../ui/Button';
import { StartCheckAlert } from './StartCheckAlert';
import { useStartCheck, type StartCheckResult } from './use-start-check';

function openPreRideIfPassed(result: StartCheckResult): void {
  if (result === 'passed') router.navigate('/pre-ride');
}

interface StartTripButtonProps {
  reservation: Reservation;
  hasArrived: boolean;
}

export function StartTripButton({ reservation, hasArrived }: StartTripButtonProps): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const { status } = useLocationPermission();
  const startCheck = useStartCheck(reservation);
  const needsSettings = status === 'blocked' || status === 'approximate' || status === 'services_off';

  const clearOutdatedResult = useEffectEvent(() => {
    if (startCheck.isSuccess) startCheck.reset();
  });
  useEffect(() => {
    if (hasArrived) clearOutdatedResult();
  }, [hasArrived]);

  return (
    <>
      <StartCheckAlert result={startCheck.data} />
      <Button
        label={t(startCheck.isPending ? 'reservation.start.locating' : 'reservation.start.action')}
        isLoading={startCheck.isPending}
        isDisabled={!isOnline || needsSettings}
        onPress={() => startCheck.mutate(undefined, { onSuccess: openPreRideIfPassed })}
      />
    </>
  );
}
