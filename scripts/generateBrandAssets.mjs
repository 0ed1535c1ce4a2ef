// Renders the app icon, Android adaptive icon, splash image and favicon from assets/brand/mark.json.
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const brandDirectory = new URL('../assets/brand/', import.meta.url);
const mark = JSON.parse(await readFile(new URL('mark.json', brandDirectory), 'utf8'));

// `markScale` 0.52 keeps the mark inside the circle that Android's launcher masks leave visible.
const images = [
  { fileName: 'icon.png', pixelSize: 1024, markScale: 0.8, isOpaque: true },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, markScale: 0.52, isOpaque: false },
  { fileName: 'splash-icon.png', pixelSize: 1024, markScale: 0.6, isOpaque: false },
  { fileName: 'favicon.png', pixelSize: 64, markScale: 0.9, isOpaque: true },
];

function createSvg({ pixelSize, markScale }) {
  const extent = mark.viewBoxSize / markScale;
  const origin = (mark.viewBoxSize - extent) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${origin} ${origin} ${extent} ${extent}">
    <path d="${mark.archPath}${mark.motorhomePath}" fill="${mark.foreground}" fill-rule="evenodd"/>
  </svg>`;
}

for (const image of images) {
  await sharp(Buffer.from(createSvg(image)))
    .flatten(image.isOpaque && { background: mark.background })
    .toFile(fileURLToPath(new URL(image.fileName, brandDirectory)));
}
