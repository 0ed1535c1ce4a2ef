import { useStore } from 'zustand';

import type { SettingsState } from '@/lib/settings/settingsStore';
import type { UnitSystem } from '@/lib/units';

import { useUiStores } from './UiContext';

export function useSettings<Selection>(selector: (state: SettingsState) => Selection): Selection {
  return useStore(useUiStores().settings, selector);
}

export function useUnitSystem(): UnitSystem {
  return useSettings((state) => state.unitSystem);
}
