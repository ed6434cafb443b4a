import type { EndTimeRange } from '@garbi/shared/admin/end-time';
import { resolveDisputeRequestSchema, type ResolveDisputeRequest } from '@garbi/shared/admin/trips';
import { z } from 'zod';
import { createEndTimeSchema } from './end-time-schema';

type DecisionFormValues = { decision: 'uphold' | 'correct'; correctedEndAt: string; reply?: string };

export function createDecisionFormSchema(
  range: EndTimeRange,
): z.ZodType<ResolveDisputeRequest, DecisionFormValues> {
  const upholdSchema = resolveDisputeRequestSchema.extend({
    decision: z.literal('uphold'),
    correctedEndAt: z.string().transform(() => null),
  });
  const correctionSchema = resolveDisputeRequestSchema.extend({
    decision: z.literal('correct'),
    correctedEndAt: createEndTimeSchema(range),
  });
  return z.discriminatedUnion('decision', [upholdSchema, correctionSchema], 'Choose a decision');
}
