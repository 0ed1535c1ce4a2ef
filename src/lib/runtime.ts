import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createConnection, type Connection } from './api/connection';
import { openApp, type App } from './app';
import type { Services } from './services';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { eraseDeletedUserData, markUserDeleted, verifyDeletion } from './storage/userDeletion';
import { startSynchronization } from './synchronization';

export type RuntimeState =
  | { status: 'starting' | 'signedOut' | 'storageFailed'; app: null }
  | { status: 'signedIn'; app: App };

/** The process-wide state: the connection, and the signed-in user's App. */
export interface Runtime extends Connection {
  services: Services;
  settings: SettingsStore;
  store: StoreApi<RuntimeState>;
  /** Restores the stored sign-in. Call it again to retry after `storageFailed`. */
  start(): Promise<void>;
  /** Opens the signed-in user's storage, or closes it after a sign-out. */
  applySession(): Promise<void>;
  /** Deletes the account on the server, signs out, and erases the user's data on this device. */
  deleteAccount(): Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const connection = createConnection(services);
  const { session, connectivity, api } = connection;
  const store = createStore<RuntimeState>(() => ({ status: 'starting', app: null }));
  const settings = createSettingsStore(services.keyValueStore);
  const mutex = new Mutex();

  function reportStorageFailure(error: unknown): void {
    console.error('Opening the local storage failed', error);
    store.setState({ status: 'storageFailed', app: null });
  }

  async function switchApp(): Promise<void> {
    const { user } = session.store.getState();
    const previousApp = store.getState().app;
    if (previousApp !== null && previousApp.userId === user?.id) return;
    if (previousApp !== null || user === null) store.setState({ status: 'signedOut', app: null });
    await previousApp?.close();
    if (user === null) return eraseDeletedUserData(services);
    const app = await openApp({ services, settings, connection, user });
    startSynchronization(app);
    store.setState({ status: 'signedIn', app });
  }

  function applySession(): Promise<void> {
    return mutex.runExclusive(switchApp).catch(reportStorageFailure);
  }

  async function restoreSession(): Promise<void> {
    await settings.persist.rehydrate();
    await session.restore();
    void session.revokePendingToken();
    void verifyDeletion(services, api);
  }

  session.store.subscribe(applySession);
  connectivity.onReconnect(() => void verifyDeletion(services, api));
  services.network.onChange(connectivity.probeServer);

  return {
    ...connection,
    services,
    settings,
    store,
    applySession,
    start: () => restoreSession().then(applySession, reportStorageFailure),
    async deleteAccount() {
      const userId = session.store.getState().user?.id;
      if (userId === undefined) return;
      // Stored first: after a lost response, the server's next refusal signs out, which erases.
      await markUserDeleted(services, userId);
      await api.delete('/me');
      // A concurrent `verifyDeletion` may have removed the mark.
      await markUserDeleted(services, userId);
      await session.signOut();
      await applySession();
    },
  };
}
