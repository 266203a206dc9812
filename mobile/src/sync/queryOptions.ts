import type { QueryKey } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import type { ApiRequest, ApiResponse, OperationId } from '../api/types';
import type { Page } from './cachedPages';

export type PageItem<Id extends OperationId> = ApiResponse<Id> extends Page<infer Item> ? Item : never;

interface CachedQuery {
  queryKey: QueryKey;
  meta: { isAvailableOffline: boolean };
}

interface PagedQueryOptions<Item> extends CachedQuery {
  queryFn(context: { pageParam: string | null }): Promise<Page<Item>>;
  initialPageParam: string | null;
  getNextPageParam(page: Page<Item>): string | null;
}

/** The query key is `[operationId, request]`. */
export function createQuery<Id extends OperationId>(
  api: ApiClient,
  operationId: Id,
  request: ApiRequest<Id>,
  isAvailableOffline: boolean,
): CachedQuery & { queryFn(): Promise<ApiResponse<Id>> } {
  return {
    queryKey: [operationId, request],
    queryFn: () => api.call(operationId, request),
    meta: { isAvailableOffline },
  };
}

/** For an operation that returns `{ items, nextCursor }`, from the request's own cursor if it has one. The query key is `[operationId, request, 'pages']`. */
export function createPagedQuery<Id extends OperationId>(
  api: ApiClient,
  operationId: Id,
  request: ApiRequest<Id>,
  isAvailableOffline: boolean,
): PagedQueryOptions<PageItem<Id>> {
  return {
    queryKey: [operationId, request, 'pages'],
    async queryFn({ pageParam }) {
      const query = { ...request.query, ...(pageParam && { cursor: pageParam }) };
      return (await api.call(operationId, { ...request, query })) as Page<PageItem<Id>>;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isAvailableOffline },
  };
}
