import { z } from 'zod';
import { idSchema, instantSchema } from '../contracts/fields';
import { tripSchema } from '../contracts/trips';
import { createPageSchema, pageQuerySchema, searchTextSchema } from './pagination';
import { riderReferenceSchema } from './references';
import { inboxMessageSchema, replyRequestSchema } from './support';
import { instantInputSchema } from './time';
import { TRIP_EVENT_TYPES } from './trip-events';

const tripFilterSchema = z.enum(['unfinished', 'completed', 'cancelled', 'payment_failed']);
export type TripFilter = z.infer<typeof tripFilterSchema>;

export const tripQuerySchema = pageQuerySchema.extend({
  /** A trip ID or its first 8 characters, part of a plate, or a rider's name, email address or phone number. */
  q: searchTextSchema,
  filter: tripFilterSchema.optional(),
  riderId: idSchema.optional(),
  vehicleId: idSchema.optional(),
});
export type TripQuery = z.infer<typeof tripQuerySchema>;

/** `minutes` and `totalCents` are 0 until `endAt` is set. */
export const tripSummarySchema = tripSchema
  .pick({
    id: true,
    state: true,
    createdAt: true,
    startAt: true,
    endAt: true,
    minutes: true,
    totalCents: true,
    paymentState: true,
    disputedAt: true,
  })
  .extend({
    rider: riderReferenceSchema,
    plate: z.string(),
    startCarParkName: z.string(),
    endCarParkName: z.string().nullable(),
  });
export type TripSummary = z.infer<typeof tripSummarySchema>;

export const tripSummaryPageSchema = createPageSchema(tripSummarySchema);

const tripEventSchema = z.object({
  id: z.int(),
  type: z.enum(TRIP_EVENT_TYPES),
  detail: z.string().nullable(),
  createdAt: instantSchema,
});
export type TripEvent = z.infer<typeof tripEventSchema>;

export const tripDetailSchema = tripSchema.extend({
  events: z.array(tripEventSchema),
  /** The message that a decision answers; `null` without an open dispute, or once the account is deleted. */
  disputeMessage: inboxMessageSchema.nullable(),
  serverTime: instantSchema,
});
export type TripDetail = z.infer<typeof tripDetailSchema>;

export const endTripRequestSchema = z.object({ endAt: instantInputSchema, carParkId: idSchema });
export type EndTripRequest = z.infer<typeof endTripRequestSchema>;

export const resolveDisputeRequestSchema = z.object({
  /** `null` upholds the charge. */
  correctedEndAt: instantInputSchema.nullable(),
  /** Required when the trip has a `disputeMessage`. */
  reply: replyRequestSchema.shape.reply.optional(),
});
export type ResolveDisputeRequest = z.infer<typeof resolveDisputeRequestSchema>;
