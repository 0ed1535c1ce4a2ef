import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { range } from 'fontnik';

import { MAP_FONTS } from '../../src/lib/map/fonts';

const FONT_FILES: Record<keyof typeof MAP_FONTS, string> = {
  regular: '500Medium/NotoSans_500Medium.ttf',
  bold: '700Bold/NotoSans_700Bold.ttf',
  italic: '400Regular_Italic/NotoSans_400Regular_Italic.ttf',
};
const RANGE_SIZE = 256;
const RANGE_COUNT = 256;
/** Latin, IPA and modifier letters, combining marks, Latin Extended Additional, punctuation. */
const LATIN_RANGE_STARTS = new Set([0x0000, 0x0100, 0x0200, 0x0300, 0x1e00, 0x2000]);

const renderRange = promisify(range);

/**
 * Ranges of other scripts are written as empty files: MapLibre Native draws no label of a tile
 * while one of the tile's ranges fails to load.
 */
export async function buildGlyphs(): Promise<Record<string, Uint8Array>> {
  const files: Record<string, Uint8Array> = {};
  for (const [weight, fontStack] of Object.entries(MAP_FONTS)) {
    const fontFile = FONT_FILES[weight as keyof typeof MAP_FONTS];
    const font = await readFile(`node_modules/@expo-google-fonts/noto-sans/${fontFile}`);
    const starts = Array.from({ length: RANGE_COUNT }, (_, index) => index * RANGE_SIZE);
    const ranges = starts.map(async (start) => {
      const end = start + RANGE_SIZE - 1;
      const glyphs = LATIN_RANGE_STARTS.has(start)
        ? await renderRange({ font, start, end })
        : new Uint8Array();
      return [`glyphs/${fontStack.join(',')}/${start}-${end}.pbf`, glyphs] as const;
    });
    Object.assign(files, Object.fromEntries(await Promise.all(ranges)));
  }
  return files;
}
