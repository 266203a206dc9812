import { useState } from 'react';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';

const TREE_STALE_TIME_MS = 60_000;
// The offline cache is one stored value for the whole app, and a large import would crowd it.
const OFFLINE_PERSON_COUNT = 500;

/** The current family's whole tree, placeholders included. */
export function useTree({ enabled = true }: { enabled?: boolean } = {}): ApiQuery<'getTree'> {
  const { familyId } = useMembership();
  const [isAvailableOffline, setIsAvailableOffline] = useState(true);
  const query = useApiQuery(
    'getTree',
    { path: { familyId } },
    { enabled, isAvailableOffline, staleTime: TREE_STALE_TIME_MS },
  );
  if (isAvailableOffline && (query.data?.people.length ?? 0) > OFFLINE_PERSON_COUNT) setIsAvailableOffline(false);
  return query;
}
