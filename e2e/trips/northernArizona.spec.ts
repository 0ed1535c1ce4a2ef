import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';
import {
  addStopBySearch,
  clickButton,
  openPlanner,
  waitForPlannerMap,
  waitUntilRouted,
} from './tripsDriver';

test.skip(
  !process.env.REGION_FILE?.includes('northern-arizona'),
  'REGION_FILE is not northern-arizona',
);

test('a new member plans three days from Kingman to Winslow', async ({ page }) => {
  const rv = { heightM: 4.064, lengthM: 12.8, weightKg: 10_886 };
  await openPlanner(page, await createAccount('pro', { rv }));

  await clickButton(page, 'New trip');
  for (const town of ['Kingman', 'Prescott', 'Sedona', 'Winslow'])
    await addStopBySearch(page, town);
  await clickButton(page, 'Add a night at Prescott, AZ');
  await clickButton(page, 'Add a night at Sedona, AZ');
  await page.getByLabel('Start date').fill('2027-04-09');
  await waitUntilRouted(page);

  await expect(page.getByLabel('Trip name')).toHaveValue('Kingman to Winslow');
  await expect(page.getByRole('heading', { name: /^Day \d/ })).toHaveText([
    'Day 1 · Fri, Apr 9',
    'Day 2 · Sat, Apr 10',
    'Day 3 · Sun, Apr 11',
  ]);
  await expect(page.getByText(/^Avoids steep, winding pass/).first()).toBeVisible();
  await expect(page.getByText(/^Unpaved road/)).toHaveCount(0);
  await waitForPlannerMap(page);
  await captureScreenshot(page, 'planner/northern-arizona');

  await page.getByLabel('Daily limit').selectOption({ label: '2 hr' });
  await expect(page.getByRole('button', { name: /^Stay a night at/ }).first()).toBeVisible();
  await captureScreenshot(page, 'planner/northern-arizona-overrun');
});
