import { LOCALES, type Language } from './language';
import { SERVICE_TIME_ZONE } from './rules/service-time';

/** Constructing an `Intl` formatter is slow, and the trip meter formats every second. */
function memoizeByLanguage<T>(createValue: (locale: string) => T): (language: Language) => T {
  const values: Partial<Record<Language, T>> = {};
  return (language) => (values[language] ??= createValue(LOCALES[language]));
}

const getCurrencyFormat = memoizeByLanguage(
  (locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }),
);
const getDecimalFormat = memoizeByLanguage(
  (locale) => new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }),
);

function defineDateStyle(options: Intl.DateTimeFormatOptions): (language: Language) => Intl.DateTimeFormat {
  return memoizeByLanguage(
    (locale) => new Intl.DateTimeFormat(locale, { ...options, timeZone: SERVICE_TIME_ZONE }),
  );
}

const DATE_STYLES = {
  /** 09:49 */
  time: defineDateStyle({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }),
  /** 8 Jan */
  dayMonth: defineDateStyle({ day: 'numeric', month: 'short' }),
  /** Fri 8 */
  weekdayDay: defineDateStyle({ weekday: 'short', day: 'numeric' }),
  /** Friday 8 January */
  weekdayDayMonth: defineDateStyle({ weekday: 'long', day: 'numeric', month: 'long' }),
  /** January 2027 */
  monthYear: defineDateStyle({ month: 'long', year: 'numeric' }),
  /** 8 January 2027 */
  long: defineDateStyle({ day: 'numeric', month: 'long', year: 'numeric' }),
  /** 08/01/2027 */
  numeric: defineDateStyle({ day: '2-digit', month: '2-digit', year: 'numeric' }),
};

export type DateStyle = keyof typeof DATE_STYLES;

/**
 * Formats an instant or a `YYYY-MM-DD` date in Barcelona time. A date parses as UTC midnight, which is the same
 * calendar day in `SERVICE_TIME_ZONE`.
 */
export function formatDate(value: Date | string | number, style: DateStyle, language: Language): string {
  return DATE_STYLES[style](language).format(new Date(value));
}

export function formatCents(cents: number, language: Language): string {
  return getCurrencyFormat(language).format(cents / 100);
}

/** Returns metres rounded to tens below 1 km ("560 m"), and kilometres from there ("1.1 km"). */
export function formatDistance(distanceMeters: number, language: Language): string {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters}\u00A0m`;
  return `${getDecimalFormat(language).format(distanceMeters / 1000)}\u00A0km`;
}

/** Returns `mm:ss`, or `h:mm:ss` from one hour. A negative `totalSeconds` gives "00:00". */
export function formatTimer(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
