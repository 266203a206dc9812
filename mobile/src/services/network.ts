import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from './types';

export function createNetworkService(): NetworkService {
  // The default reachability check requests a third party's URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)) };
}
