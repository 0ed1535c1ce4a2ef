import locations from '../../dev/demo-locations.json';
import { setLocation } from '../guidance/simulator';
import { getOverlayFeatures, getRenderedLabels, hideOverlay, jumpMapTo } from '../map/mapDriver';
import { getRoutePreviewPath } from '../routes/routePreview';
import { createAccount, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { downloadPack, saveTrip } from './tripPacks';

const { juniperFlats, nearbyPark, silverFord, parkByInterstate, lakesidePark, restArea } =
  locations;

test('two packs give labelled maps, place search and park details offline', async ({ page }) => {
  test.slow();
  const account = await createAccount('pro');
  const westTripId = await saveTrip(account, 'West', [juniperFlats, nearbyPark]);
  const eastTripId = await saveTrip(account, 'East', [silverFord, parkByInterstate]);
  await openSignedIn(page, account, `/trips/${westTripId}`);
  await downloadPack(page);
  await page.goto(`/trips/${eastTripId}`);
  await downloadPack(page);
  await goOffline(page);
  await page.goto('/');
  // Park pins take priority over the labels, and their clusters differ from one database to another.
  await expect.poll(() => getOverlayFeatures(page, 'campgrounds')).not.toEqual([]);
  await hideOverlay(page, 'campgrounds');

  for (const [center, zoom, label] of [
    [restArea, 11, /^\d+$/],
    [juniperFlats, 8, /^(Juniper Flats|Silver Ford)$/],
    [juniperFlats, 15, /^Main St$/],
    [silverFord, 12, /^Silver Ford$/],
    [silverFord, 15, /^Assay Ave$/],
  ] as const) {
    await jumpMapTo(page, center, zoom);
    await expect.poll(() => getRenderedLabels(page)).toContainEqual(expect.stringMatching(label));
  }

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('textbox').fill('sapphire');
  await expect(page.getByRole('button', { name: /^Sapphire Landing Village/ })).toBeVisible();

  const query = { q: lakesidePark.label };
  const [park] = (await account.api.get('/campgrounds', { query })).results;
  const detail = await account.api.get('/campgrounds/{id}', {
    path: { id: park.id },
  });
  await page.goto(`/campgrounds/${park.id}`);
  await expect(page.getByText(detail.description)).toBeVisible();
});

test('an offline preview explains its detour as the server does', async ({ page }) => {
  const account = await createAccount('pro', { rv: { heightM: 3.8 } });
  const tripId = await saveTrip(account, 'West', [juniperFlats, locations.parkPastLowBridge]);
  await setLocation(page, juniperFlats);
  await openSignedIn(page, account, `/trips/${tripId}`);
  const onlineText = await page.getByText(/^Avoids /).innerText();
  await downloadPack(page);
  await goOffline(page);

  await page.goto(getRoutePreviewPath(locations.parkPastLowBridge));

  const [restrictionText] = onlineText.split(', +');
  await expect(page.getByTestId('route-avoidance')).toContainText(`${restrictionText}, +`);
});

test('a download that was cut resumes after a restart', async ({ page }) => {
  const account = await createAccount('pro');
  const tripId = await saveTrip(account, 'West', [juniperFlats, nearbyPark]);
  const ranges: string[] = [];
  let isCut = true;
  await page.route(`${API_URL}/packs/*/file`, (route) => {
    if (isCut && ranges.length === 1) return route.abort();
    ranges.push(route.request().headers().range);
    return route.continue();
  });
  await openSignedIn(page, account, `/trips/${tripId}`);
  await page.getByRole('button', { name: 'Download offline maps' }).click();
  await expect(page.getByText(/The connection dropped/)).toBeVisible();

  await page.goto('/downloads');
  isCut = false;
  await page.getByRole('button', { name: 'Resume' }).click();

  await expect(page.getByText(/^Ready offline/)).toBeVisible();
  expect(ranges).toEqual([...new Set(ranges)]);
});
