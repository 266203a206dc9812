import type { Schemas } from '../../api/types';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useDirectory } from './useDirectory';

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

/** Returns the directory's people until `isPickerOpen` has triggered `getTree`, and then the whole tree. */
export function useTreePeople(isPickerOpen: boolean): Schemas['Person'][] {
  const { people } = useDirectory();
  return useTree({ enabled: isPickerOpen }).data?.people ?? people;
}
