import { getOpeningStatus } from '@garbi/shared';
import type { Translate } from '../../i18n/translate';

/** Returns, for example, "Open 24 hours", "Closes at 23:00" or "Closed until 07:00". */
export function formatOpeningStatus(t: Translate, openingHours: string, now: Date): string {
  const { state, ...times } = getOpeningStatus(openingHours, now);
  return t(`carPark.openingStatus.${state}`, times);
}
