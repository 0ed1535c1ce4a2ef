import type { Page } from '@playwright/test';

import { createAccount, openDemoAccount, setStanding } from '../support/accounts';
import { PLANNER_URL } from '../support/addresses';
import { test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';
import {
  buildBlockedStops,
  buildStop,
  clickButton,
  createTrip,
  DESKTOP_VIEWPORT,
  importGpx,
  interruptSaves,
  openPlanner,
  searchStop,
  updateTrip,
  waitForPlannerMap,
  waitUntilRouted,
} from '../trips/tripsDriver';

const capture = (page: Page, name: string) => captureScreenshot(page, `planner/${name}`);

async function captureWithMap(page: Page, name: string) {
  await waitForPlannerMap(page);
  await capture(page, name);
}

test('sign-in', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(PLANNER_URL);
  await capture(page, 'sign-in');
  await page.getByLabel('Email').fill((await createAccount()).user.email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Six-digit code').fill('000000');
  await page.getByText('Code invalid').waitFor();
  await capture(page, 'sign-in-invalid-code');
});

test('without trips', async ({ page }) => {
  const account = await createAccount('free');
  await openPlanner(page, account);
  await page.getByText('Trip planning comes with Pro').waitFor();
  await capture(page, 'library-free');
  await setStanding(account.user.email, 'pro');
  await page.reload();
  await page.getByText('Where to next?').waitFor();
  await capture(page, 'library-empty');
  await importGpx(page, '<kml/>');
  await page.getByRole('dialog').waitFor();
  await capture(page, 'import-refused');
  await clickButton(page, 'OK');
  await clickButton(page, 'New trip');
  await page.locator('canvas').waitFor();
  await captureWithMap(page, 'trip-empty');
  await searchStop(page, 'Sapphire');
  await capture(page, 'search');
});

test('a planned trip', async ({ page }) => {
  await openPlanner(page, await openDemoAccount('pro'));
  await clickButton(page, 'More actions for Weekend at Cottonwood Creek');
  await capture(page, 'library');
  await page.getByRole('menuitem', { name: 'Delete trip' }).click();
  await capture(page, 'delete');
  await clickButton(page, 'Cancel');
  await page.getByRole('link', { name: 'Sapphire Lake and Ophir Pass' }).click();
  await waitUntilRouted(page);
  await captureWithMap(page, 'trip');
  await clickButton(page, 'Filters');
  await clickButton(page, 'Fits my RV');
  await capture(page, 'filters');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Open on phone');
  await capture(page, 'hand-off');
  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 820, height: 1100 });
  await clickButton(page, 'Show the whole trip');
  await clickButton(page, 'Account');
  await captureWithMap(page, 'trip-tablet');
});

test('a day over the limit', async ({ page }) => {
  const account = await createAccount('pro');
  const stops = [buildStop('parkOnUnpavedRoad'), buildStop('restArea'), buildStop('parkPastPass')];
  await openPlanner(page, account, await createTrip(account, { stops, dailyLimitM: 40_234 }));
  await page
    .getByText(/detour|on your route/)
    .first()
    .waitFor();
  await captureWithMap(page, 'overrun');
  await page
    .getByRole('region', { name: 'Day 1 runs long' })
    .getByRole('button')
    .filter({ hasNotText: 'Stay' })
    .first()
    .click();
  await captureWithMap(page, 'park-card');
});

test('faults', async ({ page }) => {
  const account = await createAccount('pro');
  const stops = buildBlockedStops();
  const trip = await createTrip(account, { stops });
  await openPlanner(page, account, trip);
  await waitUntilRouted(page);
  await captureWithMap(page, 'blocked-leg');
  const restoreSaves = await interruptSaves(page);
  await clickButton(page, `Remove ${stops[1].label}`);
  await page.getByText('Not saved').waitFor();
  await capture(page, 'save-failed');
  await updateTrip(account, trip, { startDate: '2027-03-05' });
  await restoreSaves();
  await page.getByRole('dialog').waitFor();
  await capture(page, 'conflict');
  await clickButton(page, 'Keep the other version');
  await waitUntilRouted(page);
  await setStanding(account.user.email, 'expired');
  await page.reload();
  await page.getByText('Your Pro membership has ended').waitFor();
  await captureWithMap(page, 'trip-expired');
  await page.goto(`${PLANNER_URL}#/trips/missing`);
  await page.getByText('This trip isn’t in your account').waitFor();
  await capture(page, 'trip-not-found');
});
