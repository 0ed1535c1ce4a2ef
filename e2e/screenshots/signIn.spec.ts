import { fillField, pressButton } from '../account/controls';
import { createEmail } from '../support/accounts';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Roads that fit your rig.')).toBeVisible();
  await captureScreenshot(page, 'sign-in/email');

  await fillField(page, 'Email', 'sam@');
  await pressButton(page, 'Send code');
  await captureScreenshot(page, 'sign-in/invalid-email');

  await fillField(page, 'Email', createEmail());
  await pressButton(page, 'Send code');
  await fillField(page, 'Six-digit code', '204');
  await captureScreenshot(page, 'sign-in/code');

  await fillField(page, 'Six-digit code', '204816');
  await expect(page.getByText('Code invalid')).toBeVisible();
  await captureScreenshot(page, 'sign-in/code-invalid');

  await pressButton(page, 'Change email');
  await page.route(
    '**/auth/code',
    (route) =>
      route.fulfill({
        status: 429,
        headers: {
          'Retry-After': '1500',
          'Access-Control-Allow-Origin': '*',
          'Access-Control-Expose-Headers': 'Retry-After',
        },
        json: { code: 'throttled', detail: 'Request was throttled.' },
      }),
    { times: 1 },
  );
  await pressButton(page, 'Send code');
  await expect(page.getByText('Too many tries')).toBeVisible();
  await captureScreenshot(page, 'sign-in/throttled');

  await goOffline(page);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Can’t reach Rigway')).toBeVisible();
  await captureScreenshot(page, 'sign-in/unreachable');
});
