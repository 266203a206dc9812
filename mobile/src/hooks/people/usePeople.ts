import type { OperationId } from '../../api/types';
import { listRelatives } from '../../utils/treeLinks';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useIsOnline } from '../useIsOnline';
import { useUnsentWrites } from '../writes/useUnsentWrites';
import { useTree } from './useTree';

export const PEOPLE_QUERIES: OperationId[] = [
  'getTree',
  'listPeople',
  'getProfile',
  'listDescendants',
  'listGedcomImports',
];

/** A profile holds only its own relatives, so while writes wait, its links come from the saved tree. */
export function useProfile(personId: string): ApiQuery<'getProfile'> {
  const query = useApiQuery('getProfile', { path: { personId } }, { isAvailableOffline: true });
  const isOnline = useIsOnline();
  const hasUnsentWrites = useUnsentWrites().length > 0;
  const tree = useTree({ enabled: false }).data;
  const usesTree = hasUnsentWrites && (!isOnline || query.isPlaceholderData);
  const person = usesTree && tree?.people.find(({ id }) => id === personId);
  if (!query.data || !tree || !person) return query;
  const data = { ...query.data, relation: person.relation, relatives: listRelatives(tree, personId) };
  return { ...query, data } as ApiQuery<'getProfile'>;
}

/** An online-only mutation that invalidates `PEOPLE_QUERIES`. */
export function usePeopleMutation<Id extends OperationId>(operationId: Id): ApiMutation<Id> {
  return useApiMutation(operationId, PEOPLE_QUERIES);
}
