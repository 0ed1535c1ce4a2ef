export type ColorScheme = 'light' | 'dark';

const lightPalette = {
  background: '#F7F8F6',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#F0F2EF',
  surfacePressed: '#E8EBE8',
  text: '#111412',
  textSecondary: '#4F5752',
  textMuted: '#626B65',
  border: '#DEE2DF',
  borderStrong: '#C8CEC9',
  /** Outlines a control over the map, where a shadow does not show in the dark theme. */
  floatingBorder: '#DEE2DF',
  accent: '#AD5A33',
  accentPressed: '#984F2F',
  onAccent: '#FFFFFF',
  accentText: '#984F2F',
  accentTint: '#F5E9E2',
  successText: '#087A4C',
  successTint: '#E2F3EA',
  warningText: '#785400',
  warningTint: '#FFF4D6',
  errorText: '#A4261C',
  errorTint: '#FDE9E7',
  errorFill: '#B3261E',
  skeleton: '#E5E8E5',
  scrim: 'rgba(12, 14, 13, 0.55)',
  inverseSurface: '#1B1F1C',
  onInverse: '#F7F8F6',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;

const darkPalette: Palette = {
  background: '#0C0E0D',
  surface: '#141715',
  surfaceRaised: '#1B1F1C',
  surfaceMuted: '#202521',
  surfacePressed: '#292F2A',
  text: '#F7F8F6',
  textSecondary: '#C4CAC5',
  textMuted: '#A4ADA6',
  border: '#343A35',
  borderStrong: '#4B534D',
  floatingBorder: '#5C665E',
  accent: '#AD5A33',
  accentPressed: '#984F2F',
  onAccent: '#FFFFFF',
  accentText: '#E4A17F',
  accentTint: '#382219',
  successText: '#3BCF8E',
  successTint: '#12291E',
  warningText: '#E7BD62',
  warningTint: '#2E260F',
  errorText: '#E49A94',
  errorTint: '#351816',
  errorFill: '#B3261E',
  skeleton: '#252A26',
  scrim: 'rgba(0, 0, 0, 0.66)',
  inverseSurface: '#343A35',
  onInverse: '#F7F8F6',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

export interface ToneColors {
  foreground: string;
  background: string;
}

export function getToneColors(colors: Palette, tone: Tone): ToneColors {
  return tone === 'neutral'
    ? { foreground: colors.textSecondary, background: colors.surfaceMuted }
    : { foreground: colors[`${tone}Text`], background: colors[`${tone}Tint`] };
}
