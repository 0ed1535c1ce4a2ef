import { QueryClient } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';

import { createApiClient, type SendRequest } from './api/client';
import type { Connection } from './api/connection';
import type { User } from './api/types';
import { createLiveClient, getLiveUrl, type LiveClient } from './live/liveClient';
import { sendWrite } from './queue/sendWrite';
import { openWriteQueue, type WriteQueue } from './queue/writeQueue';
import type { Services } from './services';
import type { KeyValueStore } from './services/keyValueStore';
import { createSignedOutError } from './session/session';
import type { SettingsStore } from './settings/settingsStore';
import { createDatabase, type Database } from './storage/database';
import { openResponseCache, type ResponseCache } from './storage/responseCache';
import { createUserKeyValueStore, getUserDatabaseName } from './storage/userStorage';

/** Everything that belongs to one signed-in user. It lives outside React. */
export interface App extends Omit<Connection, 'http'> {
  services: Services;
  settings: SettingsStore;
  userId: string;
  getUser(): User;
  /** Fetches the user's current standing from the server. */
  reloadUser(): Promise<void>;
  keyValueStore: KeyValueStore;
  database: Database;
  cache: ResponseCache;
  queue: WriteQueue;
  live: LiveClient;
  queryClient: QueryClient;
  /** Registers work to do at sign-out, before the database closes. */
  onClose(listener: () => unknown): void;
  close(): Promise<void>;
}

function createQueryClient(): QueryClient {
  // Queries decide for themselves what to do without a connection, and reconnecting refetches.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

interface AppOptions extends Pick<App, 'services' | 'settings'> {
  connection: Connection;
  user: User;
}

export async function openApp({ services, settings, connection, user }: AppOptions): Promise<App> {
  const { session, connectivity } = connection;
  const isSignedIn = () => session.store.getState().user?.id === user.id;
  // Work that outlives a sign-out must not run with the next user's token.
  const send: SendRequest = (config) =>
    isSignedIn() ? session.send(config) : Promise.reject(createSignedOutError());

  const api = createApiClient(send);
  const keyValueStore = createUserKeyValueStore(services.keyValueStore, user.id);
  const database = createDatabase(await services.sqlite.openDatabase(getUserDatabaseName(user.id)));
  const closeListeners: (() => unknown)[] = [];

  const app: App = {
    services,
    settings,
    session,
    connectivity,
    api,
    userId: user.id,
    getUser: () => (isSignedIn() && session.store.getState().user) || user,
    async reloadUser() {
      const previousUser = app.getUser();
      const fetchedUser = await api.get('/me');
      // After a change during the request, the response may be the older of the two.
      return shallow(previousUser, app.getUser()) ? session.setUser(fetchedUser) : app.reloadUser();
    },
    keyValueStore,
    database,
    cache: await openResponseCache(database, connectivity),
    queue: await openWriteQueue(keyValueStore, (write) => sendWrite(send, services.network, write)),
    live: createLiveClient(connection, () =>
      services.network.openWebSocket(getLiveUrl(services.apiBaseUrl)),
    ),
    queryClient: createQueryClient(),
    onClose: (listener) => void closeListeners.push(listener),
    async close() {
      app.queue.stop();
      app.live.close();
      await Promise.allSettled(closeListeners.map(async (listener) => listener()));
      app.queryClient.clear();
      await database.close();
    },
  };
  return app;
}

/** Returns a getter that calls `create` once per signed-in user. */
export function defineAppResource<Resource>(
  create: (app: App) => Resource,
): (app: App) => Resource {
  const resources = new WeakMap<App, Resource>();
  return (app) => {
    if (!resources.has(app)) resources.set(app, create(app));
    return resources.get(app) as Resource;
  };
}
