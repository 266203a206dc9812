import { QueryClient } from '@tanstack/react-query';
import { isRetryable } from './errors';
import type { OperationId } from './types';

const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10_000,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) => failureCount < RETRY_COUNT && isRetryable(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches the mounted queries of these operations, and marks the others stale. */
export function invalidateOperations(queryClient: QueryClient, operationIds: readonly OperationId[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => operationIds.includes(queryKey[0] as OperationId),
  });
}
