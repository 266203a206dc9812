import type { OperationId, RequestBody } from '../../api/types';
import { listRelatives } from '../../utils/treeLinks';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useIsOnline } from '../useIsOnline';
import { useEdit, useWrite, type Edit, type Write } from '../useWrite';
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

export function useCreatePerson(): Write<'createPerson'> {
  return useWrite('createPerson');
}

export function useAddRelative(): Write<'addRelative'> {
  return useWrite('addRelative');
}

export function useEditPerson(
  personId: string,
  initialBody: RequestBody<'updatePerson'>,
): Edit<RequestBody<'updatePerson'>> {
  return useEdit('updatePerson', { personId }, initialBody);
}

/** `enabled` is false once the merge has begun, because the duplicate's preview then answers NOT_FOUND. */
export function useMergePreview(
  personId: string,
  duplicatePersonId: string | undefined,
  enabled: boolean,
): ApiQuery<'previewMerge'> {
  const request = { path: { personId }, query: { duplicatePersonId: duplicatePersonId ?? '' } };
  return useApiQuery('previewMerge', request, { enabled: enabled && duplicatePersonId !== undefined, staleTime: 0 });
}

/** An online-only mutation that invalidates `PEOPLE_QUERIES`. */
export function usePeopleMutation<Id extends OperationId>(operationId: Id): ApiMutation<Id> {
  return useApiMutation(operationId, PEOPLE_QUERIES);
}
