import { fillField, pressButton } from '../account/controls';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { addTask } from './tasks';

test('a 5,000 mi task is OK, then soon from 4,500 mi, then due from 5,000 mi', async ({ page }) => {
  const account = await createAccount('free', { rv: { odometerKm: 0 } });
  await addTask(account, { intervalDays: null, intervalKm: 8047, lastOdometerKm: 0 });
  await openSignedIn(page, account, '/garage');

  for (const [reading, expectedStatus] of [
    ['4,499', 'OK'],
    ['4,500', 'Soon'],
    ['5,000', 'Due'],
  ]) {
    await pressButton(page, /^Odometer/);
    await fillField(page, 'Current reading', reading);
    await pressButton(page, 'Save');

    await expect(page.getByText(`${reading} mi`, { exact: true })).toBeVisible();
    await expect(
      page.getByTestId('task-card').getByText(expectedStatus, { exact: true }),
    ).toBeVisible();
  }
});
