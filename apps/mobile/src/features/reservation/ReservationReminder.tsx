import { RESERVATION_REMINDER_MINUTES } from '@garbi/shared';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { subMinutes } from 'date-fns/subMinutes';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRiderStatus } from '../../api/me';
import { useI18n } from '../../i18n/use-i18n';
import { useRuntime } from '../../runtime/runtime-context';
import { useNotificationPermission } from '../../runtime/use-permission';
import { RESERVATION_REMINDER_ID } from '../../services/notifier';

/** Keeps the scheduled notification consistent with the rider's reservation. */
export function ReservationReminder(): null {
  const { t, formatDate } = useI18n();
  const { services, serverClock, preferences } = useRuntime();
  const reservation = useRiderStatus().data?.reservation;
  const isPermitted = useNotificationPermission().status === 'granted';
  const clockOffsetMs = useStore(preferences, ({ serverClockOffsetMs }) => serverClockOffsetMs);

  useEffect(() => {
    if (reservation === null) void services.notifier.cancel(RESERVATION_REMINDER_ID);
    if (!reservation || !isPermitted) return;

    const remindAt = subMinutes(reservation.expiresAt, RESERVATION_REMINDER_MINUTES);
    if (remindAt <= serverClock.getNow()) return;
    // The system may deliver it late, so the text names the expiry time and not the minutes left.
    const text = t('reservation.reminder.notification', {
      plate: reservation.vehicle.plate,
      time: formatDate(reservation.expiresAt, 'time'),
    });
    void services.notifier.schedule(RESERVATION_REMINDER_ID, subMilliseconds(remindAt, clockOffsetMs), text);
  }, [reservation, isPermitted, clockOffsetMs, services, serverClock, t, formatDate]);

  return null;
}
