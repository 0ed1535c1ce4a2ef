import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('a free user who opens Trips sees the upgrade screen', async ({ page }) => {
  await openSignedIn(page, await createAccount('free'));

  await page.getByRole('tab', { name: 'Trips' }).click();

  await expect(page.getByRole('button', { name: /^Get Pro/ })).toBeVisible();
});
