import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

/** Keeps the queries, the socket, the account and the write queue in step with the network and the app's state. */
export function useConnection(): void {
  const { services, socket, writeQueue, refreshAccount } = useRuntime();
  const token = useSession((session) => session.token);
  const isOnline = useIsOnline();

  useEffect(() => services.network.subscribe((value) => onlineManager.setOnline(value)), [services]);

  useEffect(() => {
    // iOS can launch the app in the background, for its background task, and then reports no change.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    function synchronize(): void {
      writeQueue.flush();
      // The stored account stays in use until the server is reachable.
      refreshAccount().catch(() => undefined);
    }
    // The server disconnects a revoked session; the account request then gets the 401 that signs out.
    const handleDisconnect = (reason: string): void => void (reason === 'io server disconnect' && synchronize());
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && synchronize());
    socket.on('connect', synchronize).on('account:changed', synchronize).on('disconnect', handleDisconnect).connect();
    synchronize();
    return () => {
      unsubscribeFromFocus();
      socket
        .off('connect', synchronize)
        .off('account:changed', synchronize)
        .off('disconnect', handleDisconnect)
        .disconnect();
    };
  }, [token, isOnline, socket, writeQueue, refreshAccount]);
}
