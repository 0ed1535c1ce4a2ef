import type { Page } from '@playwright/test';

/** Draws a 1600 × 1200 landscape in the given `hue`, as a file for a file chooser. */
export async function drawPhoto(page: Page, hue: number) {
  const dataUrl = await page.evaluate((skyHue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
    const context = canvas.getContext('2d')!;
    const sky = context.createLinearGradient(0, 0, 0, 900);
    sky.addColorStop(0, `hsl(${skyHue} 60% 45%)`);
    sky.addColorStop(1, `hsl(${skyHue} 80% 88%)`);
    context.fillStyle = sky;
    context.fillRect(0, 0, 1600, 1200);
    context.fillStyle = `hsl(${skyHue} 25% 28%)`;
    context.fill(new Path2D('M0 850L380 480L700 760L1100 380L1600 820V1200H0Z'));
    return canvas.toDataURL('image/png');
  }, hue);
  return {
    name: `photo-${hue}.png`,
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}
