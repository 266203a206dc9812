import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../services/types';
import { getErrorCode } from './errors';

/** A stored cache of another version is discarded. Raise it when the shape of a cached response changes. */
const CACHE_FORMAT_VERSION = '2';
const PERSISTED_QUERY_COUNT = 150;
const PERSISTED_PAGE_COUNT = 3;

// A tree can be many megabytes. Under its own key it is serialized only when it changes, and newer queries never evict it.
const STORAGE_KEYS = ['queryCache', 'treeCache'] as const;

type StorageKey = (typeof STORAGE_KEYS)[number];

export interface OfflineCache {
  /** Stores the unsaved changes now, where they would otherwise wait up to a second. */
  save(): Promise<void>;
  /** Stops saving, and erases what is stored. */
  stop(): Promise<void>;
}

function getStorageKey({ meta, queryKey }: Query): StorageKey | undefined {
  if (!meta?.isAvailableOffline) return undefined;
  return queryKey[0] === 'getTree' ? 'treeCache' : 'queryCache';
}

function limitPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, PERSISTED_PAGE_COUNT), pageParams: pageParams.slice(0, PERSISTED_PAGE_COUNT) };
}

/** The newest queries are kept, after the people, without whom the others have no names. */
function getRetentionRank({ queryKey, state }: Pick<Query, 'queryKey' | 'state'>): number {
  return queryKey[0] === 'listPeople' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

function serializeBoundedCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => getRetentionRank(second) - getRetentionRank(first))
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

async function startPersisting(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  accountId: string,
  key: StorageKey,
): Promise<OfflineCache> {
  let isStopped = false;
  let hasUnsavedChanges = false;
  const persisterOptions = {
    key,
    serialize(client: PersistedClient): string {
      hasUnsavedChanges = false;
      return serializeBoundedCache(client);
    },
    // Saves are throttled, so one can still be due after sign-out.
    storage: {
      ...storage,
      setItem: async (_key: string, value: string) => (isStopped ? undefined : storage.setItem(key, value)),
    },
  };
  const persister = createAsyncStoragePersister(persisterOptions);
  const immediatePersister = createAsyncStoragePersister({ ...persisterOptions, throttleTime: 0 });
  const options = { queryClient, persister, buster: `${CACHE_FORMAT_VERSION}:${accountId}` };
  // The library discards a cache that it cannot read, then rethrows.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);

  const shouldDehydrateQuery = (query: Query): boolean =>
    getStorageKey(query) === key && query.state.data !== undefined && getErrorCode(query.state.error) !== 'NOT_FOUND';
  const saveOptions = { ...options, dehydrateOptions: { shouldDehydrateQuery } };
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const isDataChanged =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'error', 'setState'].includes(event.action.type));
    if (isDataChanged && getStorageKey(event.query) === key) {
      hasUnsavedChanges = true;
      void persistQueryClientSave(saveOptions);
    }
  });

  return {
    async save() {
      if (hasUnsavedChanges) await persistQueryClientSave({ ...saveOptions, persister: immediatePersister });
    },
    async stop() {
      isStopped = true;
      unsubscribe();
      await persister.removeClient();
    },
  };
}

/** Restores one account's offline cache and keeps it saved. */
export async function persistAccountQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  accountId: string,
): Promise<OfflineCache> {
  const caches = await Promise.all(STORAGE_KEYS.map((key) => startPersisting(queryClient, storage, accountId, key)));
  return {
    save: async () => void (await Promise.all(caches.map((cache) => cache.save()))),
    stop: async () => void (await Promise.all(caches.map((cache) => cache.stop()))),
  };
}

export async function removeStoredCaches(storage: KeyValueStorage): Promise<void> {
  await Promise.all(STORAGE_KEYS.map((key) => storage.removeItem(key)));
}
