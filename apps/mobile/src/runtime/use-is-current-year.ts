import { getServiceDate } from '@garbi/shared';
import { useRuntime } from './runtime-context';

/** Returns whether `instant` is in the current year in Barcelona. A date outside it is shown with its year. */
export function useIsCurrentYear(instant: string): boolean {
  const [currentYear] = getServiceDate(useRuntime().serverClock.getNow()).split('-');
  const [year] = getServiceDate(new Date(instant)).split('-');
  return year === currentYear;
}
