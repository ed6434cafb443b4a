/** A restricted record is kept for this time after the rider's last trip. */
export const RESTRICTED_RECORD_YEARS = 3;

/** An account holder can claim an unauthorised debit for 13 months. */
export const BANK_FILE_MONTHS = 14;

/** An expired link is kept for this time, so that its page can name the cause in the link's language. */
export const EXPIRED_LINK_HOURS = 24;
