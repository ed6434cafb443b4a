import type { Reservation } from '@garbi/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useIsOnline } from '../../runtime/use-is-online';
import { useLocationPermission } from '../../runtime/use-permission';
import { Button } from '../../ui/Button';
import { StartCheckAlert } from './StartCheckAlert';
import { useStartCheck, type StartCheckResult } from './use-start-check';

function openPreRideIfPassed({ outcome }: StartCheckResult): void {
  if (outcome === 'passed') router.push('/pre-ride');
}

export function StartTripButton({ reservation }: { reservation: Reservation }): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const { status } = useLocationPermission();
  const startCheck = useStartCheck(reservation);
  const needsSettings = status === 'blocked' || status === 'approximate' || status === 'services_off';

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
