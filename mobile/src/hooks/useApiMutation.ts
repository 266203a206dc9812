import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '../api/errors';
import { invalidateOperations } from '../api/queryClient';
import type { ApiRequest, ApiResponse, OperationId } from '../api/types';
import { useRuntime } from './useRuntime';

export type ApiMutation<Id extends OperationId> = UseMutationResult<ApiResponse<Id>, Error, ApiRequest<Id>>;

/** A write that needs the server's answer now, such as a sign-in, a claim or a payment. Offline, it fails with OFFLINE. */
export function useApiMutation<Id extends OperationId>(
  operationId: Id,
  invalidates: readonly OperationId[] = [],
): ApiMutation<Id> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    async mutationFn(request) {
      if (!onlineManager.isOnline()) throw new ApiError('OFFLINE', `Operation "${operationId}" needs a connection.`);
      return api.call(operationId, request, { headers: { 'Idempotency-Key': randomUUID() } });
    },
    onSettled: () => void invalidateOperations(queryClient, invalidates),
  });
}
