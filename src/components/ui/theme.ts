import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type ColorScheme, type Palette } from '@/lib/theme';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

/** Provide `themes.dark` to keep a subtree dark in both colour schemes. */
export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. Call it at module level. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets: Partial<Record<ColorScheme, Styles>> = {};
  const getStyleSheet = (theme: Theme) =>
    (styleSheets[theme.scheme] ??= StyleSheet.create(defineStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
