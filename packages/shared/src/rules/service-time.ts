export const SERVICE_TIME_ZONE = 'Europe/Madrid';

// @date-fns/tz needs Intl polyfills under Hermes, so code that runs on the phone reads the wall clock from Intl.
const wallClockFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: SERVICE_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

function getWallClockParts(instant: Date): Partial<Record<Intl.DateTimeFormatPartTypes, string>> {
  return Object.fromEntries(wallClockFormat.formatToParts(instant).map((part) => [part.type, part.value]));
}

/** Returns the calendar date of `instant` in Barcelona, as `YYYY-MM-DD`. */
export function getServiceDate(instant: Date): string {
  const { year, month, day } = getWallClockParts(instant);
  return `${year}-${month}-${day}`;
}

/** Returns the calendar month of `instant` in Barcelona, as `YYYY-MM`. */
export function getServiceMonth(instant: Date): string {
  const { year, month } = getWallClockParts(instant);
  return `${year}-${month}`;
}

/** Returns the wall-clock time of `instant` in Barcelona, in minutes after midnight. */
export function getServiceMinuteOfDay(instant: Date): number {
  const { hour, minute } = getWallClockParts(instant);
  // iOS can apply the phone's 12-hour setting despite `hourCycle`. The UTC offset, 1 or 2 hours, is the same in both.
  const offsetHours = (Number(hour) - instant.getUTCHours() + 24) % 12;
  return ((instant.getUTCHours() + offsetHours) % 24) * 60 + Number(minute);
}
