import locations from '../../dev/demo-locations.json';
import { createAccount, openSignedIn } from '../support/accounts';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import {
  applyFilters,
  getPinNames,
  locateButton,
  openTab,
  pressPin,
  waitForPins,
} from './directoryDriver';

const park = locations.parkPastLowBridge;

test.beforeEach(async ({ page }) => {
  await openSignedIn(page, await createAccount());
  await waitForPins(page);
});

test('pins, filters and an opened park work after a restart without signal', async ({ page }) => {
  await pressPin(page, park);
  await locateButton(page, 'Details').click();
  await openTab(page, 'Reviews');
  await expect(page.getByTestId('review-card').first()).toBeVisible();

  await goOffline(page);
  await page.reload();
  await openTab(page, 'Reviews');
  await expect(page.getByTestId('review-card').first()).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await locateButton(page, 'Back').click();
  await waitForPins(page);
  await applyFilters(page, ['National park']);
  await expect.poll(() => getPinNames(page)).toEqual(['Fossil Bluffs Campground']);
});

test('Navigate here previews a route to the park', async ({ page }) => {
  await pressPin(page, park);

  await locateButton(page, 'Navigate here').click();

  await expect(page).toHaveURL(/route-preview.*Cottonwood/);
  await expect(locateButton(page, /^Start/)).toBeEnabled();
});
