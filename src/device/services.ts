import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/lib/services';

import { network } from './network';
import { secureStore } from './secureStore';
import { sqlite } from './sqlite';

export function createDeviceServices(): Services {
  return {
    apiBaseUrl: Constants.expoConfig?.extra?.apiBaseUrl,
    createUuid: randomUUID,
    keyValueStore: AsyncStorage,
    secureStore,
    sqlite,
    network,
  };
}
