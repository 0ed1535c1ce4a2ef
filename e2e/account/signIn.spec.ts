import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { signIn } from './controls';

test('a user who has an RV signs in to the map', async ({ page }) => {
  const { user } = await createAccount();
  await page.goto('/');

  await signIn(page, user.email);

  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
});
