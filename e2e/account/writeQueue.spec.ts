import { fillTicket } from '../moderation/moderationDriver';
import { createAccount, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { pressButton } from './controls';

test('a ticket that meets a server error is sent again unaided, and once', async ({ page }) => {
  const account = await createAccount();
  let remainingFailureCount = 2;
  await page.route(`${API_URL}/tickets`, (route) =>
    route.request().method() === 'POST' && remainingFailureCount-- > 0
      ? route.fulfill({ status: 503, json: { code: 'unavailable', detail: '' } })
      : route.fallback(),
  );
  await openSignedIn(page, account, '/support');

  await fillTicket(page, 'Wrong height', 'The bridge is lower than shown.');
  await pressButton(page, 'Send');

  await expect(page.getByText('Open', { exact: true })).toBeVisible();
  expect((await account.api.get('/tickets')).results).toHaveLength(1);
});
