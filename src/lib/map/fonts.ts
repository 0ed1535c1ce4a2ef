/** The `text-font` values for which the app bundles glyphs. */
export const MAP_FONTS = {
  regular: ['NotoSans-Medium'],
  bold: ['NotoSans-Bold'],
  italic: ['NotoSans-Italic'],
};
