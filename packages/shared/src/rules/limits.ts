export const MINIMUM_AGE = 25;
export const SIGN_IN_LINK_MINUTES = 15;
export const RESERVATION_MINUTES = 15;
export const RESERVATION_REMINDER_MINUTES = 5;
export const MAX_START_DISTANCE_METERS = 150;
export const DEFAULT_GEOFENCE_RADIUS_METERS = 150;
export const MIN_RESERVABLE_BATTERY_PCT = 20;
export const MAX_RANGE_KM = 100;
/** The app offers a free cancellation from this number of failed unlocks. */
export const MAX_FAILED_UNLOCK_COUNT = 3;
/** A trip that is still `unlocking` after this time is cancelled at no cost. */
export const UNLOCK_WINDOW_MINUTES = 5;
/** A trip finishes automatically once its vehicle has been plugged in at a car park for this time. */
export const AUTOMATIC_FINISH_MINUTES = 10;
export const VAT_PERCENT = 21;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
/** A receipt announces its direct debit at least this number of calendar days ahead. */
export const PRE_NOTIFICATION_DAYS = 2;
