import { fillField, pressButton } from '../account/controls';
import { createAccount, openSignedIn } from '../support/accounts';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

for (const standing of ['free', 'expired'] as const) {
  test(`account standing: ${standing}`, async ({ page }) => {
    await openSignedIn(page, await createAccount(standing), '/account');
    await expect(page.getByText('0Services logged')).toBeVisible();
    await captureScreenshot(page, `account/${standing}`);
  });
}

test('a Pro account', async ({ page }) => {
  await openSignedIn(page, await createAccount('pro'), '/account');
  await expect(page.getByText('0Services logged')).toBeVisible();
  await captureScreenshot(page, 'account/pro');

  await pressButton(page, 'Edit display name');
  await captureScreenshot(page, 'account/display-name');
  await pressButton(page, 'Close');

  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'account/settings');
  await pressButton(page, 'Data sources and licenses');
  await captureScreenshot(page, 'account/sources');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureScreenshot(page, 'account/delete');

  await goOffline(page);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await captureScreenshot(page, 'account/delete-offline');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Garage' }).click();
  await pressButton(page, /^Odometer/);
  await fillField(page, 'Current reading', '42,000');
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, 'Sign out');
  await captureScreenshot(page, 'account/sign-out-pending');
});
