import { onlineManager, type QueryClient } from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';
import type { ApiClient } from '../api/client';
import { sendWrite } from '../api/sendWrite';
import { uploadFile } from '../api/upload';
import type { DeviceServices } from '../services/types';
import { selectMembership, type SessionStore } from '../stores/sessionStore';
import { createWriteStore, type QueuedWrite } from '../stores/writeStore';
import { commitWrite, convertToShownWrite } from './applyWrites';
import { createRefresher, type Refresher } from './refresher';
import type { ShownWrite } from './types';
import { createWriteQueue, type WriteQueue } from './writeQueue';

interface SyncDependencies {
  api: ApiClient;
  socket: Socket;
  queryClient: QueryClient;
  session: SessionStore;
  services: DeviceServices;
}

/** Connects the write queue to the network and to the cache. */
export function createSync({ api, socket, queryClient, session, services }: SyncDependencies): {
  writeQueue: WriteQueue;
  refresher: Refresher;
} {
  const refresher = createRefresher({ api, queryClient });

  function showAppliedWrite(write: QueuedWrite, response: unknown): void {
    const state = session.getState();
    if (write.accountId !== state.account?.id) return;
    const membership = selectMembership({ ...state, familyId: write.familyId ?? state.familyId });
    commitWrite(queryClient, { ...convertToShownWrite(write, membership?.personId ?? ''), response } as ShownWrite);
    refresher.refreshWrite(write);
  }

  const writeQueue = createWriteQueue({
    store: createWriteStore(services.documentStorage),
    getAccountId: () => session.getState().account?.id,
    getFamilyId: () => selectMembership(session.getState())?.familyId,
    isOnline: () => onlineManager.isOnline() && api.reachability.store.getState().isServerReachable,
    upload: (file, options) => uploadFile(api, services.files, file, options),
    canSend: ({ operationId }) => operationId !== 'sendMessage' || socket.connected,
    send: (write) => sendWrite(api, socket, write),
    cancel: async (idempotencyKey) => (await api.call('cancelWrite', { body: { idempotencyKey } })).wasApplied,
    onApplied: showAppliedWrite,
  });
  return { writeQueue, refresher };
}
