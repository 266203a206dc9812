import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiRequest, ApiResponse, OperationId } from '../api/types';
import { useRuntime } from './useRuntime';

interface QueryOptions {
  /** Saves the result in the offline cache. */
  isAvailableOffline?: boolean;
  /** Shows the previous request's result while the next one loads. */
  keepsPreviousData?: boolean;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number | false;
}

export type ApiQuery<Id extends OperationId> = UseQueryResult<ApiResponse<Id>>;

/** The query key is `[operationId, request]`. */
export function useApiQuery<Id extends OperationId>(
  operationId: Id,
  request: ApiRequest<Id>,
  { isAvailableOffline, keepsPreviousData, ...options }: QueryOptions = {},
): ApiQuery<Id> {
  const { api } = useRuntime();
  return useQuery({
    ...options,
    queryKey: [operationId, request],
    queryFn: () => api.call(operationId, request),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    meta: { isAvailableOffline },
  });
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageItem<Id extends OperationId> = ApiResponse<Id> extends Page<infer Item> ? Item : never;

/** `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** What the cache holds for a paged query, for optimistic updates. */
export type CachedPages<Item> = InfiniteData<Page<Item>>;

function flattenPages<Item>(data: CachedPages<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** For an operation that returns `{ items, nextCursor }`. The query key is `[operationId, request, 'pages']`. */
export function useApiPages<Id extends OperationId>(
  operationId: Id,
  request: ApiRequest<Id>,
  { isAvailableOffline, keepsPreviousData, ...options }: QueryOptions = {},
): PagedQuery<PageItem<Id>> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    ...options,
    queryKey: [operationId, request, 'pages'],
    queryFn: async ({ pageParam }) =>
      (await api.call(operationId, {
        ...request,
        query: { ...request.query, cursor: pageParam ?? undefined },
      })) as Page<PageItem<Id>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    meta: { isAvailableOffline },
  });
}
