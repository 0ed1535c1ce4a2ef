import { findSeriousViolations } from '../support/accessibility';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 320, height: 640 } });

/** Runs in the page. Returns the words of `table` that are drawn on more than one line. */
function findSplitWords(table: HTMLElement): string[] {
  const splitWords: string[] = [];
  const walker = document.createTreeWalker(table, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const { 0: word, index } of node.textContent!.matchAll(/\w+/g)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) splitWords.push(word);
    }
  }
  return splitWords;
}

for (const titlePart of ['house batteries', 'Surge protector']) {
  test.describe(titlePart, () => {
    test.beforeEach(async ({ page }) => {
      await openSignedIn(page, await createAccount(), '/articles');
      await page.getByLabel('Search articles').fill(titlePart);
      await page.getByRole('button', { name: titlePart }).click();
      await page.frameLocator('iframe').getByRole('table').waitFor();
    });

    test('its table splits no word on a narrow phone', async ({ page }) => {
      const table = page.frameLocator('iframe').getByRole('table');

      expect(await table.evaluate(findSplitWords)).toEqual([]);
    });

    test('it has no serious accessibility violation', async ({ page }) => {
      expect(await findSeriousViolations(page)).toEqual([]);
    });
  });
}
