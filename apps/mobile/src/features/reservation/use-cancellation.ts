import type { Reservation } from '@garbi/shared';
import type { UseMutationResult } from '@tanstack/react-query';
import { useCancelReservation } from '../../api/reservations';
import { useI18n } from '../../i18n/use-i18n';
import { navigateToMap } from '../../navigation/navigate';
import { showSnackbar } from '../../ui/Snackbar';

/** Cancels the reservation, then confirms it on the map. */
export function useCancellation(reservationId: string): UseMutationResult<Reservation, Error, void> {
  const { t } = useI18n();
  return useCancelReservation(reservationId, () => {
    navigateToMap();
    showSnackbar(t('reservation.cancel.done'));
  });
}
