import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from '../src/services/network';

export const deviceNetwork: NetworkService = {
  fetch: (url, init) => fetch(url, init),
  watchOnline(listener) {
    // When the phone cannot tell, trying is better than refusing to.
    const report = (state: NetworkState): void => listener(state.isConnected !== false);
    getNetworkStateAsync().then(report, console.warn);
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
};
