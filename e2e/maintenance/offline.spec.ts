import { readFile } from 'node:fs/promises';

import { fillField, pressButton } from '../account/controls';
import { createAccount, openAccount, openSignedIn } from '../support/accounts';
import { goOffline, goOnline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { addLog, addTask } from './tasks';

test('a task created, edited and logged offline survives a restart and replays in order', async ({
  page,
}) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/garage');
  await expect(page.getByText('Stay ahead of repairs')).toBeVisible();
  await goOffline(page);

  await pressButton(page, 'Add task');
  await fillField(page, 'Name', 'Roof');
  await fillField(page, 'Time interval', '90');
  await pressButton(page, 'Save task');
  await pressButton(page, /^Roof/);
  await pressButton(page, 'Edit task');
  await fillField(page, 'Name', 'Roof seals');
  await pressButton(page, 'Save task');
  await pressButton(page, 'Log a service');
  await fillField(page, 'Cost (optional)', '$28.99');
  await pressButton(page, 'Save service');
  await expect(page.getByTestId('service-log')).toContainText('$28.99');
  await page.goto('/garage');
  await expect(page.getByTestId('task-card')).toContainText(/Roof seals.*Pending/);

  await goOnline(page);

  await expect(page.getByTestId('task-card')).not.toContainText('Pending');
  const [task] = (await account.api.get('/maintenance-tasks')).results;
  expect(task.name).toBe('Roof seals');
  expect((await account.api.get('/service-logs')).results).toMatchObject([
    { taskId: task.id, costCents: 2899 },
  ]);
});

test('a service logged on each of two devices keeps both', async ({ page }) => {
  const account = await createAccount();
  const task = await addTask(account);
  await openSignedIn(page, account, `/maintenance/${task.id}`);
  await pressButton(page, 'Log a service');
  await goOffline(page);
  await fillField(page, 'Notes (optional)', 'First phone');
  await pressButton(page, 'Save service');
  await addLog(await openAccount(account.user.email), task, { notes: 'Second phone' });

  await goOnline(page);

  await expect(page.getByTestId('service-log')).toHaveText([/First phone/, /Second phone/]);
});

test('the history exports to CSV without signal', async ({ page }) => {
  const account = await createAccount();
  const task = await addTask(account);
  await addLog(account, task, { costCents: 2899, notes: '=1+1' });
  await openSignedIn(page, account, `/maintenance/history?rvId=${task.rvId}`);
  await expect(page.getByTestId('service-log')).toBeVisible();
  await goOffline(page);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export as CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `${task.lastDoneAt},"Inspect roof seals",,28.99,"'=1+1"`,
  );
});
