import type { ReactNode } from 'react';
import { ElapsedTime } from '../../ui/ElapsedTime';

export function LastReport({ reportedAt }: { reportedAt: string | null }): ReactNode {
  if (!reportedAt) return 'Never';
  return (
    <>
      <ElapsedTime since={reportedAt} /> ago
    </>
  );
}
