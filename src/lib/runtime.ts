import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createConnection, type Connection } from './api/connection';
import { openApp, type App } from './app';
import type { Services } from './services';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { createUserKeyValueStore, getUserDatabaseName } from './storage/userStorage';
import { startSynchronization } from './synchronization';

export type RuntimeState =
  | { status: 'starting' | 'signedOut' | 'storageFailed'; app: null }
  | { status: 'signedIn'; app: App };

/** The process-wide state: the connection, and the signed-in user's App. */
export interface Runtime extends Connection {
  services: Services;
  settings: SettingsStore;
  store: StoreApi<RuntimeState>;
  start(): Promise<void>;
  /** Opens the signed-in user's storage, or closes it after a sign-out. */
  applySession(): Promise<void>;
  /** Deletes the account on the server, signs out, and erases the user's data on this device. */
  deleteAccount(): Promise<void>;
}

async function eraseUserData(services: Services, userId: string): Promise<void> {
  const keyValueStore = createUserKeyValueStore(services.keyValueStore, userId);
  for (const key of await keyValueStore.getAllKeys()) await keyValueStore.removeItem(key);
  await services.files.deleteDirectory(`users/${userId}`);
  await services.sqlite.deleteDatabase(getUserDatabaseName(userId));
}

export function createRuntime(services: Services): Runtime {
  const connection = createConnection(services);
  const { session, connectivity, api } = connection;
  const store = createStore<RuntimeState>(() => ({ status: 'starting', app: null }));
  const settings = createSettingsStore(services.keyValueStore);
  const mutex = new Mutex();

  function applySession(): Promise<void> {
    return mutex.runExclusive(async () => {
      const { user } = session.store.getState();
      const previousApp = store.getState().app;
      if (previousApp !== null && previousApp.userId === user?.id) return;
      if (previousApp !== null || user === null) store.setState({ status: 'signedOut', app: null });
      await previousApp?.close();
      if (user === null) return;
      try {
        const app = await openApp({ services, settings, connection, user });
        startSynchronization(app);
        store.setState({ status: 'signedIn', app });
      } catch (error) {
        console.error('Opening the local storage failed', error);
        store.setState({ status: 'storageFailed', app: null });
      }
    });
  }

  return {
    ...connection,
    services,
    settings,
    store,
    applySession,
    async start() {
      await Promise.all([session.restore(), settings.persist.rehydrate()]);
      session.store.subscribe(applySession);
      services.network.onChange(connectivity.probeServer);
      void session.revokePendingToken();
      await applySession();
    },
    async deleteAccount() {
      const userId = session.store.getState().user?.id;
      if (userId === undefined) return;
      await api.delete('/me');
      await session.signOut();
      await applySession();
      await eraseUserData(services, userId);
    },
  };
}
