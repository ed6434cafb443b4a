import { addCalendarYears } from '@garbi/shared';

const AGE_AT_ISSUE = 18;

/** Returns what a reviewer reads from the sample licence of a rider born on `birthDate`. */
export function getSampleApproval(birthDate: string): { licenceNumber: string; issueDate: string } {
  return { licenceNumber: '99999999R', issueDate: addCalendarYears(birthDate, AGE_AT_ISSUE) };
}
