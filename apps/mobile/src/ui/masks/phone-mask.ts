import { formatIncompletePhoneNumber, parseIncompletePhoneNumber } from 'libphonenumber-js/min';
import type { MaskArray } from 'react-native-mask-input';

/** Groups the digits of a whole or partial number as its country does. A number without a prefix is Spanish. */
export function formatPhoneNumber(text: string): string {
  return formatIncompletePhoneNumber(parseIncompletePhoneNumber(text), 'ES');
}

export function getPhoneMask(text = ''): MaskArray {
  return Array.from(formatPhoneNumber(text), (character) => (/\d/.test(character) ? /\d/ : character));
}
