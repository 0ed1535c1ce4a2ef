import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

async function analyzePage(page: Page): Promise<string[]> {
  // react-native-web removes the role of a modal that another modal covers, but not aria-modal.
  const axe = new AxeBuilder({ page }).exclude('[aria-modal]:not([role])').exclude('iframe');
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** axe cannot run in the article reader's iframe, which allows no scripts, so it gets a copy. */
async function analyzeDocument(page: Page, html: string): Promise<string[]> {
  const copy = await page.context().newPage();
  await copy.setContent(html);
  const violations = await analyzePage(copy);
  await copy.close();
  return violations;
}

/** Returns axe's serious and critical violations in `page` and in its inline frames. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const violations = await analyzePage(page);
  for (const frame of await page.locator('iframe[srcdoc]').all()) {
    violations.push(...(await analyzeDocument(page, (await frame.getAttribute('srcdoc'))!)));
  }
  return violations;
}
