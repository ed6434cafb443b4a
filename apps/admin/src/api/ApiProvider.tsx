'use client';

import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ApiClient, ApiClientContext } from './api-client';
import { hasErrorCode, NetworkError } from './errors';
import { redirectToSignIn } from './session';

const MAX_RETRY_COUNT = 1;

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => {
        if (hasErrorCode(error, 'unauthenticated')) redirectToSignIn();
      },
    }),
    // "always" makes a request fail while offline; by default it would wait, and a change would apply later unseen.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: (retryCount, error) => error instanceof NetworkError && retryCount < MAX_RETRY_COUNT,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function ApiProvider({ apiUrl, children }: { apiUrl: string; children: ReactNode }): ReactNode {
  const [apiClient] = useState(() => new ApiClient(apiUrl));
  const [queryClient] = useState(createQueryClient);

  return (
    <ApiClientContext value={apiClient}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiClientContext>
  );
}
