import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { io, type Socket } from 'socket.io-client';
import { createApiClient, type ApiClient } from './api/client';
import { persistAccountQueries } from './api/offlineCache';
import { createQueryClient, invalidateOperations } from './api/queryClient';
import { sendWrite } from './api/sendWrite';
import { uploadFile } from './api/upload';
import type { DeviceServices } from './services/types';
import { createDraftStore, removeDrafts, type DraftStore } from './stores/draftStore';
import { createSessionStore, type SessionStore } from './stores/sessionStore';
import { createWriteQueue, type WriteQueue } from './stores/writeQueue';
import { createWriteStore } from './stores/writeStore';

/** The app's long-lived objects. An entry point creates one and passes it to `<App>`. */
export interface Runtime {
  serverUrl: string;
  services: DeviceServices;
  api: ApiClient;
  socket: Socket;
  queryClient: QueryClient;
  session: SessionStore;
  drafts: DraftStore;
  writeQueue: WriteQueue;
  /** Loads the stored session, drafts, queue and cache, once. Needs no network. */
  restore(): Promise<void>;
  signIn(token: string): Promise<void>;
  /** Forgets the session, the cache and the drafts. Queued writes stay until their account signs in again. */
  signOut(): Promise<void>;
  /** Fetches the account again, for its memberships, theme and premium state. */
  refreshAccount(): Promise<void>;
}

const SESSION_TOKEN_KEY = 'sessionToken';

export function createRuntime(services: DeviceServices, serverUrl: string): Runtime {
  const session = createSessionStore();
  const drafts = createDraftStore(services.cacheStorage);
  const queryClient = createQueryClient();
  const getToken = (): string | null => session.getState().token;
  const api = createApiClient({ serverUrl, getToken, onUnauthenticated: () => void endSession() });
  const socket = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: (provide) => provide({ token: getToken() }),
  });
  const writeQueue = createWriteQueue({
    store: createWriteStore(services.cacheStorage),
    getAccountId: () => session.getState().account?.id,
    isOnline: () => onlineManager.isOnline(),
    upload: (file, options) => uploadFile(api, services.files, file, options),
    send: (write) => sendWrite(api, socket, write),
    onSent: async (write) => {
      const refetch = invalidateOperations(queryClient, write.invalidates);
      // Waiting keeps the queued row on screen until its replacement has arrived; offline, a refetch pauses.
      await Promise.race([refetch, new Promise((resolve) => setTimeout(resolve, 1500))]);
    },
  });
  let stopOfflineCache: (() => Promise<void>) | undefined;
  let restoration: Promise<void> | undefined;

  async function removeUnreferencedFiles(): Promise<void> {
    const references = JSON.stringify([writeQueue.store.getState().writes, drafts.getState().drafts]);
    for (const id of await services.files.listIds()) {
      if (!references.includes(id)) await services.files.remove(id);
    }
  }

  async function restoreStoredState(): Promise<void> {
    await Promise.all([session.persist.rehydrate(), drafts.persist.rehydrate(), writeQueue.store.persist.rehydrate()]);
    await removeUnreferencedFiles();
    const token = await services.secureStorage.getItem(SESSION_TOKEN_KEY);
    // The keychain outlives an uninstall, so a token without a stored account is no session.
    const account = token ? session.getState().account : null;
    if (account) stopOfflineCache = await persistAccountQueries(queryClient, services.cacheStorage, account.id);
    session.setState({ isRestored: true, account, token: account ? token : null });
  }

  function listUnsentAccountChanges(): unknown[] {
    return writeQueue.store
      .getState()
      .writes.filter(
        ({ operationId, accountId, errorCode }) =>
          operationId === 'updateAccount' && accountId === session.getState().account?.id && !errorCode,
      )
      .map(({ request }) => request.body);
  }

  /** Keeps the drafts, because a session can also end without the user asking. */
  async function endSession(): Promise<void> {
    if (!getToken()) return;
    session.setState({ token: null, account: null, familyId: null });
    await stopOfflineCache?.();
    queryClient.clear();
    await services.secureStorage.removeItem(SESSION_TOKEN_KEY);
    await services.notifications.clear();
    await Image.clearDiskCache();
  }

  return {
    serverUrl,
    services,
    api,
    socket,
    queryClient,
    session,
    drafts,
    writeQueue,
    restore: () => (restoration ??= restoreStoredState()),

    async signIn(token) {
      const account = await api.call('getAccount', {}, { headers: { Authorization: `Bearer ${token}` } });
      await endSession();
      await services.secureStorage.setItem(SESSION_TOKEN_KEY, token);
      stopOfflineCache = await persistAccountQueries(queryClient, services.cacheStorage, account.id);
      session.setState({ token, account });
    },

    async signOut() {
      const accountId = session.getState().account?.id;
      await endSession();
      removeDrafts(drafts, (key) => key.startsWith(`${accountId}:`));
      await removeUnreferencedFiles();
    },

    async refreshAccount() {
      const token = getToken();
      const earlierChanges = listUnsentAccountChanges();
      const account = await api.call('getAccount', {});
      // The response can predate a preference that the user has just changed.
      if (token === getToken())
        session.setState({ account: Object.assign(account, ...earlierChanges, ...listUnsentAccountChanges()) });
    },
  };
}
