import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { User } from '@/lib/api/types';
import type { App } from '@/lib/app';
import type { Runtime } from '@/lib/runtime';
import type { Services } from '@/lib/services';
import { hasActivePro } from '@/lib/session/membership';

export const RuntimeContext = createContext<Runtime | null>(null);
export const AppContext = createContext<App | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

/** The signed-in user's App. Every screen but sign-in has one. */
export function useApp(): App {
  const app = use(AppContext);
  if (app === null) throw new Error('useApp was called while no user is signed in');
  return app;
}

export function useUser(): User {
  const app = useApp();
  return useStore(app.session.store, app.getUser);
}

export function useIsPro(): boolean {
  return hasActivePro(useUser());
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity.store, (state) => state.isOnline);
}
