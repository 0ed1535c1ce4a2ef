import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const ANIMATION_SETTLE_MS = 600;

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves `screenshots/<name>.<theme>.png`. With AXE set, serious violations fail the test. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  const directory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
  await page.screenshot({ path: `${directory}/${name}.${test.info().project.name}.png` });
  if (process.env.AXE) expect.soft(await findSeriousViolations(page), name).toEqual([]);
}
