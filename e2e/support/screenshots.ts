import { expect, test, type Page } from '@playwright/test';

import { findSeriousViolations } from './accessibility';
import { scaleText } from './textScale';

const ANIMATION_SETTLE_MS = 600;

/** Saves `screenshots/<name>.<theme>.png`. With AXE set, serious violations fail the test. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  await scaleText(page);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  const directory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
  await page.screenshot({ path: `${directory}/${name}.${test.info().project.name}.png` });
  if (process.env.AXE) expect.soft(await findSeriousViolations(page), name).toEqual([]);
}
