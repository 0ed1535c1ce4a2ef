import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openPreview, pressStart } from './drive';
import { acceptFirstDriveNotice, driveRoute, getSpokenPrompts } from './simulator';

test.skip(
  !process.env.REGION_FILE?.includes('brattleboro'),
  'REGION_FILE is not brattleboro-vermont.osm.pbf',
);

test('a 13′4″ RV is guided by voice around the West Dummerston covered bridge', async ({
  page,
}) => {
  const rv = { heightM: 4.064, lengthM: 12.8, weightKg: 10_886 };
  const origin = { lat: 42.929138, lng: -72.612858 };
  const destination = { lat: 42.934782, lng: -72.578525, label: 'Dummerston Center' };
  const plan = await openPreview(page, await createAccount('free', { rv }), origin, destination);
  await expect(page.getByText(/Avoids 11′0″ bridge/)).toBeVisible();

  await pressStart(page);
  await acceptFirstDriveNotice(page);
  await driveRoute(page);

  await expect(page.getByText('You’ve arrived')).toBeVisible({ timeout: 150_000 });
  const prompts = await getSpokenPrompts(page);
  console.log(prompts.join('\n'));
  expect(plan.route.distanceM).toBeGreaterThan(18_000);
  expect(prompts.length).toBeGreaterThan(plan.steps.length);
  expect(prompts).not.toContain('Rerouting.');
  expect(prompts.at(-1)).toBe('You have arrived at Dummerston Center.');
});
