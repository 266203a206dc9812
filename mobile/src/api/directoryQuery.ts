import type { FetchQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from './client';
import type { ApiResponse } from './types';

const DIRECTORY_STALE_TIME_MS = 60_000;

/** The query for a family's people, which give the names and faces for the person ids in its content. */
export function createDirectoryQuery(api: ApiClient, familyId: string): FetchQueryOptions<ApiResponse<'listPeople'>> {
  const request = { path: { familyId } };
  return {
    queryKey: ['listPeople', request],
    queryFn: () => api.call('listPeople', request),
    staleTime: DIRECTORY_STALE_TIME_MS,
    meta: { isAvailableOffline: true },
  };
}
