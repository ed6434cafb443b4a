import { useState } from 'react';

interface RefreshableQuery {
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Returns a list's refresh props. Unlike `isRefetching`, they show no spinner while `query` polls. */
export function usePullToRefresh(query: RefreshableQuery): { refreshing: boolean; onRefresh: () => void } {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing && !query.isPaused, onRefresh: () => void refreshQuery() };
}
