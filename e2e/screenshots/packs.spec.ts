import type { Page, Route } from '@playwright/test';

import locations from '../../dev/demo-locations.json';
import { setLocation } from '../guidance/simulator';
import { waitForMapIdle } from '../map/mapDriver';
import { downloadPack, saveTrip } from '../packs/tripPacks';
import { getRoutePreviewPath } from '../routes/routePreview';
import { createAccount, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const { juniperFlats, parkPastLowBridge, silverFord, parkPastPass } = locations;

async function capturePackCard(page: Page, name: string, expectedText: RegExp) {
  await expect(page.getByText(expectedText)).toBeVisible();
  await page.getByTestId('pack-card').last().scrollIntoViewIfNeeded();
  await captureScreenshot(page, `packs/${name}`);
}

test('offline maps', async ({ page }) => {
  const account = await createAccount('pro');
  const tripId = await saveTrip(account, 'Cottonwood weekend', [juniperFlats, parkPastLowBridge]);
  const secondTripId = await saveTrip(account, 'Over Ophir Pass', [silverFord, parkPastPass]);
  await openSignedIn(page, account, '/downloads');
  await expect(page.getByText('No offline maps yet')).toBeVisible();
  await captureScreenshot(page, 'packs/empty');

  await page.goto(`/trips/${tripId}`);
  await capturePackCard(page, 'estimate', /^About .* map, parks/);
  await downloadPack(page);
  await capturePackCard(page, 'ready', /^Ready offline/);

  const heldRequests: Route[] = [];
  await page.route(`${API_URL}/packs/*/file`, (route) =>
    route.request().headers().range.startsWith('bytes=0-')
      ? route.continue()
      : heldRequests.push(route),
  );
  await page.goto(`/trips/${secondTripId}`);
  await page.getByRole('button', { name: 'Download offline maps' }).click();
  await expect.poll(() => heldRequests.length).toBe(1);
  await capturePackCard(page, 'downloading', /^Downloading/);

  await page.goto('/trips');
  await page.getByText('Partly downloaded').waitFor();
  await captureScreenshot(page, 'packs/trip-list');

  await account.api.patch('/rvs/{id}', {
    path: { id: account.user.activeRvId! },
    body: { heightM: 3 },
  });
  await page.goto('/downloads');
  await capturePackCard(page, 'list', /roads changed/);

  const tooLarge = { code: 'pack_too_large', detail: '', sizeBytes: 2.6e9, maxSizeBytes: 2e9 };
  await page.route(`${API_URL}/packs`, (route) => route.fulfill({ status: 422, json: tooLarge }));
  await page.getByRole('button', { name: 'Resume' }).click();
  await capturePackCard(page, 'too-large', /Split it/);
  await page.getByRole('button', { name: /^Delete offline maps/ }).click();
  await captureScreenshot(page, 'packs/delete');
});

test('a route preview without a signal', async ({ page }) => {
  const account = await createAccount('pro');
  const tripId = await saveTrip(account, 'Cottonwood weekend', [juniperFlats, parkPastLowBridge]);
  await setLocation(page, juniperFlats);
  await openSignedIn(page, account, `/trips/${tripId}`);
  await downloadPack(page);
  await goOffline(page);
  await page.goto(getRoutePreviewPath(parkPastLowBridge));
  await page.getByText(/^Avoids /).waitFor();
  await waitForMapIdle(page);
  await captureScreenshot(page, 'packs/route-preview');
});
