import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use } from 'react';
import { createDirectoryQuery } from '../api/directoryQuery';
import type { ApiRequest, ApiResponse, OperationId } from '../api/types';
import { useRuntime } from './useRuntime';
import { MembershipContext } from './useSession';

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

type LoadResponse = <Id extends OperationId>(operationId: Id, request: ApiRequest<Id>) => Promise<ApiResponse<Id>>;

/** Returns a function that calls an operation, and also loads the family's people unless they are cached, so that content has its names. */
function useLoadResponse(): LoadResponse {
  const { api, queryClient } = useRuntime();
  const membership = use(MembershipContext);
  return async (operationId, request) => {
    // The version check must get through to a build that the server no longer serves.
    const needsDirectory = membership && operationId !== 'getAppInfo';
    const [response] = await Promise.all([
      api.call(operationId, request),
      needsDirectory &&
        queryClient.ensureQueryData({ ...createDirectoryQuery(api, membership.familyId), retry: false }),
    ]);
    return response;
  };
}

/** The query key is `[operationId, request]`. */
export function useApiQuery<Id extends OperationId>(
  operationId: Id,
  request: ApiRequest<Id>,
  { isAvailableOffline, keepsPreviousData, ...options }: QueryOptions = {},
): ApiQuery<Id> {
  const loadResponse = useLoadResponse();
  return useQuery({
    ...options,
    queryKey: [operationId, request],
    queryFn: () => loadResponse(operationId, request),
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
  const loadResponse = useLoadResponse();
  return useInfiniteQuery({
    ...options,
    queryKey: [operationId, request, 'pages'],
    queryFn: async ({ pageParam }) =>
      (await loadResponse(operationId, {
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
