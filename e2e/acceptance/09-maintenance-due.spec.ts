import { fillField, pressButton } from '../account/controls';
import { getPastDate } from '../maintenance/tasks';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('a 90-day task last done 100 days ago is Due, and OK after a service', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/garage');
  await pressButton(page, 'Add task');
  await fillField(page, 'Name', 'Inspect roof seals');
  await fillField(page, 'Time interval', '90');
  await pressButton(page, /^Last done/);
  await fillField(page, 'Last done', getPastDate(100));
  await pressButton(page, 'Save task');

  const taskCard = page.getByTestId('task-card');
  await expect(taskCard.getByText('Due', { exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Garage, 1 due' })).toBeVisible();

  await pressButton(page, 'Log a service: Inspect roof seals');
  await pressButton(page, 'Save service');

  await expect(taskCard.getByText('OK', { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await account.api.get('/maintenance-tasks')).results)
    .toMatchObject([{ lastDoneAt: getPastDate(0) }]);
});
