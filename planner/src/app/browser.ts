/** The objects that live as long as the page. */
import { v4 } from 'uuid';
import { useStore } from 'zustand';

import { createConnection } from '@/lib/api/connection';
import type { SecureStore } from '@/lib/services/keyValueStore';
import { createSettingsStore } from '@/lib/settings/settingsStore';

const storage: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** The API serves the planner, so they share an origin. */
export const API_BASE_URL = location.origin;

export const connection = createConnection({
  apiBaseUrl: API_BASE_URL,
  keyValueStore: storage,
  secureStore: storage,
});
export const { api } = connection;

export const settings = createSettingsStore(storage);

export function useUnitSystem() {
  return useStore(settings, (state) => state.unitSystem);
}

export function downloadTextFile(fileName: string, text: string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** `crypto.randomUUID` is absent over plain HTTP, as on a LAN address in development. */
export const createUuid = (): string => v4();
