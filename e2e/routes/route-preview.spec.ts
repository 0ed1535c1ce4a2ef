import locations from '../../dev/demo-locations.json';
import { setLocation } from '../guidance/simulator';
import { getOverlayFeatures, getRenderedLabels, jumpMapTo, longPressMapAt } from '../map/mapDriver';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { getRoutePreviewPath } from './routePreview';

const { juniperFlats, nearbyPark, lowBridge, parkBehindLowBridge, parkByInterstate } = locations;

test.beforeEach(({ page }) => setLocation(page, juniperFlats));

test('a long press picks a destination', async ({ page }) => {
  await openSignedIn(page, await createAccount());
  await jumpMapTo(page, nearbyPark, 13);

  await longPressMapAt(page, nearbyPark);
  await page.getByRole('button', { name: 'Navigate here' }).click();

  await expect(page.getByText('To Dropped pin')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeEnabled();
});

test('without a safe route, the limiting restriction is named and marked', async ({ page }) => {
  await openSignedIn(page, await createAccount(), getRoutePreviewPath(parkBehindLowBridge));

  await expect(page.getByText('No RV-safe route found')).toBeVisible();
  await expect(page.getByText(/^10′6″ .* on Trestle Canyon Road$/)).toBeVisible();
  await expect.poll(() => getRenderedLabels(page)).toContain('10′6″');
});

test('avoiding highways changes the directions', async ({ page }) => {
  await openSignedIn(page, await createAccount(), getRoutePreviewPath(parkByInterstate));
  await expect(page.getByText(/exit 129/i)).toBeAttached();

  await page.getByRole('checkbox', { name: 'No highways' }).click();

  await expect(page.getByText(/exit 129/i)).not.toBeAttached();
  await expect(page.getByTestId('route-summary')).toBeAttached();
});

test('a limit that the RV exceeds is marked from zoom 12', async ({ page }) => {
  await openSignedIn(page, await createAccount());

  await jumpMapTo(page, lowBridge, 12);
  await expect.poll(() => getRenderedLabels(page)).toContain('11′5″');

  await jumpMapTo(page, lowBridge, 11.9);
  await expect.poll(() => getOverlayFeatures(page, 'signs-limit')).toEqual([]);
});
