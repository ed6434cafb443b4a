import type { Trip, TripPage } from '@garbi/shared';
import { groupTripsByMonth } from './group-trips-by-month';

const JANUARY = { month: '2027-01', tripCount: 2, totalCents: 1080 };
const DECEMBER = { month: '2026-12', tripCount: 7, totalCents: 4200 };

function createPage(startTimes: string[], months: TripPage['months']): TripPage {
  const items = startTimes.map((startAt) => ({ state: 'completed', startAt }) as Trip);
  return { items, months, nextCursor: null };
}

it('joins a month that spans two pages', () => {
  const pages = [
    createPage(['2027-01-08T09:00:00Z'], [JANUARY]),
    createPage(['2027-01-02T09:00:00Z', '2026-12-30T09:00:00Z'], [DECEMBER, JANUARY]),
  ];

  const sections = groupTripsByMonth(pages);

  expect(sections.map(({ key, data }) => [key, data.length])).toEqual([
    ['2027-01', 2],
    ['2026-12', 1],
  ]);
});

it('reports the totals of the whole month while only part of it is loaded', () => {
  const [section] = groupTripsByMonth([createPage(['2026-12-30T09:00:00Z'], [DECEMBER])]);

  expect(section).toMatchObject({ tripCount: 7, totalCents: 4200 });
});

it('assigns a trip to its month in Barcelona', () => {
  const [section] = groupTripsByMonth([createPage(['2026-12-31T23:30:00Z'], [JANUARY])]);

  expect(section!.data).toHaveLength(1);
});
