import { onlineManager, type QueryClient } from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';
import type { ApiClient } from '../api/client';
import { sendWrite } from '../api/sendWrite';
import { uploadFile } from '../api/upload';
import type { DeviceServices } from '../services/types';
import { selectMembership, type SessionStore } from '../stores/sessionStore';
import { createWriteStore, type QueuedWrite } from '../stores/writeStore';
import { commitWrite, convertToShownWrite } from './applyWrites';
import { getWriteDefinition } from './definitions';
import { createRefresher, type Refresher } from './refresher';
import type { ShownWrite } from './types';
import { createWriteQueue, type WriteQueue } from './writeQueue';

interface SyncDependencies {
  api: ApiClient;
  socket: Socket;
  queryClient: QueryClient;
  session: SessionStore;
  services: DeviceServices;
  saveCache(): Promise<void>;
}

/** Connects the write queue to the network and to the cache. */
export function createSync({ api, socket, queryClient, session, services, saveCache }: SyncDependencies): {
  writeQueue: WriteQueue;
  refresher: Refresher;
} {
  const refresher = createRefresher({ api, queryClient });

  async function showAppliedWrite(write: QueuedWrite, response: unknown): Promise<void> {
    const state = session.getState();
    if (write.accountId !== state.account?.id) return;
    const membership = selectMembership({ ...state, familyId: write.familyId ?? state.familyId });
    commitWrite(queryClient, { ...convertToShownWrite(write, membership?.personId ?? ''), response } as ShownWrite);
    refresher.refreshWrite(write);
    // A silent write holds nothing that the user made, and read markers are frequent.
    if (!getWriteDefinition(write).isSilent) await saveCache();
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
