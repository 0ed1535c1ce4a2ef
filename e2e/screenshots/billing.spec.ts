import { FORCED_OUTCOME_KEY } from '../../dev/fakeBilling';
import { createAccount, openSignedIn } from '../support/accounts';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

test('purchase outcomes', async ({ page }) => {
  const buyButton = page.getByRole('button', { name: /^Get Pro/ });
  await openSignedIn(page, await createAccount(), '/upgrade');
  await buyButton.waitFor();
  await captureScreenshot(page, 'billing/offer');

  for (const outcome of ['cancelled', 'pending', 'failed']) {
    await page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [FORCED_OUTCOME_KEY, outcome],
    );
    await buyButton.click();
    await captureScreenshot(page, `billing/${outcome}`);
  }

  await page.evaluate((key) => localStorage.removeItem(key), FORCED_OUTCOME_KEY);
  await buyButton.click();
  await expect(page.getByText(/Pro is active until/)).toBeVisible();
  await captureScreenshot(page, 'billing/member');
});

test('expired, unavailable and offline', async ({ page }) => {
  await page.addInitScript((key) => localStorage.setItem(key, 'unavailable'), FORCED_OUTCOME_KEY);
  await openSignedIn(page, await createAccount('expired'), '/upgrade');
  await expect(page.getByText('Pro isn’t on sale in this version')).toBeVisible();
  await captureScreenshot(page, 'billing/expired-unavailable');

  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Prices didn’t load')).toBeVisible();
  await captureScreenshot(page, 'billing/offline');
});
