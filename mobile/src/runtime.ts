import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { io, type Socket } from 'socket.io-client';
import { createApiClient, type ApiClient } from './api/client';
import { persistAccountQueries, removeStoredCaches, type OfflineCache } from './api/offlineCache';
import { createQueryClient } from './api/queryClient';
import { createRevocations } from './api/revocations';
import { createSendNow, type SendNow } from './api/sendNow';
import type { DeviceServices } from './services/types';
import { createDraftStore, removeDrafts, removeFamilyDrafts, type DraftStore } from './stores/draftStore';
import { followConversationIds } from './stores/messageDrafts';
import { createSessionStore, type SessionStore } from './stores/sessionStore';
import { createSync } from './sync/createSync';
import { followServer } from './sync/followServer';
import type { Refresher } from './sync/refresher';
import type { WriteQueue } from './sync/writeQueue';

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
  refresher: Refresher;
  sendNow: SendNow;
  /** Loads the stored session, drafts, queue and cache, once. Needs no network. */
  restore(): Promise<void>;
  signIn(token: string): Promise<void>;
  /** Ends the session, on the server once it answers, and erases the cache and the drafts. Queued writes are kept. */
  signOut(): Promise<void>;
  /** Fetches the account again, for its memberships, theme and premium state. */
  refreshAccount(): Promise<void>;
  /** Sends what waited for a connection, and fetches the account. */
  synchronize(): void;
}

const SESSION_TOKEN_KEY = 'sessionToken';

export function createRuntime(services: DeviceServices, serverUrl: string): Runtime {
  const session = createSessionStore();
  const drafts = createDraftStore(services.documentStorage);
  const queryClient = createQueryClient();
  const getToken = (): string | null => session.getState().token;
  const api = createApiClient({ serverUrl, getToken, onUnauthenticated: () => void endSession() });
  const socket = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: (provide) => provide({ token: getToken() }),
  });
  let offlineCache: OfflineCache | undefined;
  const saveCache = async (): Promise<void> => offlineCache?.save();
  const { writeQueue, refresher } = createSync({ api, socket, queryClient, session, services, saveCache });
  const revocations = createRevocations(api, services.secureStorage);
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
    // Releases up to 1.2.0 kept the offline cache there.
    await removeStoredCaches(services.documentStorage);
    const token = await services.secureStorage.getItem(SESSION_TOKEN_KEY);
    // The keychain outlives an uninstall, so a token without a stored account is no session.
    const account = token ? session.getState().account : null;
    if (account) offlineCache = await persistAccountQueries(queryClient, services.cacheStorage, account.id);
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
    await offlineCache?.stop();
    queryClient.clear();
    await services.secureStorage.removeItem(SESSION_TOKEN_KEY);
    await services.notifications.clear();
    await Image.clearDiskCache();
  }

  /** The cache does not record which family a response is from, so all of it goes. */
  async function eraseFamilies(accountId: string, familyIds: string[]): Promise<void> {
    familyIds.forEach((familyId) => removeFamilyDrafts(drafts, accountId, familyId));
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    await queryClient.resetQueries({ predicate: ({ meta }) => meta !== undefined });
    await Image.clearDiskCache();
  }

  async function refreshAccount(): Promise<void> {
    const token = getToken();
    const earlierChanges = listUnsentAccountChanges();
    const account = await api.call('getAccount', {});
    if (token !== getToken()) return;
    const leftFamilyIds = (session.getState().account?.memberships ?? [])
      .map(({ familyId }) => familyId)
      .filter((id) => !account.memberships.some(({ familyId }) => familyId === id));
    // The response can predate a preference that the user has just changed.
    session.setState({ account: Object.assign(account, ...earlierChanges, ...listUnsentAccountChanges()) });
    if (leftFamilyIds.length > 0) await eraseFamilies(account.id, leftFamilyIds);
  }

  function synchronize(): void {
    if (!onlineManager.isOnline()) return;
    void revocations.send();
    if (!getToken()) return;
    writeQueue.flush();
    // The stored account stays in use until the server answers.
    refreshAccount().catch(() => undefined);
  }

  followServer({ api, queryClient, socket, refresher, synchronize });
  followConversationIds(drafts, writeQueue.store);

  return {
    serverUrl,
    services,
    api,
    socket,
    queryClient,
    session,
    drafts,
    writeQueue,
    refresher,
    sendNow: createSendNow(api),
    refreshAccount,
    synchronize,
    restore: () => (restoration ??= restoreStoredState()),

    async signIn(token) {
      const account = await api.call('getAccount', {}, { headers: { Authorization: `Bearer ${token}` } });
      await endSession();
      await services.secureStorage.setItem(SESSION_TOKEN_KEY, token);
      offlineCache = await persistAccountQueries(queryClient, services.cacheStorage, account.id);
      session.setState({ token, account });
    },

    async signOut() {
      const { token, account } = session.getState();
      if (token) await revocations.add(token);
      await endSession();
      synchronize();
      removeDrafts(drafts, (key) => key.startsWith(`${account?.id}:`));
      await removeUnreferencedFiles();
    },
  };
}
