import type { Page } from '@playwright/test';

import locations from '../../dev/demo-locations.json';
import { setLocation } from '../guidance/simulator';
import { createAccount, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { countRenderedRoads, getRenderedLabels, jumpMapTo } from './mapDriver';

const STREET_ZOOM = 13;

async function viewJuniperFlats(page: Page): Promise<void> {
  await jumpMapTo(page, locations.juniperFlats, STREET_ZOOM);
  await expect.poll(() => getRenderedLabels(page)).toContain('Juniper Flats');
}

test.beforeEach(async ({ page }) => {
  await setLocation(page, locations.juniperFlats);
  await openSignedIn(page, await createAccount());
});

test('viewed tiles show under the Offline banner after a restart', async ({ page }) => {
  await viewJuniperFlats(page);
  const roadCount = await countRenderedRoads(page);

  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await viewJuniperFlats(page);

  expect(roadCount).toBeGreaterThan(0);
  expect(await countRenderedRoads(page)).toBe(roadCount);
});

test('a server error leaves the viewed tiles stored', async ({ page }) => {
  await viewJuniperFlats(page);
  await page.route(`${API_URL}/tiles/**`, (route) =>
    route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
  );
  await page.reload();
  await viewJuniperFlats(page);

  await page.reload();

  await viewJuniperFlats(page);
});

test('a town is named once at every zoom', async ({ page }) => {
  for (const zoom of [8, 9, 11, 13]) {
    await jumpMapTo(page, locations.juniperFlats, zoom);
    const getTownLabels = async () =>
      (await getRenderedLabels(page)).filter((label) => label === 'Juniper Flats');
    await expect.poll(getTownLabels, `zoom ${zoom}`).toHaveLength(1);
  }
});
