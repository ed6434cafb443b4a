import { PLACE_CATEGORIES } from '@garbi/shared';
import { doublePrecision, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

/** Places that the operator imports, in addition to the bundled ones. */
export const places = pgTable(
  'places',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    category: text({ enum: PLACE_CATEGORIES }).notNull(),
    area: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [unique().on(table.name, table.lat, table.lon)],
);
export type PlaceRow = typeof places.$inferSelect;
