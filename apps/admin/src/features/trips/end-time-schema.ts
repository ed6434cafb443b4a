import { findEndTime, type EndTimeRange } from '@garbi/shared/admin/end-time';
import { localTimeSchema } from '@garbi/shared/admin/time';
import { z } from 'zod';
import { formatDateTime } from '../../formatting';

/** Converts a Barcelona wall-clock time inside `range` to an instant. */
export function createEndTimeSchema(range: EndTimeRange): z.ZodType<string, string> {
  const earliest = formatDateTime(range.startAt.toISOString());
  const latest = formatDateTime(range.latestEndAt.toISOString());
  return localTimeSchema
    .transform((localTime) => findEndTime(localTime, range)?.toISOString())
    .pipe(z.string(`Enter a time from ${earliest} to ${latest}`));
}
