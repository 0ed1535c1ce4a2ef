export const fontFamilies = {
  condensed: 'BarlowCondensed_600SemiBold',
  condensedBold: 'BarlowCondensed_700Bold',
} as const;

/** Condensed variants set no `fontWeight`: Android would substitute the system font. */
export const typography = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '800', letterSpacing: -0.6 },
  page: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  hero: { fontSize: 38, lineHeight: 42, fontFamily: fontFamilies.condensedBold },
  sheet: { fontSize: 26, lineHeight: 31, fontFamily: fontFamilies.condensedBold },
  figure: { fontSize: 26, lineHeight: 31, fontFamily: fontFamilies.condensed },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  card: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  support: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  eyebrow: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  meta: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
} as const;

export type TextVariant = keyof typeof typography;

/** The largest system text scale that layouts support. */
export const MAX_FONT_SCALE = 2;

/** The limit in a bar that is pinned beside scrolling content. */
export const MAX_PINNED_FONT_SCALE = 1.5;

/** The limit in a panel over the map, which must leave the map visible. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;

const MAX_TITLE_FONT_SCALE = 1.5;

/** Titles grow less than running text, as they do in the platforms' own apps. */
export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize > typography.section.fontSize
    ? MAX_TITLE_FONT_SCALE
    : MAX_FONT_SCALE;
}
