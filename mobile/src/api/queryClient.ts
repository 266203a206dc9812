import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../services/types';
import { isRetryable } from './errors';
import type { OperationId } from './types';

const CACHE_FORMAT_VERSION = '1';
const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const PERSISTED_QUERY_COUNT = 60;
const PERSISTED_PAGE_COUNT = 3;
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

function limitPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, PERSISTED_PAGE_COUNT), pageParams: pageParams.slice(0, PERSISTED_PAGE_COUNT) };
}

function serializeBoundedCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, PERSISTED_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: limitPages(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores one account's offline cache and keeps it saved. Resolves to a function that stops and erases it. */
export async function startOfflineCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  accountId: string,
): Promise<() => Promise<void>> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: 'queryCache',
    serialize: serializeBoundedCache,
    // Saves are throttled, so one can still be due after sign-out.
    storage: { ...storage, setItem: async (key, value) => (isStopped ? undefined : storage.setItem(key, value)) },
  });
  const options = { queryClient, persister, buster: `${CACHE_FORMAT_VERSION}:${accountId}` };
  // The library discards a cache that it cannot read, then rethrows.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isAvailableOffline === true && query.state.data !== undefined,
    },
  });

  return async () => {
    isStopped = true;
    unsubscribe();
    await persister.removeClient();
  };
}
