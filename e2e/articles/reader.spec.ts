import { findSeriousViolations } from '../support/accessibility';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 320, height: 640 } });

test.beforeEach(async ({ page }) => {
  const account = await createAccount();
  const { results } = await account.api.get('/articles', { query: { search: 'house batteries' } });
  const article = results.find(({ title }) => title.includes('house batteries'))!;
  await openSignedIn(page, account, `/articles/${article.id}`);
  await page.frameLocator('iframe').getByRole('table').waitFor();
});

test('a four-column table splits no word on a narrow phone', async ({ page }) => {
  const cell = page.frameLocator('iframe').getByRole('cell', { name: 'Thousands' });

  const lineCount = await cell.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getClientRects().length;
  });

  expect(lineCount).toBe(1);
});

test('an article has no serious accessibility violation', async ({ page }) => {
  expect(await findSeriousViolations(page)).toEqual([]);
});
