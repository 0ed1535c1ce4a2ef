import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const ANIMATION_SETTLE_MS = 600;

/** Imitates the system text size. A phone caps titles and tab labels, which this does not. */
function scaleText(scale: number): void {
  const elements = Array.from(document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea'))
    .filter((element) => !element.dataset.isScaled && element.ariaHidden !== 'true')
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of elements) {
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // react-native-web removes the role of a modal that another modal covers, but not aria-modal.
  const axe = new AxeBuilder({ page }).exclude('[aria-modal]:not([role])');
  // axe cannot run in the article reader's iframe, which allows no scripts.
  axe.exclude('iframe');
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves `screenshots/<name>.<theme>.png`. With AXE set, serious violations fail the test. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  if (process.env.TEXT_SCALE) await page.evaluate(scaleText, Number(process.env.TEXT_SCALE));
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  const directory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
  await page.screenshot({ path: `${directory}/${name}.${test.info().project.name}.png` });
  if (process.env.AXE) expect.soft(await findSeriousViolations(page), name).toEqual([]);
}
