import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';

/** Returns an E.164 number as "+34 612 34 56 78". */
export function formatInternationalNumber(phoneNumber: string): string {
  return formatIncompletePhoneNumber(phoneNumber);
}
