import AsyncStorage from '@react-native-async-storage/async-storage';

import { sqlite } from '@/device/sqlite';
import type { Services } from '@/lib/services';

import { network } from './network';

export function createBrowserServices(): Services {
  return {
    // The end-to-end tests set the key, so that one exported build serves any API port.
    apiBaseUrl: localStorage.getItem('dev.apiBaseUrl') ?? process.env.EXPO_PUBLIC_API_BASE_URL!,
    createUuid: () => crypto.randomUUID(),
    keyValueStore: AsyncStorage,
    secureStore: AsyncStorage,
    sqlite,
    network,
  };
}
