import { buildLog, buildTask } from '../../test/fakes/api/maintenance';
import { pressButton } from '../account/controls';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { stubResponse } from './responses';

const MAX_RENDERED_ROW_COUNT = 40;

test('500 tasks and 5,000 services render only the rows near the screen', async ({ page }) => {
  const account = await createAccount();
  const rvId = account.user.activeRvId!;
  const tasks = Array.from({ length: 500 }, (_, index) => buildTask({ id: `task-${index}`, rvId }));
  const logs = Array.from({ length: 5000 }, (_, index) =>
    buildLog({ id: `log-${index}`, taskId: `task-${index % 500}`, rvId }),
  );
  await stubResponse(page, '/maintenance-tasks', { json: { results: tasks, next: null } });
  await stubResponse(page, '/service-logs', { json: { results: logs, next: null } });

  await openSignedIn(page, account, '/garage');
  await expect(page.getByRole('tab', { name: 'Garage, 500 due' })).toBeVisible();
  await expect(page.getByTestId('task-card').first()).toBeVisible();
  expect(await page.getByTestId('task-card').count()).toBeLessThan(MAX_RENDERED_ROW_COUNT);

  await pressButton(page, /^Service history/);
  await expect(page.getByTestId('service-log').first()).toBeVisible();
  expect(await page.getByTestId('service-log').count()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});
