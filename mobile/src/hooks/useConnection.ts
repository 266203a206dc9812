import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

/** Keeps the queries, the socket, the account and the write queue in step with the network and the app's state. */
export function useConnection(): void {
  const { services, socket, api, synchronize } = useRuntime();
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
    if (!isOnline) return undefined;
    function resume(): void {
      if (!api.reachability.store.getState().isServerReachable) api.reachability.check();
      synchronize();
    }
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && resume());
    if (token) socket.connect();
    resume();
    return () => {
      unsubscribeFromFocus();
      socket.disconnect();
    };
  }, [token, isOnline, socket, api, synchronize]);
}
