import { File, Paths } from 'expo-file-system';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { NetworkService } from '@/lib/services/network';

/** Android repeats an unchanged state whenever the signal strength or the bandwidth changes. */
function addNetworkChangeListener(listener: () => void) {
  let previousState: NetworkState | undefined;
  return addNetworkStateListener((state) => {
    const hasChanged = !shallow(state, previousState);
    previousState = state;
    if (hasChanged) listener();
  });
}

export const network: NetworkService = {
  isCellular: async () => (await getNetworkStateAsync()).type === NetworkStateType.CELLULAR,
  onChange(listener) {
    const subscriptions = [
      addNetworkChangeListener(listener),
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  openWebSocket: (url) => new WebSocket(url),
  async createFilePart({ uri, name, type }) {
    const file = new File(Paths.document, uri);
    // The request would fail like a lost connection, and be retried for ever.
    if (!file.exists) throw new Error(`The file to upload does not exist: ${uri}`);
    // React Native's FormData takes a file descriptor where the DOM typings declare a Blob.
    return { uri: file.uri, name, type } as unknown as Blob;
  },
};
