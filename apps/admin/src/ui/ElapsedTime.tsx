import type { ReactNode } from 'react';
import { useSession } from '../api/session';
import { formatDateTime, formatElapsedTime } from '../formatting';

export function ElapsedTime({ since }: { since: string }): ReactNode {
  const { serverTime } = useSession();
  return (
    <time dateTime={since} title={formatDateTime(since)}>
      {formatElapsedTime(since, serverTime)}
    </time>
  );
}
