import type { Reservation } from '@garbi/shared';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { formatPlate } from './format-plate';
import { useCancellation } from './use-cancellation';

export function CancelReservationButton({ reservation }: { reservation: Reservation }): ReactNode {
  const { t } = useI18n();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancellation(reservation.id);

  return (
    <>
      <Button variant="text" label={t('reservation.cancel.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('reservation.cancel.title')}
        message={t('reservation.cancel.message', { plate: formatPlate(reservation.vehicle) })}
        confirmButton={{
          variant: 'destructive',
          label: t('reservation.cancel.confirm'),
          isLoading: cancellation.isPending,
          onPress: () => cancellation.mutate(),
        }}
        cancelLabel={t('reservation.cancel.keep')}
        onCancel={() => setIsConfirming(false)}
        error={cancellation.error}
      />
    </>
  );
}
