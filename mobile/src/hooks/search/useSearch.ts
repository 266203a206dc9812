import { useEffect, useState } from 'react';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { isWithinLimit } from '../../utils/text';
import { useApiPages, type PagedQuery } from '../useApiQuery';
import { useMembership } from '../useSession';

export type SearchType = Schemas['SearchResult']['type'];

/** How many results of each type the overview shows. One more is fetched, to learn whether there are more. */
export const OVERVIEW_RESULT_COUNT = 3;

const TYPING_PAUSE_MS = 250;

function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

/** Searches one type, or without `type` all of them, once typing pauses. */
export function useSearch(text: string, type: SearchType | undefined): PagedQuery<Schemas['SearchResult']> {
  const { familyId } = useMembership();
  const query = useDebouncedValue(text.trim(), TYPING_PAUSE_MS);
  return useApiPages(
    'searchFamily',
    { path: { familyId }, query: type ? { query, type } : { query, limit: OVERVIEW_RESULT_COUNT + 1 } },
    { enabled: query !== '' && isWithinLimit(query, LIMITS.searchQueryLength), keepsPreviousData: true, staleTime: 0 },
  );
}
