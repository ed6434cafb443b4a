import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo } from 'react';
import { useServerTime } from './use-server-time';

/** Returns the server's time without its seconds. The component renders once a minute. */
export function useCurrentMinute(): Date {
  const minuteStartMs = useServerTime((now) => startOfMinute(now).getTime());
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}
