import { randomUUID } from 'expo-crypto';
import type { ApiClient } from './client';
import { isRetryable } from './errors';
import type { ApiRequest, ApiResponse, OperationId } from './types';

export type SendNow = <Id extends OperationId>(operationId: Id, request: ApiRequest<Id>) => Promise<ApiResponse<Id>>;

/** Sends writes outside the queue. A write that repeats the previous one, whose outcome is unknown, reuses its key. */
export function createSendNow(api: ApiClient): SendNow {
  let unanswered: { requestJson: string; key: string } | undefined;
  return async (operationId, request) => {
    const requestJson = JSON.stringify([operationId, request]);
    const key = unanswered?.requestJson === requestJson ? unanswered.key : randomUUID();
    unanswered = undefined;
    try {
      return await api.call(operationId, request, { headers: { 'Idempotency-Key': key } });
    } catch (error) {
      if (isRetryable(error)) unanswered = { requestJson, key };
      throw error;
    }
  };
}
