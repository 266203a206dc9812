import { useEffect, useState } from 'react';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { isWithinLimit } from '../../utils/text';
import { useApiPages, type PagedQuery } from '../useApiQuery';
import { useMembership } from '../useSession';

export type SearchType = Schemas['SearchResult']['type'];

/** The number of results per type in the overview. One more is fetched, to detect further results. */
export const OVERVIEW_RESULT_COUNT = 3;

const TYPING_PAUSE_MS = 250;

/** `text`, debounced. */
function useSettledText(text: string): string {
  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(setSettledText, TYPING_PAUSE_MS, text);
    return () => clearTimeout(timer);
  }, [text]);
  return settledText;
}

/** Searches `type`, or all types if it is undefined, after a debounce. */
export function useSearch(text: string, type: SearchType | undefined): PagedQuery<Schemas['SearchResult']> {
  const { familyId } = useMembership();
  const query = useSettledText(text.trim());
  return useApiPages(
    'searchFamily',
    { path: { familyId }, query: type ? { query, type } : { query, limit: OVERVIEW_RESULT_COUNT + 1 } },
    { enabled: query !== '' && isWithinLimit(query, LIMITS.searchQueryLength), keepsPreviousData: true, staleTime: 0 },
  );
}
