import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { ColorScheme } from '@/lib/theme';
import type { UnitSystem } from '@/lib/units';

export type ThemePreference = ColorScheme | 'system';

export interface SettingsState {
  unitSystem: UnitSystem;
  themePreference: ThemePreference;
  setUnitSystem: (unitSystem: UnitSystem) => void;
  setThemePreference: (themePreference: ThemePreference) => void;
}

/** Creates the device-wide display settings. Await `persist.rehydrate()` before the first render. */
export function createSettingsStore(storage: StateStorage) {
  return createStore<SettingsState>()(
    persist(
      (set) => ({
        unitSystem: 'imperial',
        themePreference: 'system',
        setUnitSystem: (unitSystem) => set({ unitSystem }),
        setThemePreference: (themePreference) => set({ themePreference }),
      }),
      { name: 'settings', storage: createJSONStorage(() => storage), skipHydration: true },
    ),
  );
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
