import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** True while the phone has a network. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** True while the phone has a network and the server answers. */
export function useIsConnected(): boolean {
  const isServerReachable = useStore(useRuntime().api.reachability.store, (state) => state.isServerReachable);
  return useIsOnline() && isServerReachable;
}
