import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { create } from 'axios';

import demoAccounts from '../../dev/demo-accounts.json';
import { createApiClient, type ApiClient } from '../../src/lib/api/client';
import type { Schemas, User } from '../../src/lib/api/types';
import { REFRESH_TOKEN_KEY, USER_KEY } from '../../src/lib/session/session';
import { API_URL } from './addresses';

const DAY_MS = 86_400_000;
const http = create({ baseURL: API_URL, proxy: false });

export type Standing = 'free' | 'verified' | 'pro' | 'expired' | 'moderator';

export interface Account {
  user: User;
  refreshToken: string;
  /** Calls the real server as this user. */
  api: ApiClient;
}

const DEFAULT_RV: Schemas['RvProfileRequest'] = {
  name: 'Big Sky',
  type: 'classA',
  heightM: 3.8,
  lengthM: 11,
  weightKg: 9000,
};

export function createEmail(): string {
  return `rver-${randomUUID().slice(0, 8)}@example.com`;
}

export async function getSignInCode(email: string): Promise<string> {
  return (await http.get('/dev/sign-in-code', { params: { email } })).data.code;
}

export async function openAccount(email: string): Promise<Account> {
  await http.post('/auth/code', { email });
  const { data } = await http.post('/auth/verify', { email, code: await getSignInCode(email) });
  const authorization = { Authorization: `Bearer ${data.accessToken}` };
  const api = createApiClient((config) =>
    http.request({ ...config, headers: { ...config.headers, ...authorization } }),
  );
  return { user: data.user, refreshToken: data.refreshToken, api };
}

export function openDemoAccount(kind: keyof typeof demoAccounts): Promise<Account> {
  return openAccount(demoAccounts[kind].email);
}

export async function setStanding(email: string, standing: Standing, displayName = 'Sam Rivera') {
  const proDays = { free: 0, verified: 0, pro: 365, expired: -3, moderator: 0 }[standing];
  await http.post('/dev/accounts', {
    email,
    displayName,
    role: standing === 'moderator' ? 'moderator' : 'rver',
    verified: standing !== 'free',
    proExpiresAt: proDays === 0 ? null : new Date(Date.now() + proDays * DAY_MS).toISOString(),
  });
}

/** A new account with one active RV, or none for `rv: null`. */
export async function createAccount(
  standing: Standing = 'free',
  options: { rv?: Partial<Schemas['RvProfileRequest']> | null; displayName?: string } = {},
): Promise<Account> {
  const email = createEmail();
  await setStanding(email, standing, options.displayName);
  const account = await openAccount(email);
  if (options.rv !== null)
    await account.api.post('/rvs', { body: { ...DEFAULT_RV, ...options.rv } });
  return { ...account, user: await account.api.get('/me') };
}

/** Opens `path` signed in as `account`, as after an earlier sign-in on this device. */
export async function openSignedIn(page: Page, account: Account, path = '/'): Promise<void> {
  const entries = {
    [USER_KEY]: JSON.stringify(account.user),
    [REFRESH_TOKEN_KEY]: account.refreshToken,
  };
  await page.addInitScript(
    ({ entries, markerKey }) => {
      if (location.protocol !== 'http:' || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'stored');
      Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
    },
    { entries, markerKey: `e2e.signIn.${account.user.id}` },
  );
  await page.goto(path);
}
