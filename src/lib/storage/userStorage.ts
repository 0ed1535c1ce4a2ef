import type { KeyValueStore } from '../services/keyValueStore';

export function getUserDatabaseName(userId: string): string {
  return `${userId}.db`;
}

/** A view of `store` that holds only the keys of `userId`. */
export function createUserKeyValueStore(store: KeyValueStore, userId: string): KeyValueStore {
  const prefix = `users/${userId}/`;
  return {
    getItem: (key) => store.getItem(prefix + key),
    setItem: (key, value) => store.setItem(prefix + key, value),
    removeItem: (key) => store.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await store.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
