import { z } from 'zod';
import { ELIGIBILITY_REFUSALS } from '../contracts/errors';
import { calendarDateSchema, idSchema, instantSchema } from '../contracts/fields';
import { licenceCategorySchema } from '../contracts/licences';
import { userSchema } from '../contracts/users';
import { createPageSchema, pageQuerySchema, searchTextSchema } from './pagination';
import { riderReferenceSchema } from './references';

export const riderQuerySchema = pageQuerySchema.extend({ q: searchTextSchema });
export type RiderQuery = z.infer<typeof riderQuerySchema>;

const riderSummarySchema = userSchema.extend(riderReferenceSchema.shape);
export type RiderSummary = z.infer<typeof riderSummarySchema>;

export const riderPageSchema = createPageSchema(riderSummarySchema);

export const riderDetailSchema = riderSummarySchema.extend({
  deletedAt: instantSchema.nullable(),
  licence: z.object({ id: idSchema, category: licenceCategorySchema, expiry: calendarDateSchema }).nullable(),
  /** Why the rider cannot reserve; `null` when they can. */
  refusal: z.enum(ELIGIBILITY_REFUSALS).nullable(),
});
export type RiderDetail = z.infer<typeof riderDetailSchema>;
