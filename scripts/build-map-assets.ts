/** Builds the archive of glyphs, sprite and outlines that the app and the planner bundle. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { zipSync } from 'fflate';

import { buildGlyphs } from './mapAssets/glyphs';
import { buildOutlines } from './mapAssets/outlines';
import { buildSprite } from './mapAssets/sprite';

const ASSET_DIRECTORY = path.resolve('assets/map');
const OUTPUT_PATH = path.join(ASSET_DIRECTORY, 'generated/map-assets.zip');
// A fixed date gives equal archives for equal input, so that phones do not unpack them again.
const FILE_DATE = new Date(2020, 0, 1);

async function buildMapAssets() {
  const files = {
    ...(await buildGlyphs()),
    ...(await buildSprite(path.join(ASSET_DIRECTORY, 'sprites'))),
    ...buildOutlines(),
  };
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, zipSync(files, { mtime: FILE_DATE }));
}

void buildMapAssets();
