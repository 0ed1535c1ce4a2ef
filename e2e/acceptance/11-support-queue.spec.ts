import { locateButton } from '../campgrounds/directoryDriver';
import { fillTicket } from '../moderation/moderationDriver';
import { createAccount, openSignedIn } from '../support/accounts';
import { goOffline, goOnline } from '../support/connection';
import { expect, test } from '../support/fixtures';

test('a ticket sent offline shows Queued, then Open after reconnecting', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/support');
  await expect(page.getByText('How can we help?')).toBeVisible();
  await goOffline(page);

  await fillTicket(page, 'Gate code', 'The park’s gate code was not in the listing.');
  await locateButton(page, 'Send').click();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();

  await goOnline(page);
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
  const { results } = await account.api.get('/tickets');
  expect(results).toMatchObject([{ subject: 'Gate code', state: 'open' }]);
});
