import { z } from 'zod';
import { carParkSummarySchema } from './car-parks';
import { centsSchema, idSchema, instantSchema } from './fields';
import { rentedVehicleSchema } from './vehicles';

export const RESERVATION_STATES = ['active', 'converted', 'cancelled', 'expired'] as const;
export type ReservationState = (typeof RESERVATION_STATES)[number];

export const createReservationRequestSchema = z.object({ vehicleId: idSchema });
export type CreateReservationRequest = z.infer<typeof createReservationRequestSchema>;

export const reservationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  vehicleId: idSchema,
  createdAt: instantSchema,
  expiresAt: instantSchema,
  state: z.enum(RESERVATION_STATES),
  /** Both prices are fixed at `createdAt`. */
  perMinuteCents: centsSchema,
  fullInsuranceCentsPerMinute: centsSchema,
  vehicle: rentedVehicleSchema,
  carPark: carParkSummarySchema,
});
export type Reservation = z.infer<typeof reservationSchema>;
