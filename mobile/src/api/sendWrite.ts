import type { Socket } from 'socket.io-client';
import type { ApiClient } from './client';
import type { ApiRequest, OperationId } from './types';

export interface OutgoingWrite {
  idempotencyKey: string;
  operationId: OperationId;
  request: ApiRequest<OperationId>;
}

/** Makes one attempt at a queued write. */
export function sendWrite(api: ApiClient, _socket: Socket, write: OutgoingWrite): Promise<unknown> {
  return api.call(write.operationId, write.request, { headers: { 'Idempotency-Key': write.idempotencyKey } });
}
