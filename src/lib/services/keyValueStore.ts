/** The subset of AsyncStorage that the app uses. Only small values belong here. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type SecureStore = Omit<KeyValueStore, 'getAllKeys'>;
