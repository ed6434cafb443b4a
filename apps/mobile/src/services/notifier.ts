import type { PermissionStatus } from './permission-status';

export const RESERVATION_REMINDER_ID = 'reservation-reminder';

/** Local notifications. */
export interface Notifier {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Replaces any notification with the same `id`. `at` is on the phone's clock. Does nothing without permission. */
  schedule: (id: string, at: Date, text: string) => Promise<void>;
  /** Also removes the notification if it has been delivered. */
  cancel: (id: string) => Promise<void>;
}
