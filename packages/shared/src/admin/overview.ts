import { z } from 'zod';
import { carParkSchema } from '../contracts/car-parks';
import { calendarDateSchema, centsSchema } from '../contracts/fields';
import { REQUIRED_SETTINGS } from './settings';

export const overviewSchema = z.object({
  activeTripCount: z.int(),
  vehicleCount: z.int(),
  carParks: z.array(carParkSchema),
  emptySettings: z.array(z.enum(REQUIRED_SETTINGS)),
});
export type Overview = z.infer<typeof overviewSchema>;

export const DAILY_TOTAL_DAY_COUNT = 30;

/** The billed trips that ended on one Barcelona date. `revenueCents` includes VAT. */
const dailyTotalSchema = z.object({
  date: calendarDateSchema,
  tripCount: z.int(),
  revenueCents: centsSchema,
});
export type DailyTotal = z.infer<typeof dailyTotalSchema>;

export const dailyTotalListSchema = z.array(dailyTotalSchema);
