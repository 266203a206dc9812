import type { Socket } from 'socket.io-client';
import type { ApiClient } from './client';
import { ApiError } from './errors';
import type { ApiRequest, OperationId, Schemas } from './types';

export interface OutgoingWrite {
  idempotencyKey: string;
  operationId: OperationId;
  request: ApiRequest<OperationId>;
}

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

async function emitMessage(socket: Socket, payload: Schemas['MessageSendInput']): Promise<Schemas['Message']> {
  // Socket.IO would buffer the event in memory, and could send it after the write was discarded.
  if (!socket.connected) throw new ApiError('NETWORK_ERROR', 'The socket is disconnected.');
  const acknowledgement: Schemas['MessageAcknowledgement'] = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('message:send', payload)
    .catch((error: Error) => {
      throw new ApiError('NETWORK_ERROR', error.message);
    });
  if ('message' in acknowledgement) return acknowledgement.message;
  throw new ApiError(acknowledgement.error.code, acknowledgement.error.message, acknowledgement.statusCode);
}

/** Makes one attempt at a queued write. Messages go over the socket, and everything else over HTTP. */
export function sendWrite(api: ApiClient, socket: Socket, write: OutgoingWrite): Promise<unknown> {
  if (write.operationId === 'sendMessage') {
    const { path, body } = write.request as ApiRequest<'sendMessage'>;
    return emitMessage(socket, { ...path, ...body, clientId: write.idempotencyKey });
  }
  return api.call(write.operationId, write.request, { headers: { 'Idempotency-Key': write.idempotencyKey } });
}
