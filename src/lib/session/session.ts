import { Mutex } from 'async-mutex';
import type { AxiosRequestConfig } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type SendRequest } from '../api/client';
import { ApiError, hasErrorStatus } from '../api/errors';
import type { Schemas, User } from '../api/types';
import type { KeyValueStore, SecureStore } from '../services/keyValueStore';

export const USER_KEY = 'session.user';
export const REFRESH_TOKEN_KEY = 'session.refreshToken';
const UNREVOKED_TOKEN_KEY = 'session.unrevokedToken';

export interface SessionState {
  isRestored: boolean;
  user: User | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Reads the stored sign-in. It needs no connection. */
  restore(): Promise<void>;
  sendCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  /** Stores a newer copy of the signed-in user. */
  setUser(user: User): Promise<void>;
  getAccessToken(): Promise<string>;
  refreshAccessToken(): Promise<string>;
  /** Sends a request with the bearer token, refreshing it once after a 401. */
  send: SendRequest;
  /** Revokes the token of a sign-out that did not reach the server. */
  revokePendingToken(): Promise<void>;
}

interface SessionDependencies {
  send: SendRequest;
  keyValueStore: Omit<KeyValueStore, 'getAllKeys'>;
  secureStore: SecureStore;
}

export function createSignedOutError(): ApiError {
  return new ApiError(401, { code: 'signed_out', detail: 'No user is signed in.' });
}

export function createSession({ send, keyValueStore, secureStore }: SessionDependencies): Session {
  const publicApi = createApiClient(send);
  const store = createStore<SessionState>(() => ({ isRestored: false, user: null }));
  // A response that arrives during a sign-out must not store the user again.
  const storageMutex = new Mutex();
  let accessToken: string | null = null;
  let pendingRefresh: Promise<string> | null = null;

  async function storeUser(user: User): Promise<void> {
    store.setState({ user });
    await keyValueStore.setItem(USER_KEY, JSON.stringify(user));
  }

  async function storeSignIn(signIn: Schemas['SignIn']): Promise<void> {
    await secureStore.setItem(REFRESH_TOKEN_KEY, signIn.refreshToken);
    accessToken = signIn.accessToken;
    await storeUser(signIn.user);
  }

  async function clearSignIn(): Promise<void> {
    accessToken = null;
    await secureStore.removeItem(REFRESH_TOKEN_KEY);
    await keyValueStore.removeItem(USER_KEY);
    store.setState({ user: null });
  }

  async function rotateTokens(): Promise<string> {
    const userId = store.getState().user?.id;
    const isSameUser = () => store.getState().user?.id === userId;
    try {
      const refreshToken = await secureStore.getItem(REFRESH_TOKEN_KEY);
      if (userId === undefined || refreshToken === null) throw createSignedOutError();
      const signIn = await publicApi.post('/auth/refresh', { body: { refreshToken } });
      await storageMutex.runExclusive(async () => {
        if (!isSameUser()) throw createSignedOutError();
        await storeSignIn(signIn);
      });
      return signIn.accessToken;
    } catch (error) {
      // Only the server's refusal ends a session. Any time without signal does not.
      if (hasErrorStatus(error, 401) && userId !== undefined && isSameUser())
        await storageMutex.runExclusive(clearSignIn);
      throw error;
    }
  }

  function refreshAccessToken(): Promise<string> {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function getAccessToken(): Promise<string> {
    return accessToken ?? refreshAccessToken();
  }

  async function sendWithToken<Data>(config: AxiosRequestConfig) {
    const userId = store.getState().user?.id;
    const sendWith = (token: string) =>
      send<Data>({ ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } });
    try {
      return await sendWith(await getAccessToken());
    } catch (error) {
      if (!hasErrorStatus(error, 401) || store.getState().user?.id !== userId) throw error;
      return sendWith(await refreshAccessToken());
    }
  }

  async function revokePendingToken(): Promise<void> {
    const refreshToken = await secureStore.getItem(UNREVOKED_TOKEN_KEY);
    if (refreshToken === null) return;
    try {
      await publicApi.post('/auth/sign-out', { body: { refreshToken } });
    } catch (error) {
      if (!hasErrorStatus(error, 401)) return;
    }
    await secureStore.removeItem(UNREVOKED_TOKEN_KEY);
  }

  return {
    store,
    async restore() {
      const storedUser = await keyValueStore.getItem(USER_KEY);
      store.setState({ isRestored: true, user: storedUser ? JSON.parse(storedUser) : null });
    },
    async sendCode(email) {
      await publicApi.post('/auth/code', { body: { email } });
    },
    async verifyCode(email, code) {
      const signIn = await publicApi.post('/auth/verify', { body: { email, code } });
      await storageMutex.runExclusive(() => storeSignIn(signIn));
    },
    async signOut() {
      await storageMutex.runExclusive(async () => {
        const refreshToken = await secureStore.getItem(REFRESH_TOKEN_KEY);
        if (refreshToken !== null) await secureStore.setItem(UNREVOKED_TOKEN_KEY, refreshToken);
        await clearSignIn();
      });
      void revokePendingToken();
    },
    setUser: (user) =>
      storageMutex.runExclusive(async () => {
        if (user.id === store.getState().user?.id) await storeUser(user);
      }),
    getAccessToken,
    refreshAccessToken,
    send: sendWithToken,
    revokePendingToken,
  };
}
