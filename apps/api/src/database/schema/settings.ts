import { LICENCE_CATEGORIES } from '@garbi/shared';
import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, which `migrateDatabase` inserts with these defaults. */
export const settings = pgTable(
  'settings',
  {
    id: integer().primaryKey().default(1),
    perMinuteCents: integer().notNull().default(45),
    fullInsuranceCentsPerMinute: integer().notNull().default(10),
    fullInsuranceExcessCents: integer().notNull().default(15_000),
    insurerName: text().notNull().default(''),
    insurancePolicyNumber: text().notNull().default(''),
    acceptedLicenceCategories: text({ enum: LICENCE_CATEGORIES })
      .array()
      .notNull()
      .default([...LICENCE_CATEGORIES]),
    supportPhone: text().notNull().default(''),
    operatorLegalName: text().notNull().default(''),
    operatorTaxId: text().notNull().default(''),
    operatorAddress: text().notNull().default(''),
    operatorEmail: text().notNull().default(''),
  },
  () => [check('settings_single_row', sql`id = 1`)],
);
export type SettingsRow = typeof settings.$inferSelect;
