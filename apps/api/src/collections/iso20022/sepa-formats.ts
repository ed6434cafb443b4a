import anyAscii from 'any-ascii';

const NON_SEPA_CHARACTERS = /[^A-Za-z0-9/\-?:().,'+]+/g;
const END_TO_END_ID_PATTERN = /^[0-9A-F]{32}$/;

/** Transliterates `text` to the Latin character set that every SEPA bank accepts. */
export function toSepaText(text: string, maxLength: number): string {
  // The Catalan middle dot would otherwise become an asterisk, which splits the word.
  const asciiText = anyAscii(text.replaceAll('·', '.')).replaceAll('&', '+');
  return asciiText.replace(NON_SEPA_CHARACTERS, ' ').trim().slice(0, maxLength).trimEnd();
}

export function formatDecimalAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** A UUID fits the limit of 35 characters only without its hyphens. */
export function formatEndToEndId(paymentId: string): string {
  return paymentId.replaceAll('-', '').toUpperCase();
}

export function isEndToEndId(reference: string): boolean {
  return END_TO_END_ID_PATTERN.test(reference);
}
