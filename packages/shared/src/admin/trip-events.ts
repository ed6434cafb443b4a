export const TRIP_EVENT_TYPES = [
  'created',
  'unlock_failed',
  'started',
  'cancelled',
  'finish_refused',
  'finish_accepted',
  'lock_refused',
  'completed',
  'disputed',
  'dispute_resolved',
  'payment_changed',
] as const;
export type TripEventType = (typeof TRIP_EVENT_TYPES)[number];
