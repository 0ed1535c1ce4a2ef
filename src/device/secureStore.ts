import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStore } from '@/lib/services/keyValueStore';

// A reroute refreshes the token while the screen is locked, which the default level forbids.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStore: SecureStore = {
  getItem: (key) => getItemAsync(key, options),
  setItem: (key, value) => setItemAsync(key, value, options),
  removeItem: (key) => deleteItemAsync(key, options),
};
