import { useLayoutEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { MAP_PALETTES } from '@/lib/map/palette';
import {
  floatingShadow,
  palettes,
  radii,
  spacing,
  typography,
  type ColorScheme,
} from '@/lib/theme';

import { settings } from './browser';

const SYSTEM_FONTS = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif';
const ROOT_FONT_SIZE = 16;
const darkModeQuery = matchMedia('(prefers-color-scheme: dark)');

function subscribeToDarkMode(listener: () => void) {
  darkModeQuery.addEventListener('change', listener);
  return () => darkModeQuery.removeEventListener('change', listener);
}

export function useColorScheme(): ColorScheme {
  const preference = useStore(settings, (state) => state.themePreference);
  const isSystemDark = useSyncExternalStore(subscribeToDarkMode, () => darkModeQuery.matches);
  if (preference !== 'system') return preference;
  return isSystemDark ? 'dark' : 'light';
}

function setVariables<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): void {
  for (const [name, value] of Object.entries(tokens)) {
    document.documentElement.style.setProperty(`--${prefix}-${name}`, formatValue(value));
  }
}

function formatFont(style: (typeof typography)[keyof typeof typography]): string {
  const size = `${style.fontSize / ROOT_FONT_SIZE}rem/${style.lineHeight / style.fontSize}`;
  return 'fontFamily' in style
    ? `${size} ${style.fontFamily}, ${SYSTEM_FONTS}`
    : `${style.fontWeight} ${size} ${SYSTEM_FONTS}`;
}

/** Publishes the app's design tokens as CSS variables. */
export function useThemeVariables(): void {
  const scheme = useColorScheme();
  useLayoutEffect(() => {
    document.documentElement.style.colorScheme = scheme;
    setVariables('color', { ...palettes[scheme], earth: MAP_PALETTES[scheme].earth });
    setVariables('space', spacing, (value) => `${value}px`);
    setVariables('radius', radii, (value) => `${value}px`);
    setVariables('font', typography, formatFont);
    setVariables('shadow', { floating: floatingShadow });
  }, [scheme]);
}
