import { calendarDateSchema, formatDate } from '@garbi/shared';

/** Spells out the value of a date or date-time input, whose order of day and month depends on the browser's language. */
export function addDateToHint(hint: string, inputValue: string): string {
  const date = calendarDateSchema.safeParse(inputValue.split('T')[0]).data;
  return date ? `${formatDate(date, 'long', 'en')} · ${hint}` : hint;
}
