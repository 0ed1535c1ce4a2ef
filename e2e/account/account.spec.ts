import { addTask } from '../maintenance/tasks';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { pressButton, signIn } from './controls';

test('the next user of a phone sees nothing of the first', async ({ page }) => {
  const firstAccount = await createAccount('free', { rv: { name: 'First rig' } });
  const secondAccount = await createAccount('free', { rv: { name: 'Second rig' } });
  await addTask(firstAccount, { name: 'First task' });
  await openSignedIn(page, firstAccount, '/garage');
  await expect(page.getByText('First task')).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, secondAccount.user.email);
  await page.getByRole('tab', { name: 'Garage' }).click();

  await expect(page.getByText('Stay ahead of repairs')).toBeVisible();
  await expect(page.getByText(/First (rig|task)/)).toHaveCount(0);
});

test('deleting the account signs out and leaves no data to sign back in to', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/account');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await signIn(page, account.user.email);

  await expect(page.getByRole('heading', { name: 'Set up your RV' })).toBeVisible();
});

test('the unit setting survives a restart', async ({ page }) => {
  await openSignedIn(page, await createAccount(), '/account');

  await page.getByRole('radio', { name: 'Metric' }).click();
  await page.goto('/garage');

  await expect(page.getByText('9,000 kg')).toBeVisible();
});
