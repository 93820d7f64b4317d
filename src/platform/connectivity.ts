import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from './services';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability check polls Google. A failed request tells the app the same.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnlineStore = createStore(() => true);
  // `isConnected` is null until the system has answered.
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));

  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
