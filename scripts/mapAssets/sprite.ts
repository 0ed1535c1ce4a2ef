import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

/** MapLibre requests `sprite` or `sprite@2x` by screen density, and honours any `pixelRatio`. */
const PIXEL_RATIOS = { sprite: 1, 'sprite@2x': 3 };
/** The distance field encoding that MapLibre's shaders expect. */
const SDF_RADIUS_DP = 8;
const SDF_CUTOFF = 0.25;
const SVG_DENSITY_DPI = 72;
const GAP_PX = 2;

/** Replaces each RGBA pixel's alpha with its signed distance from the shape's outline. */
function convertToDistanceField(rgba: Buffer, width: number, radiusPx: number) {
  const pixels = Array.from({ length: rgba.length / 4 }, (_, index) => ({
    x: index % width,
    y: Math.floor(index / width),
    coverage: rgba.readUInt8(index * 4 + 3) / 255,
  }));
  const outline = pixels.filter(({ coverage }, index) =>
    [-width, -1, 1, width].some((step) => coverage > 0 && pixels[index + step]?.coverage === 0),
  );
  pixels.forEach(({ x, y, coverage }, index) => {
    const sign = coverage >= 0.5 ? -1 : 1;
    const distances = outline.map(
      (edge) => Math.hypot(edge.x - x, edge.y - y) + sign * (0.5 - edge.coverage),
    );
    const value = 1 - SDF_CUTOFF - (sign * Math.min(...distances)) / radiusPx;
    rgba.set([0, 0, 0, Math.max(0, Math.min(value, 1)) * 255], index * 4);
  });
}

async function renderImage(svg: string, isSdf: boolean, pixelRatio: number) {
  const { data, info } = await sharp(Buffer.from(svg), { density: SVG_DENSITY_DPI * pixelRatio })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  if (isSdf) {
    convertToDistanceField(data, width, SDF_RADIUS_DP * pixelRatio);
  }
  return { data, width, height };
}

/** An SVG with `data-stretch-inset` stretches horizontally between its two insets. */
function describeStretch(svg: string, width: number, height: number, pixelRatio: number) {
  const inset = Number(/data-stretch-inset="(\d+)"/.exec(svg)?.[1]) * pixelRatio;
  return inset
    ? { stretchX: [[inset, width - inset]], content: [inset, 0, width - inset, height] }
    : {};
}

/** Stacks the images in one column. */
async function buildSheet(directory: string, pixelRatio: number) {
  const index: Record<string, object> = {};
  const overlays = [];
  const size = { width: 0, height: 0 };
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.svg'))) {
    const svg = readFileSync(path.join(directory, fileName), 'utf8');
    const sdf = fileName.endsWith('.sdf.svg');
    const { data, width, height } = await renderImage(svg, sdf, pixelRatio);
    const y = size.height;
    index[fileName.replace(/(\.sdf)?\.svg$/, '')] = {
      x: 0,
      y,
      width,
      height,
      pixelRatio,
      sdf,
      ...describeStretch(svg, width, height, pixelRatio),
    };
    overlays.push({ input: data, raw: { width, height, channels: 4 as const }, left: 0, top: y });
    size.width = Math.max(size.width, width);
    size.height += height + GAP_PX;
  }
  const sheet = sharp({ create: { ...size, channels: 4, background: 'transparent' } });
  return {
    png: await sheet.composite(overlays).png().toBuffer(),
    json: Buffer.from(JSON.stringify(index)),
  };
}

/** Every `<name>.svg` in `directory` becomes an image; `<name>.sdf.svg` is recolourable. */
export async function buildSprite(directory: string): Promise<Record<string, Uint8Array>> {
  const files: Record<string, Uint8Array> = {};
  for (const [baseName, pixelRatio] of Object.entries(PIXEL_RATIOS)) {
    const { png, json } = await buildSheet(directory, pixelRatio);
    files[`${baseName}.png`] = png;
    files[`${baseName}.json`] = json;
  }
  return files;
}
