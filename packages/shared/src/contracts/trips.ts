import { z } from 'zod';
import { carParkSummarySchema } from './car-parks';
import { centsSchema, idSchema, instantSchema, positionSchema } from './fields';
import { messageBodySchema } from './support';
import { rentedVehicleSchema } from './vehicles';

export const INSURANCES = ['third_party', 'full'] as const;
export type Insurance = (typeof INSURANCES)[number];

export const UNFINISHED_TRIP_STATES = ['unlocking', 'active', 'ending'] as const;
export const BILLED_TRIP_STATES = ['completed', 'disputed'] as const;
export const TRIP_STATES = [...UNFINISHED_TRIP_STATES, ...BILLED_TRIP_STATES, 'cancelled'] as const;
export type TripState = (typeof TRIP_STATES)[number];

export const PAYMENT_STATES = ['pending', 'submitted', 'confirmed', 'failed'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

export const TRIP_END_SOURCES = ['rider', 'automatic', 'support'] as const;
export type TripEndSource = (typeof TRIP_END_SOURCES)[number];

export const createTripRequestSchema = z.object({
  reservationId: idSchema,
  insurance: z.enum(INSURANCES),
  position: positionSchema,
});
export type CreateTripRequest = z.infer<typeof createTripRequestSchema>;

export const disputeTripRequestSchema = z.object({ body: messageBodySchema });
export type DisputeTripRequest = z.infer<typeof disputeTripRequestSchema>;

export const tripSchema = z.object({
  id: idSchema,
  userId: idSchema,
  vehicleId: idSchema,
  reservationId: idSchema,
  insurance: z.enum(INSURANCES),
  state: z.enum(TRIP_STATES),
  createdAt: instantSchema,
  /** The confirmed unlock; `null` in the states `unlocking` and `cancelled`. */
  startAt: instantSchema.nullable(),
  endAt: instantSchema.nullable(),
  endSource: z.enum(TRIP_END_SOURCES).nullable(),
  startCarParkId: idSchema,
  endCarParkId: idSchema.nullable(),
  startCarPark: carParkSummarySchema,
  endCarPark: carParkSummarySchema.nullable(),
  /** In the state `active`, `minutes` and `totalCents` are the values so far. */
  minutes: z.int(),
  perMinuteCents: centsSchema,
  insuranceCentsPerMinute: centsSchema,
  totalCents: centsSchema,
  paymentState: z.enum(PAYMENT_STATES),
  /** The account of the latest payment attempt. */
  maskedIban: z.string().nullable(),
  /** A trip can be disputed once, so this stays set after the decision. */
  disputedAt: instantSchema.nullable(),
  failedUnlockCount: z.int(),
  vehicle: rentedVehicleSchema,
  /** The vehicle's last known position while the trip is unfinished. */
  vehiclePosition: positionSchema.nullable(),
  isOutsideZone: z.boolean(),
  /**
   * While the vehicle of an `active` trip is plugged in inside a geofence: the `endAt` that finishing would set.
   * It equals `startAt` until the vehicle is first unplugged.
   */
  meterStoppedAt: instantSchema.nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripPageQuerySchema = z.object({ cursor: idSchema.optional() });
export type TripPageQuery = z.infer<typeof tripPageQuerySchema>;

export const tripPageSchema = z.object({
  /** Trips in `BILLED_TRIP_STATES`, latest `startAt` first. */
  items: z.array(tripSchema),
  /** Whole-month totals for each `YYYY-MM` of `items`, including trips on other pages. */
  months: z.array(z.object({ month: z.string(), tripCount: z.int(), totalCents: centsSchema })),
  nextCursor: z.string().nullable(),
});
export type TripPage = z.infer<typeof tripPageSchema>;
