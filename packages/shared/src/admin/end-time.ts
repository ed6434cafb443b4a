import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { listInstantsAt } from './time';

export interface EndTimeRange {
  startAt: Date;
  latestEndAt: Date;
}

/**
 * Returns the instant in `range` that staff mean by `localTime`, which has no seconds. The minute of `startAt` gives
 * `startAt`, a free trip. In the hour that repeats in October, the earlier instant applies, in the rider's favour.
 */
export function findEndTime(localTime: string, { startAt, latestEndAt }: EndTimeRange): Date | undefined {
  const endAt = listInstantsAt(localTime).find(
    (instant) => addMinutes(instant, 1) > startAt && instant <= latestEndAt,
  );
  return endAt && max([endAt, startAt]);
}
