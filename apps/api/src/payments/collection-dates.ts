import { getServiceDate, PRE_NOTIFICATION_DAYS } from '@garbi/shared';
import { easter } from 'date-easter';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

function addCalendarDays(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** The days other than weekends on which TARGET, the euro's settlement system, is closed. */
function listTargetHolidays(year: number): string[] {
  const easterSunday = easter(year).toString();
  const goodFriday = addCalendarDays(easterSunday, -2);
  const easterMonday = addCalendarDays(easterSunday, 1);
  return [`${year}-01-01`, goodFriday, easterMonday, `${year}-05-01`, `${year}-12-25`, `${year}-12-26`];
}

function isTargetDay(date: string): boolean {
  const day = parseISO(date);
  return !isWeekend(day) && !listTargetHolidays(day.getFullYear()).includes(date);
}

function findTargetDayFrom(earliestDate: string): string {
  let date = earliestDate;
  while (!isTargetDay(date)) date = addCalendarDays(date, 1);
  return date;
}

/** Returns the collection date for a pre-notification that is sent at `now`. */
export function calculateAnnouncedDate(now: Date): string {
  return findTargetDayFrom(addCalendarDays(getServiceDate(now), PRE_NOTIFICATION_DAYS));
}

/** Returns the first date that is not before any of `announcedDates` and leaves the bank one TARGET day. */
export function calculateCollectionDate(now: Date, announcedDates: string[]): string {
  const processingDate = findTargetDayFrom(getServiceDate(now));
  const earliestDate = announcedDates.reduce(
    (latestDate, date) => (date > latestDate ? date : latestDate),
    addCalendarDays(processingDate, 1),
  );
  return findTargetDayFrom(earliestDate);
}
