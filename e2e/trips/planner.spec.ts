import { readFile } from 'node:fs/promises';

import locations from '../../dev/demo-locations.json';
import { createAccount, type Account } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  addStopBySearch,
  buildStop,
  clickButton,
  createTrip,
  fetchStopLabels,
  fetchTrip,
  importGpx,
  interruptSaves,
  locateStopNames,
  openPlanner,
  searchStop,
  updateTrip,
  waitForPlannerMap,
  waitUntilRouted,
} from './tripsDriver';

const [START, LAKE, FORD] = [
  locations.juniperFlats,
  locations.lakesidePark,
  locations.silverFord,
].map(({ label }) => label);

let account: Account;
test.beforeEach(async () => {
  account = await createAccount('pro');
});

test('the keyboard reorders a stop, and undo restores the order', async ({ page }) => {
  const trip = await createTrip(account);
  await openPlanner(page, account, trip);
  await waitUntilRouted(page);

  await page.getByRole('button', { name: `Reorder ${FORD}` }).press('Space');
  await expect(page.getByText(`${FORD} would be stop 3.`)).toBeAttached();
  await page.keyboard.press('ArrowUp');
  await expect(page.getByText(`${FORD} would be stop 2.`)).toBeAttached();
  await page.keyboard.press('Space');
  await expect.poll(() => fetchStopLabels(account, trip)).toEqual([START, FORD, LAKE]);

  await page.keyboard.press('Control+z');
  await expect.poll(() => fetchStopLabels(account, trip)).toEqual([START, LAKE, FORD]);
});

test('dragging a stop reorders it', async ({ page }) => {
  const trip = await createTrip(account);
  await openPlanner(page, account, trip);
  await waitUntilRouted(page);

  await page
    .getByRole('button', { name: `Reorder ${START}` })
    .dragTo(page.getByRole('button', { name: `Reorder ${FORD}` }), { steps: 5 });

  await expect.poll(() => fetchStopLabels(account, trip)).toEqual([LAKE, FORD, START]);
});

test('a click on the map adds a stop there', async ({ page }) => {
  const trip = await createTrip(account);
  await openPlanner(page, account, trip);
  await waitUntilRouted(page);

  await waitForPlannerMap(page);
  await page.locator('canvas').click({ position: { x: 700, y: 760 } });
  await clickButton(page, /^Add as stop/);

  await expect.poll(async () => (await fetchTrip(account, trip)).stops.length).toBe(4);
});

test('a rest area on the basemap becomes a stop with its name', async ({ page }) => {
  const query = { query: locations.restArea.label };
  const [restArea] = (await account.api.get('/places', { query })).results;
  const start = { ...buildStop('juniperFlats'), lat: restArea.lat, lng: restArea.lng - 0.05 };
  await openPlanner(page, account, await createTrip(account, { stops: [start] }));
  await waitForPlannerMap(page);

  // A trip of one stop is shown at zoom 11, and the marker's tip is on the stop.
  const pixelsPerDegree = (512 * 2 ** 11) / 360;
  const marker = (await page.locator('.maplibregl-marker').boundingBox())!;
  await page.mouse.click(
    marker.x + marker.width / 2 + 0.05 * pixelsPerDegree,
    marker.y + marker.height,
  );
  await clickButton(page, 'Add as stop 2');

  await expect(locateStopNames(page).last()).toHaveValue(restArea.name);
});

test('leaving the search adds no stop', async ({ page }) => {
  await openPlanner(page, account, await createTrip(account));

  await searchStop(page, 'Aurum');
  await page.keyboard.press('Tab');

  await expect(page.getByRole('listbox')).toBeHidden();
  await expect(locateStopNames(page)).toHaveCount(3);
});

test('a suggested park splits a day that runs over the limit', async ({ page }) => {
  const stops = [buildStop('parkOnUnpavedRoad'), buildStop('parkPastPass')];
  const trip = await createTrip(account, { stops, startDate: '2027-03-05' });
  await openPlanner(page, account, trip);

  await page.getByLabel('Daily limit').selectOption({ label: '25 mi' });
  await expect(page.getByText('Day 1 limit')).toBeVisible();
  await page
    .getByRole('button', { name: /^Stay a night at/ })
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'Day 2 · Sat, Mar 6' })).toBeVisible();
});

test('a blocked leg is marked beside the routed one', async ({ page }) => {
  const stops = [
    buildStop('juniperFlats'),
    buildStop('parkPastLowBridge'),
    buildStop('parkBehindLowBridge'),
  ];
  await openPlanner(page, account, await createTrip(account, { stops }));

  await expect(page.getByText(/^Avoids .* on Old Mill Road/)).toBeVisible();
  await expect(
    page.getByText(/^In the way: .*10′6″ clearance on Trestle Canyon Road/),
  ).toBeVisible();
});

test('a failed save is shown and retried', async ({ page }) => {
  const trip = await createTrip(account);
  await openPlanner(page, account, trip);
  const restoreSaves = await interruptSaves(page);

  await clickButton(page, `Remove ${LAKE}`);
  await expect(page.getByText('Your changes aren’t saved yet')).toBeVisible();
  await restoreSaves();

  await expect.poll(() => fetchStopLabels(account, trip)).toEqual([START, FORD]);
});

test('a conflict keeps the chosen version and saves the other as a trip', async ({ page }) => {
  const trip = await createTrip(account);
  await openPlanner(page, account, trip);
  const restoreSaves = await interruptSaves(page);
  await clickButton(page, `Remove ${LAKE}`);
  await updateTrip(account, trip, { name: 'From the phone' });
  await restoreSaves();

  await clickButton(page, 'Keep my version');
  await waitUntilRouted(page);

  const { results } = await account.api.get('/trips');
  expect(results.map(({ name, stops }) => [name, stops.length])).toEqual([
    ['From the phone (other version)', 3],
    ['Lake weekend', 2],
  ]);
});

test('an exported trip imports with its names', async ({ page }) => {
  const stops = [
    { ...buildStop('juniperFlats'), label: '<b>Tom & Jo</b> 🚐' },
    buildStop('nearbyPark'),
  ];
  await createTrip(account, { stops });
  await openPlanner(page, account);

  await clickButton(page, 'More actions for Lake weekend');
  const download = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Export GPX' }).click();
  await importGpx(page, await readFile(await (await download).path(), 'utf8'));

  await expect(locateStopNames(page).first()).toHaveValue('<b>Tom & Jo</b> 🚐');
});

test('a trip is duplicated, renamed and deleted', async ({ page }) => {
  await createTrip(account);
  await openPlanner(page, account);
  async function chooseAction(tripName: string, action: string) {
    await clickButton(page, `More actions for ${tripName}`);
    await page.getByRole('menuitem', { name: action }).click();
  }

  await chooseAction('Lake weekend', 'Duplicate');
  await waitUntilRouted(page);
  await addStopBySearch(page, 'Aurum');
  await clickButton(page, 'All trips');
  await chooseAction('Lake weekend (copy)', 'Rename');
  await page.getByLabel('Trip name').fill('Long way');
  await page.keyboard.press('Enter');
  await chooseAction('Lake weekend', 'Delete trip');
  await clickButton(page, 'Delete');

  await expect
    .poll(async () =>
      (await account.api.get('/trips')).results.map(({ name, stops }) => [name, stops.length]),
    )
    .toEqual([['Long way', 4]]);
});
