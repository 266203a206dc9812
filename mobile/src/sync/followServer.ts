import type { Socket } from 'socket.io-client';
import type { Schemas } from '../api/types';
import { readResponse, type Page } from './cachedPages';
import type { Refresher } from './refresher';
import { receiveMessage, saveThreads } from './threads';
import type { RefreshTools } from './types';

interface FollowOptions extends RefreshTools {
  socket: Socket;
  refresher: Refresher;
  /** Sends the queue and fetches the account. */
  synchronize(): void;
}

const NOTIFICATION_OPERATIONS = ['listNotifications', 'countUnreadNotifications'] as const;

/** Keeps the cache in step with the server's socket events. */
export function followServer({ socket, refresher, synchronize, ...tools }: FollowOptions): void {
  // The server keeps no events for a disconnected socket.
  socket.on('connect', () => {
    refresher.refreshAll();
    synchronize();
  });
  socket.on('connect_error', tools.api.reachability.check);
  tools.api.reachability.store.subscribe(({ isServerReachable }) => {
    if (!isServerReachable) return;
    // The socket can outlast an outage in which the refetches for its events failed.
    refresher.refreshAll();
    synchronize();
  });
  // The server disconnects a revoked session; the account request then gets the 401 that signs out.
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && synchronize());

  socket.on('resource:changed', (change: Schemas['ResourceChange']) => {
    refresher.refreshChange(change);
    if (change.type === 'user' || change.type === 'family') synchronize();
  });
  socket.on('message:new', (message: Schemas['Message']) => {
    void receiveMessage(tools, message);
    refresher.refreshOperations(['listConversations']);
  });
  socket.on('notification:new', () => refresher.refreshOperations(NOTIFICATION_OPERATIONS));
  socket.on('notifications:changed', () => refresher.refreshOperations(NOTIFICATION_OPERATIONS));

  tools.queryClient.getQueryCache().subscribe((event) => {
    const isFetched = event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (!isFetched || event.query.queryKey[0] !== 'listConversations') return;
    saveThreads(tools, readResponse<Page<Schemas['Conversation']>>(event.query)?.items ?? []);
  });
}
