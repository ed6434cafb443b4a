import { messageBodySchema } from '@garbi/shared';
import type { EndTimeRange } from '@garbi/shared/admin/end-time';
import type { ReplyRequest } from '@garbi/shared/admin/support';
import type { ResolveDisputeRequest } from '@garbi/shared/admin/trips';
import { z } from 'zod';
import { createEndTimeSchema } from './end-time-schema';

type DecisionFormValues = { decision: 'uphold' | 'correct'; correctedEndAt: string; reply: string };

export type Decision = ResolveDisputeRequest & ReplyRequest;

export function createDecisionFormSchema(
  range: EndTimeRange,
  { isReplyRequired }: { isReplyRequired: boolean },
): z.ZodType<Decision, DecisionFormValues> {
  const reply = isReplyRequired ? messageBodySchema : z.string();

  return z.discriminatedUnion(
    'decision',
    [
      z.object({ decision: z.literal('uphold'), correctedEndAt: z.string().transform(() => null), reply }),
      z.object({ decision: z.literal('correct'), correctedEndAt: createEndTimeSchema(range), reply }),
    ],
    'Choose a decision',
  );
}
