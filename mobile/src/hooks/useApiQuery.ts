import {
  hashKey,
  onlineManager,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { ApiError } from '../api/errors';
import type { ApiRequest, ApiResponse } from '../api/types';
import { applyWrites, findUnsentCreate } from '../sync/applyWrites';
import { joinPages, type CachedPages, type Page } from '../sync/cachedPages';
import { findQueryDefinition, type QueryId } from '../sync/definitions';
import { EMPTY_PAGE } from '../sync/items';
import { createPagedQuery, createQuery, type PageItem } from '../sync/queryOptions';
import { useRuntime } from './useRuntime';
import { useShownWrites } from './writes/useShownWrites';

interface QueryOptions {
  /** Saves the result in the offline cache. */
  isAvailableOffline?: boolean;
  /** Shows the previous request's result while the next one loads. Offline, nothing loads, so it shows none. */
  keepsPreviousData?: boolean;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number | false;
}

export type ApiQuery<Id extends QueryId> = UseQueryResult<ApiResponse<Id>>;

/** `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface QueuedView<Response> {
  /** Throws NOT_FOUND if an unsent write deletes the resource. */
  applyQueue(response: Response): Response;
  /** True while the request's path names a resource whose create is unsent. */
  isUnsent: boolean;
  unsentData: Response | undefined;
}

function useQueuedView<Id extends QueryId>(operationId: Id, request: ApiRequest<Id>): QueuedView<ApiResponse<Id>> {
  const definition = findQueryDefinition(operationId);
  const writes = useShownWrites(Boolean(definition?.applyWrite ?? definition?.buildUnsentData));
  const requestJson = hashKey([request]);
  return useMemo(() => {
    const [stableRequest] = JSON.parse(requestJson) as [ApiRequest<Id>];
    const creation = findUnsentCreate(writes, stableRequest);
    return {
      applyQueue(response) {
        const shownResponse = applyWrites(operationId, stableRequest, response, writes);
        if (!shownResponse)
          throw new ApiError('NOT_FOUND', `An unsent write deletes the result of "${operationId}".`, 404);
        return shownResponse;
      },
      isUnsent: creation !== undefined,
      unsentData: creation && definition?.buildUnsentData?.(creation, stableRequest),
    };
  }, [operationId, definition, requestJson, writes]);
}

/** The server's response with this phone's unsent writes applied. `fallbackData` stands in until it has loaded. */
export function useApiQuery<Id extends QueryId>(
  operationId: Id,
  request: ApiRequest<Id>,
  {
    isAvailableOffline = false,
    keepsPreviousData,
    fallbackData,
    enabled = true,
    ...options
  }: QueryOptions & { fallbackData?: ApiResponse<Id> } = {},
): ApiQuery<Id> {
  const { api } = useRuntime();
  const { applyQueue, isUnsent, unsentData } = useQueuedView(operationId, request);
  const getPlaceholder = (previous: unknown): unknown =>
    unsentData ?? fallbackData ?? (keepsPreviousData && onlineManager.isOnline() ? previous : undefined);
  return useQuery({
    ...options,
    ...createQuery(api, operationId, request, isAvailableOffline),
    enabled: enabled && !isUnsent,
    select: applyQueue,
    placeholderData: getPlaceholder as never,
  });
}

/** As `useApiQuery`, for an operation that returns `{ items, nextCursor }`. */
export function useApiPages<Id extends QueryId>(
  operationId: Id,
  request: ApiRequest<Id>,
  { isAvailableOffline = false, keepsPreviousData, enabled = true, ...options }: QueryOptions = {},
): PagedQuery<PageItem<Id>> {
  type Item = PageItem<Id>;
  const { api } = useRuntime();
  const { applyQueue, isUnsent, unsentData } = useQueuedView(operationId, request) as QueuedView<Page<Item>>;

  function getPlaceholder(previous: CachedPages<Item> | undefined): CachedPages<Item> | undefined {
    const isOnline = onlineManager.isOnline();
    // Offline, a list that was never loaded still shows the items that wait to be sent.
    const hasUnsentItems = !isOnline && applyQueue(EMPTY_PAGE).items.length > 0;
    if (unsentData || hasUnsentItems) return { pages: [unsentData ?? EMPTY_PAGE], pageParams: [null] };
    return keepsPreviousData && isOnline ? previous : undefined;
  }

  return useInfiniteQuery({
    ...options,
    ...createPagedQuery(api, operationId, request, isAvailableOffline),
    enabled: enabled && !isUnsent,
    select: useCallback((data: CachedPages<Item>) => applyQueue(joinPages(data)).items, [applyQueue]),
    placeholderData: getPlaceholder as never,
  });
}

/** The items that this phone's unsent writes add to a paged list, whether or not the list has loaded. */
export function useUnsentItems<Id extends QueryId>(operationId: Id, request: ApiRequest<Id>): PageItem<Id>[] {
  const { applyQueue } = useQueuedView(operationId, request) as QueuedView<Page<PageItem<Id>>>;
  return useMemo(() => applyQueue(EMPTY_PAGE).items, [applyQueue]);
}
