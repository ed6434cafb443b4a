import { dateTimeInputSchema } from '@garbi/shared/admin/date-input';
import { findEndTime, type EndTimeRange } from '@garbi/shared/admin/end-time';
import { z } from 'zod';
import { formatDateTime } from '../../formatting';

/** Converts a typed Barcelona time inside `range` to an instant. */
export function createEndTimeSchema(range: EndTimeRange): z.ZodType<string, string> {
  const earliest = formatDateTime(range.startAt.toISOString());
  const latest = formatDateTime(range.latestEndAt.toISOString());
  return dateTimeInputSchema
    .transform((localTime) => findEndTime(localTime, range)?.toISOString())
    .pipe(z.string(`Enter a time from ${earliest} to ${latest}`));
}
