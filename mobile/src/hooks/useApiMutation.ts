import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ApiError } from '../api/errors';
import type { ApiRequest, ApiResponse, OperationId } from '../api/types';
import { useRuntime } from './useRuntime';

export type ApiMutation<Id extends OperationId> = UseMutationResult<ApiResponse<Id>, Error, ApiRequest<Id>>;

/** A write that needs the server's answer now, such as a sign-in, a claim or a payment. Offline, it fails with OFFLINE. */
export function useApiMutation<Id extends OperationId>(
  operationId: Id,
  invalidates: readonly OperationId[] = [],
): ApiMutation<Id> {
  const { sendNow, refresher } = useRuntime();
  return useMutation({
    async mutationFn(request) {
      if (!onlineManager.isOnline()) throw new ApiError('OFFLINE', `Operation "${operationId}" needs a connection.`);
      return sendNow(operationId, request);
    },
    onSettled: () => refresher.refreshOperations(invalidates),
  });
}
