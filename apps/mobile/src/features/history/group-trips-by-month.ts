import { getServiceMonth, type TripPage } from '@garbi/shared';
import { isBilledTrip, type BilledTrip } from './billed-trip';

/** `key` and `data` are the names that `SectionList` requires. */
export interface MonthSection {
  /** `YYYY-MM` */
  key: string;
  tripCount: number;
  totalCents: number;
  data: BilledTrip[];
}

/** Returns one section for each month of `pages`, latest first. A month can span several pages. */
export function groupTripsByMonth(pages: readonly TripPage[]): MonthSection[] {
  const sections = new Map<string, MonthSection>();
  for (const { month, tripCount, totalCents } of pages.flatMap((page) => page.months)) {
    sections.set(month, { key: month, tripCount, totalCents, data: [] });
  }
  for (const trip of pages.flatMap((page) => page.items).filter(isBilledTrip)) {
    sections.get(getServiceMonth(new Date(trip.startAt)))?.data.push(trip);
  }
  return [...sections.values()].sort((first, second) => second.key.localeCompare(first.key));
}
