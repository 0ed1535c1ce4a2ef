import type { Page } from '@playwright/test';

import locations from '../../dev/demo-locations.json';
import {
  applyFilters,
  findPark,
  locateButton,
  openTab,
  pressPin,
  waitForPins,
} from '../campgrounds/directoryDriver';
import { setLocationPermission } from '../guidance/simulator';
import { jumpMapTo, waitForMapIdle } from '../map/mapDriver';
import { createAccount, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const SCROLL_STEP = 720;
const SERVER_ERROR = {
  status: 500,
  json: { code: 'server_error', detail: '' },
  headers: { 'access-control-allow-origin': '*' },
};

async function captureMap(page: Page, name: string) {
  await waitForMapIdle(page);
  await captureScreenshot(page, `campgrounds/${name}`);
}

async function captureScrolled(page: Page, name: string, screenCount: number) {
  await page.mouse.move(8, 400);
  for (let number = 1; number <= screenCount; number++) {
    await captureScreenshot(page, `campgrounds/${name}-${number}`);
    await page.mouse.wheel(0, SCROLL_STEP);
  }
}

async function openPark(page: Page, name: string) {
  const account = await createAccount();
  await openSignedIn(page, account, `/campgrounds/${(await findPark(account, name)).id}`);
  await expect(page.getByText('Internet speed')).toBeAttached();
}

const resizeSheet = (page: Page) => locateButton(page, /RV parks/).click();

test('map, list and filters', async ({ page }) => {
  await openSignedIn(page, await createAccount());
  await waitForPins(page);
  await captureMap(page, 'map');
  await jumpMapTo(page, locations.regionCenter, 8.6);
  await captureMap(page, 'map-clusters');
  await locateButton(page, /^Sort by/).click();
  await captureScreenshot(page, 'campgrounds/sort');
  await page.getByRole('radio', { name: 'Rating' }).click();

  await locateButton(page, 'Filters').click();
  await page.getByRole('switch', { name: 'Fits my RV' }).click();
  await page.getByRole('radio', { name: '3+' }).click();
  await captureScrolled(page, 'filters', 2);
  await locateButton(page, /^Show \d+ parks?$/).click();
  await captureMap(page, 'map-filtered');
  await resizeSheet(page);
  await captureMap(page, 'list-filtered');
  await resizeSheet(page);
  await captureMap(page, 'list-expanded');
  await resizeSheet(page);
  await applyFilters(page, ['BLM', 'Pool']);
  await captureMap(page, 'list-no-matches');
  // On a small phone the button is below the collapsed sheet's edge, where a click cannot scroll.
  await locateButton(page, 'Clear filters').dispatchEvent('click');
  await jumpMapTo(page, { lat: 37.5, lng: -118 }, 10);
  await captureMap(page, 'list-empty-area');

  await pressPin(page, locations.parkPastLowBridge);
  await captureMap(page, 'summary-card');
  await goOffline(page);
  await captureMap(page, 'map-offline');
  await locateButton(page, 'Details').click();
  await captureScreenshot(page, 'campgrounds/detail-offline');
  await openTab(page, 'Reviews');
  await captureScreenshot(page, 'campgrounds/detail-offline-reviews');
});

test('map before the directory has loaded, without location', async ({ page }) => {
  await setLocationPermission(page, 'denied');
  await page.route(`${API_URL}/campgrounds**`, () => undefined);
  await page.route(`${API_URL}/campgrounds/**`, () => undefined);
  await openSignedIn(page, await createAccount());
  await captureMap(page, 'map-loading-denied');
  await page.route(`${API_URL}/campgrounds/**`, (route) => route.fulfill(SERVER_ERROR));
  await page.reload();
  await expect(page.getByText('The parks didn’t load')).toBeVisible();
  await captureMap(page, 'list-error');
});

test('detail and saved parks', async ({ page }) => {
  await openPark(page, locations.parkPastLowBridge.label);
  await captureScrolled(page, 'detail', 4);
  await openTab(page, 'Reviews');
  await captureScrolled(page, 'reviews', 2);
  await openTab(page, 'Tips');
  await captureScreenshot(page, 'campgrounds/tips');
  await locateButton(page, 'Save park').click();
  await expect(locateButton(page, 'Remove from saved parks')).toBeVisible();
  await page.goto('/saved-parks');
  await expect(page.getByTestId('campground-card')).toBeVisible();
  await captureScreenshot(page, 'campgrounds/saved');
});

test('detail with long text', async ({ page }) => {
  await openPark(page, 'Sulphur Springs Hot Pools');
  await openTab(page, 'Reviews');
  await captureScrolled(page, 'detail-long-text', 2);
});

test('detail of a park that is too short', async ({ page }) => {
  await openPark(page, locations.parkOnPass.label);
  await captureScreenshot(page, 'campgrounds/detail-too-short');
});

test('empty and failed states', async ({ page }) => {
  await openPark(page, 'Stagecoach RV Park');
  await captureScrolled(page, 'detail-sparse', 2);
  await openTab(page, 'Reviews');
  await captureScreenshot(page, 'campgrounds/reviews-empty');
  await openTab(page, 'Tips');
  await captureScreenshot(page, 'campgrounds/tips-empty');

  await page.goto('/saved-parks');
  await expect(page.getByText('No saved parks yet')).toBeVisible();
  await captureScreenshot(page, 'campgrounds/saved-empty');

  const unlistedPath = '/campgrounds/00000000-0000-4000-8000-000000000000';
  await page.goto(unlistedPath);
  await expect(page.getByText('This park is no longer listed')).toBeVisible();
  await captureScreenshot(page, 'campgrounds/detail-unlisted');
  await page.route(API_URL + unlistedPath, () => undefined);
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot(page, 'campgrounds/detail-loading');
});
