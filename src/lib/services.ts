import type { ComponentType } from 'react';

import type { KeyValueStore, SecureStore } from './services/keyValueStore';
import type { NetworkService } from './services/network';
import type { SqliteService } from './services/sqlite';

/** What the app needs from a device. An entry point hands an implementation in. */
export interface Services {
  apiBaseUrl: string;
  createUuid(): string;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  sqlite: SqliteService;
  network: NetworkService;
  /** Drawn above every screen. */
  Overlay?: ComponentType;
}
