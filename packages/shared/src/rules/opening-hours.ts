import { minutesInDay } from 'date-fns/constants';
import { getServiceMinuteOfDay } from './service-time';

export const ALWAYS_OPEN = '24/7';
const CLOSING_SOON_MINUTES = 45;

export type OpeningStatus =
  | { state: 'always_open' }
  | { state: 'open' | 'closing_soon'; closingTime: string }
  | { state: 'closed'; openingTime: string };

function parseMinuteOfDay(time: string): number {
  const [hours, minutes] = time.split(':');
  return Number(hours) * 60 + Number(minutes);
}

function calculateMinutesUntil(fromMinuteOfDay: number, toMinuteOfDay: number): number {
  return (toMinuteOfDay - fromMinuteOfDay + minutesInDay) % minutesInDay;
}

/** `openingHours` is `24/7` or a daily range such as `06:00-01:00`, which may cross midnight. */
export function getOpeningStatus(openingHours: string, now: Date): OpeningStatus {
  if (openingHours === ALWAYS_OPEN) return { state: 'always_open' };

  const [openingTime = '', closingTime = ''] = openingHours.split('-');
  const openingMinute = parseMinuteOfDay(openingTime);
  const openMinutes = calculateMinutesUntil(openingMinute, parseMinuteOfDay(closingTime));
  const remainingMinutes = openMinutes - calculateMinutesUntil(openingMinute, getServiceMinuteOfDay(now));

  if (remainingMinutes <= 0) return { state: 'closed', openingTime };
  return { state: remainingMinutes <= CLOSING_SOON_MINUTES ? 'closing_soon' : 'open', closingTime };
}

export function isCarParkOpen(carPark: { openingHours: string }, now: Date): boolean {
  return getOpeningStatus(carPark.openingHours, now).state !== 'closed';
}
