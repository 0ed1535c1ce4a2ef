import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { SettingsStore } from '@/lib/settings/settingsStore';

import { DialogHost } from './DialogHost';
import { createDialogStore } from './dialogStore';
import { ThemeContext, themes } from './theme';
import { ToastHost } from './ToastHost';
import { createToastStore } from './toastStore';
import { UiContext } from './UiContext';

interface UiProviderProps {
  settings: SettingsStore;
  children: ReactNode;
}

export function UiProvider({ settings, children }: UiProviderProps) {
  const stores = useMemo(
    () => ({ settings, dialogs: createDialogStore(), toasts: createToastStore() }),
    [settings],
  );
  const themePreference = useStore(settings, (state) => state.themePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themePreference === 'system' ? systemScheme : themePreference;

  return (
    <UiContext value={stores}>
      <ThemeContext value={themes[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
        <ToastHost />
        <DialogHost />
      </ThemeContext>
    </UiContext>
  );
}
