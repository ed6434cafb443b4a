import { formatCents, formatDate } from '@garbi/shared';

const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function formatEuros(cents: number): string {
  return formatCents(cents, 'en');
}

/** Returns `iban` in groups of four characters. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}/g, '$& ').trim();
}

/** Returns an instant or a `YYYY-MM-DD` date as "08/01/2027". Like every time here, it is Barcelona time. */
export function formatDay(value: string): string {
  return formatDate(value, 'numeric', 'en');
}

export function formatDateTime(instant: string): string {
  return `${formatDay(instant)}\u00A0${formatDate(instant, 'time', 'en')}`;
}

/** Returns "1 trip" or "1,250 trips". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "12 min", "3 h" or "3 h 5 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes}\u00A0min`;
  return minutes === 0 ? `${hours}\u00A0h` : `${hours}\u00A0h\u00A0${minutes}\u00A0min`;
}

export function formatElapsedTime(since: string, now: string): string {
  const minutes = Math.floor((Date.parse(now) - Date.parse(since)) / MILLISECONDS_PER_MINUTE);
  if (minutes < 1) return '<\u00A01\u00A0min';
  if (minutes < MINUTES_PER_DAY) return formatMinutes(minutes);
  return formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day');
}
