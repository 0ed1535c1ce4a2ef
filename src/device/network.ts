import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkService } from '@/lib/services/network';

export const network: NetworkService = {
  isCellular: async () => (await getNetworkStateAsync()).type === NetworkStateType.CELLULAR,
  onChange(listener) {
    const subscriptions = [
      addNetworkStateListener(() => listener()),
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  openWebSocket: (url) => new WebSocket(url),
  // React Native's FormData takes a file descriptor where the DOM typings declare a Blob.
  createFilePart: async ({ uri, name, type }) => ({ uri, name, type }) as unknown as Blob,
};
