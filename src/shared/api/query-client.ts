import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './api-error';

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 2 && error instanceof ApiError && (error.status ?? 0) >= 500;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode 'always' fails an offline request instead of pausing it, so screens can say so.
      queries: {
        staleTime: 30_000,
        retry: shouldRetryQuery,
        networkMode: 'always',
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
