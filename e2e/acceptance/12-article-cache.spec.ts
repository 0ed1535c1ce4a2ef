import { createAccount, openSignedIn } from '../support/accounts';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';

test('an opened article renders from the cache offline, with its image', async ({ page }) => {
  const article = page.frameLocator('iframe');
  await openSignedIn(page, await createAccount(), '/articles');
  await page.getByRole('button', { name: /true height/ }).click();
  await expect(article.getByText('Take the measurement')).toBeVisible();

  await goOffline(page);
  await page.goto('/articles');
  await page.getByRole('button', { name: /true height/ }).click();

  await expect(article.getByText('Take the measurement')).toBeVisible();
  await expect(article.getByAltText(/level board/)).not.toHaveJSProperty('naturalWidth', 0);
  await expect(page.getByText('Offline', { exact: false }).last()).toBeVisible();
});
