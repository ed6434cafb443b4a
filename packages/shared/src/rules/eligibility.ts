import { addYears } from 'date-fns/addYears';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { EligibilityRefusal } from '../contracts/errors';
import type { Licence, LicenceCategory } from '../contracts/licences';
import type { User } from '../contracts/users';
import { MINIMUM_AGE } from './limits';
import { getServiceDate } from './service-time';

interface EligibilityInput {
  user: Pick<User, 'birthDate' | 'verification' | 'mandateStatus'>;
  licence: Pick<Licence, 'category' | 'expiry'> | null;
  acceptedLicenceCategories: readonly LicenceCategory[];
  now: Date;
}

/** Adds `yearCount` years to a `YYYY-MM-DD` date. 29 February becomes 28 February in a common year. */
export function addCalendarYears(date: string, yearCount: number): string {
  return formatISO(addYears(parseISO(date), yearCount), { representation: 'date' });
}

/** Returns the first date on which a rider born on `birthDate` is old enough to ride. */
export function getFirstEligibleDate(birthDate: string): string {
  return addCalendarYears(birthDate, MINIMUM_AGE);
}

export function isUnderAge(birthDate: string, now: Date): boolean {
  return getServiceDate(now) < getFirstEligibleDate(birthDate);
}

export function isLicenceExpired(expiry: string, now: Date): boolean {
  return expiry < getServiceDate(now);
}

/** Returns the first reason why the rider cannot reserve, or `null` when they can. */
export function findEligibilityRefusal(input: EligibilityInput): EligibilityRefusal | null {
  const { user, licence, acceptedLicenceCategories, now } = input;
  if (user.birthDate && isUnderAge(user.birthDate, now)) return 'under_age';
  if (!licence || user.verification !== 'approved') return 'licence_not_approved';
  if (isLicenceExpired(licence.expiry, now)) return 'licence_expired';
  if (!acceptedLicenceCategories.includes(licence.category)) return 'licence_category_not_accepted';
  if (user.mandateStatus !== 'active') return 'mandate_not_active';
  return null;
}
