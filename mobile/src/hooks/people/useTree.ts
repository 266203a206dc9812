import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';

const TREE_STALE_TIME_MS = 60_000;

/** The current family's whole tree, placeholders included. */
export function useTree({ enabled = true }: { enabled?: boolean } = {}): ApiQuery<'getTree'> {
  const { familyId } = useMembership();
  return useApiQuery(
    'getTree',
    { path: { familyId } },
    { enabled, isAvailableOffline: true, staleTime: TREE_STALE_TIME_MS },
  );
}
