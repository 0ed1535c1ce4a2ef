import { expect, test, type Page } from '@playwright/test';

import { findSeriousViolations } from './accessibility';

const ANIMATION_SETTLE_MS = 600;

/** Imitates the system text size. A phone caps titles and tab labels, which this does not. */
function scaleText(scale: number): void {
  const texts = Array.from(document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea'));
  const articleBody = document.querySelector('iframe')?.contentDocument?.body;
  const elements = [...texts, ...(articleBody ? [articleBody] : [])]
    .filter((element) => !element.dataset.isScaled && element.ariaHidden !== 'true')
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of elements) {
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = String(parseFloat(lineHeight) / parseFloat(fontSize));
  }
}

/** Saves `screenshots/<name>.<theme>.png`. With AXE set, serious violations fail the test. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  if (process.env.TEXT_SCALE) await page.evaluate(scaleText, Number(process.env.TEXT_SCALE));
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  const directory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
  await page.screenshot({ path: `${directory}/${name}.${test.info().project.name}.png` });
  if (process.env.AXE) expect.soft(await findSeriousViolations(page), name).toEqual([]);
}
