import locations from '../../dev/demo-locations.json';
import { setLocation } from '../guidance/simulator';
import { measureDistanceToDrawnRoute } from '../map/mapDriver';
import { getRoutePreviewPath } from '../routes/routePreview';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

const { juniperFlats, lowBridge, parkPastLowBridge } = locations;

test.beforeEach(({ page }) => setLocation(page, juniperFlats));

test('a 3.8 m RV is routed around the 3.5 m bridge, without a warning', async ({ page }) => {
  await openSignedIn(page, await createAccount('free', { rv: { heightM: 3.8 } }));

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('textbox').fill('cottonwood creek');
  await page.getByRole('button', { name: parkPastLowBridge.label }).last().click();
  await page.getByRole('button', { name: /^Navigate/ }).click();

  await expect(page.getByText(/^Avoids 11′5″ .* on Old Mill Road, \+\d+ min$/)).toBeVisible();
  await expect(page.getByTestId('route-warning')).toHaveCount(0);
  expect(await measureDistanceToDrawnRoute(page, lowBridge)).toBeGreaterThan(500);
});

test('a 3.0 m RV takes the shortest path, under the bridge', async ({ page }) => {
  const account = await createAccount('free', { rv: { heightM: 3 } });

  await openSignedIn(page, account, getRoutePreviewPath(parkPastLowBridge));

  expect(await measureDistanceToDrawnRoute(page, lowBridge)).toBeLessThan(100);
});
