import { RESERVATION_MINUTES } from '@garbi/shared';
import type { ReactNode } from 'react';
import { useServiceConfig } from '../../api/service-config';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { InlineAlert, type InlineAlertProps } from '../../ui/InlineAlert';
import { ReserveRefusalAlert } from './ReserveRefusalAlert';
import type { ReserveForm } from './use-reserve-form';

interface ReserveFooterProps {
  form: ReserveForm;
  /** The reason why Reserve is disabled. */
  blocker: InlineAlertProps | null;
}

export function ReserveFooter({ form, blocker }: ReserveFooterProps): ReactNode {
  const { t, formatCents } = useI18n();
  const { data: config } = useServiceConfig();
  const { selectedVehicle, isSelectionReplaced, isReserving, error, reserveSelectedVehicle } = form;

  function renderAlert(): ReactNode {
    if (blocker) return <InlineAlert tone="warning" {...blocker} />;
    if (isSelectionReplaced) {
      return (
        <InlineAlert
          tone="warning"
          title={t('carPark.refusals.vehicleTaken')}
          message={t('carPark.refusals.nextVehicleSelected')}
        />
      );
    }
    return error && <ReserveRefusalAlert error={error} />;
  }

  return (
    <>
      {renderAlert()}
      <Button
        label={
          selectedVehicle
            ? t('carPark.reserveVehicle', { plate: selectedVehicle.plate })
            : t('carPark.reserve')
        }
        isDisabled={blocker !== null || !selectedVehicle}
        isLoading={isReserving}
        onPress={reserveSelectedVehicle}
      />
      {config && !blocker && (
        <Footnote>
          {t('carPark.reservationTerms', {
            minutes: RESERVATION_MINUTES,
            price: formatCents(config.perMinuteCents),
          })}
        </Footnote>
      )}
    </>
  );
}
