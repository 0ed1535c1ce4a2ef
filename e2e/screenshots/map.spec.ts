import path from 'node:path';

import type { Page } from '@playwright/test';

import locations from '../../dev/demo-locations.json';
import { setLocation, setLocationPermission } from '../guidance/simulator';
import { jumpMapTo, longPressMapAt, waitForMapIdle } from '../map/mapDriver';
import { getRoutePreviewPath } from '../routes/routePreview';
import { createAccount, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const REGION_NAME = path.basename(process.env.REGION_FILE ?? 'demo');
const FLAGSTAFF = { lat: 35.1945, lng: -111.6513 };

async function capturePreview(page: Page, name: string, expectedText: string | RegExp) {
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await waitForMapIdle(page);
  await captureScreenshot(page, `routes/${name}`);
}

test.beforeEach(({ page }) => setLocation(page, locations.juniperFlats));

test('basemap at zoom 7 to 15', async ({ page }) => {
  await openSignedIn(page, await createAccount());
  const center = REGION_NAME.startsWith('sedona') ? FLAGSTAFF : locations.juniperFlats;
  for (const zoom of [7, 9, 11, 13, 15]) {
    await jumpMapTo(page, center, zoom);
    await captureScreenshot(page, `map/${REGION_NAME.split('.')[0]}-zoom-${zoom}`);
  }
});

test('limits and a dropped pin', async ({ page }) => {
  await openSignedIn(page, await createAccount());
  await jumpMapTo(page, locations.lowBridge, 13);
  await longPressMapAt(page, { ...locations.lowBridge, lat: locations.lowBridge.lat + 0.005 });
  await expect(page.getByText('Dropped pin')).toBeVisible();
  await captureScreenshot(page, 'map/dropped-pin');
});

test('search', async ({ page }) => {
  await openSignedIn(page, await createAccount());
  const openSearch = () => page.getByRole('button', { name: /^Search/ }).click();
  await openSearch();
  await captureScreenshot(page, 'search/empty');
  await page.getByRole('textbox').fill('zzyzxq');
  await expect(page.getByText(/^Nothing found/)).toBeVisible();
  await captureScreenshot(page, 'search/no-results');
  await page.getByRole('textbox').fill('silver');
  const town = page.getByRole('button', { name: /^Silver Ford Town/ });
  await expect(town).toBeVisible();
  await expect(page.getByRole('heading', { name: 'RV parks' })).toBeVisible();
  await captureScreenshot(page, 'search/results');
  await town.click();
  await waitForMapIdle(page);
  await captureScreenshot(page, 'search/selected');
  await openSearch();
  await captureScreenshot(page, 'search/recents');
  await goOffline(page);
  await page.getByRole('textbox').fill('reno');
  await expect(page.getByText(/^Without a signal/)).toBeVisible();
  await captureScreenshot(page, 'search/offline');
});

test('route preview', async ({ page }) => {
  const account = await createAccount('free', { rv: { heightM: 3.45 } });
  await openSignedIn(page, account, getRoutePreviewPath(locations.parkPastLowBridge));
  await capturePreview(page, 'avoided-by-margin', /^Avoids/);
  await page.getByRole('button', { name: 'Resize Route' }).click();
  await capturePreview(page, 'steps', 'Directions');
  for (const [name, destination, expectedText] of [
    ['clear', locations.nearbyPark, /clears every known limit/],
    ['warning', locations.parkOnUnpavedRoad, /^Unpaved road/],
    ['no-safe-route', locations.parkBehindLowBridge, 'No RV-safe route found'],
    ['outside-coverage', locations.outsideCoverage, 'Outside our road data'],
  ] as const) {
    await page.goto(getRoutePreviewPath(destination));
    await capturePreview(page, name, expectedText);
  }
});

test('route preview without a route', async ({ page }) => {
  await page.route(`${API_URL}/routes`, () => undefined);
  await openSignedIn(page, await createAccount(), getRoutePreviewPath(locations.nearbyPark));
  await capturePreview(page, 'loading', /^Checking roads/);
  await page.route(`${API_URL}/routes`, (route) =>
    route.fulfill({ status: 503, json: { code: 'routing_unavailable', detail: '' } }),
  );
  await page.reload();
  await capturePreview(page, 'unavailable', 'Routing is unavailable');
  await page.unroute(`${API_URL}/routes`);
  await goOffline(page);
  await page.reload();
  await capturePreview(page, 'offline', 'You’re offline');
  await setLocationPermission(page, 'denied');
  await page.reload();
  await capturePreview(page, 'location-denied', 'Enable location');
  await page.goto('/route-preview?lat=north');
  await expect(page.getByText('This destination isn’t valid')).toBeVisible();
  await captureScreenshot(page, 'routes/invalid-link');
});
