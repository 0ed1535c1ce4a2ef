import { createContext, use } from 'react';

import type { SettingsStore } from '@/lib/settings/settingsStore';

import type { DialogStore } from './dialogStore';
import type { ToastStore } from './toastStore';

export interface UiStores {
  settings: SettingsStore;
  dialogs: DialogStore;
  toasts: ToastStore;
}

export const UiContext = createContext<UiStores | null>(null);

export function useUiStores(): UiStores {
  const stores = use(UiContext);
  if (!stores) throw new Error('useUiStores requires a UiProvider ancestor.');
  return stores;
}
