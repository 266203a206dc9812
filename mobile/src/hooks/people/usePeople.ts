import type { OperationId } from '../../api/types';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useWrite, type Write } from '../useWrite';

export const PEOPLE_QUERIES: OperationId[] = [
  'getTree',
  'listPeople',
  'getProfile',
  'listDescendants',
  'listGedcomImports',
];

export function useProfile(personId: string): ApiQuery<'getProfile'> {
  return useApiQuery('getProfile', { path: { personId } }, { isAvailableOffline: true });
}

/** A queued write that invalidates `PEOPLE_QUERIES`. */
export function usePeopleWrite<Id extends 'createPerson' | 'updatePerson' | 'addRelative'>(operationId: Id): Write<Id> {
  return useWrite(operationId);
}

/** An online-only mutation that invalidates `PEOPLE_QUERIES`. */
export function usePeopleMutation<Id extends OperationId>(operationId: Id): ApiMutation<Id> {
  return useApiMutation(operationId, PEOPLE_QUERIES);
}
