import { z } from 'zod';
import { carParkSchema } from '../contracts/car-parks';
import { calendarDateSchema, centsSchema } from '../contracts/fields';
import { REQUIRED_SETTINGS } from './settings';

export const EMPTIEST_CAR_PARK_COUNT = 30;

const carParkAvailabilitySchema = carParkSchema.pick({ id: true, name: true, availableCount: true });
export type CarParkAvailability = z.infer<typeof carParkAvailabilitySchema>;

export const overviewSchema = z.object({
  activeTripCount: z.int(),
  vehicleCount: z.int(),
  availableVehicleCount: z.int(),
  carParkCount: z.int(),
  /** At most `EMPTIEST_CAR_PARK_COUNT`, fewest available vehicles first. */
  emptiestCarParks: z.array(carParkAvailabilitySchema),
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
