import { CloudOff, RotateCw, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeError, hasErrorCode, type ErrorMessages } from '../api/errors';
import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { StatusMessage } from './StatusMessage';

export interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
  errorMessages?: ErrorMessages;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query, errorMessages }: QueryFallbackProps): ReactNode {
  if (!query.error) return <Skeleton />;

  const message = describeError(query.error, errorMessages);
  if (hasErrorCode(query.error, 'not_found')) {
    return <StatusMessage icon={SearchX} tone="neutral" title="Not found" message={message} />;
  }
  return (
    <StatusMessage icon={CloudOff} tone="error" title="This could not be loaded" message={message}>
      <Button icon={RotateCw} onClick={() => void query.refetch()}>
        Try again
      </Button>
    </StatusMessage>
  );
}
