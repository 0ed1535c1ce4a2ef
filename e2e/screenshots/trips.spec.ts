import type { Page } from '@playwright/test';

import locations from '../../dev/demo-locations.json';
import { setLocation } from '../guidance/simulator';
import { waitForMapIdle } from '../map/mapDriver';
import { createAccount, openDemoAccount, openSignedIn, setStanding } from '../support/accounts';
import { goOffline } from '../support/connection';
import { test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';
import {
  buildBlockedStops,
  clickButton,
  createTrip,
  interruptSaves,
  updateTrip,
} from '../trips/tripsDriver';

const capture = (page: Page, name: string) => captureScreenshot(page, `trips/${name}`);

async function captureOverview(page: Page, name: string) {
  await page.getByText(/^Road data from/).waitFor({ state: 'attached' });
  await waitForMapIdle(page);
  await capture(page, name);
}

test('a planned trip', async ({ page }) => {
  await setLocation(page, locations.lakesidePark);
  await openSignedIn(page, await openDemoAccount('pro'), '/trips');
  const card = page.getByText('Sapphire Lake and Ophir Pass');
  await card.waitFor();
  await capture(page, 'list');
  await card.click();
  await captureOverview(page, 'overview');
  await clickButton(page, 'Start navigation');
  await capture(page, 'next-stop');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Resize Trip');
  await capture(page, 'overview-expanded');
  await page.getByRole('button', { name: 'Delete trip' }).scrollIntoViewIfNeeded();
  await capture(page, 'overview-end');
  await clickButton(page, 'Edit stops');
  await capture(page, 'editor');

  const { lat, lng, label } = locations.parkPastTunnel;
  await page.goto(`/trips/add-stop?lat=${lat}&lng=${lng}&label=${label}`);
  await card.waitFor();
  await capture(page, 'add-stop');
});

test('a first trip', async ({ page }) => {
  await openSignedIn(page, await createAccount('pro'), '/trips');
  await page.getByText('Plan your first trip').waitFor();
  await capture(page, 'list-empty');
  await clickButton(page, 'New trip');
  await page.getByLabel('Trip name').fill('Spring break');
  await capture(page, 'new-trip');
  await clickButton(page, 'Create trip');
  await page.getByText('Where do you start?').waitFor();
  await capture(page, 'editor-empty');
  await clickButton(page, 'Back');
  await page.getByRole('button', { name: /Spring break/ }).click();
  await page.getByText('Add at least two stops').waitFor();
  await waitForMapIdle(page);
  await capture(page, 'overview-empty');
});

test('faults', async ({ page }) => {
  const account = await createAccount('pro');
  const stops = buildBlockedStops();
  const trip = await createTrip(account, { stops });
  await openSignedIn(page, account, `/trips/${trip.id}`);
  await captureOverview(page, 'overview-blocked');
  await clickButton(page, 'Edit stops');
  await clickButton(page, `Remove ${stops[2].label}`);
  const restoreSaves = await interruptSaves(page);
  await clickButton(page, 'Save changes');
  await page.getByText('Your changes aren’t saved yet').waitFor();
  await capture(page, 'editor-save-failed');
  await updateTrip(account, trip, { startDate: '2027-03-05' });
  await restoreSaves();
  await page.getByText('Changed on another device').waitFor();
  await capture(page, 'conflict');
  await clickButton(page, 'Keep my version');
  await page.getByText('Trip saved').waitFor();

  await setStanding(account.user.email, 'expired');
  await page.goto('/trips');
  await page.getByText('Your Pro membership has ended').waitFor();
  await capture(page, 'list-expired');
  await page.getByText('Lake weekend', { exact: true }).click();
  await page.getByText(/^Road data from/).waitFor({ state: 'attached' });
  await goOffline(page);
  await captureOverview(page, 'overview-expired-offline');
});

test('a link to a missing trip', async ({ page }) => {
  await openSignedIn(page, await createAccount('pro'), '/trips/missing');
  await page.getByText('This trip isn’t in your account').waitFor();
  await capture(page, 'not-found');
});
