import type { Page } from '@playwright/test';

import locations from '../../dev/demo-locations.json';
import { getBearingDeg, getDistanceM, type LatLng } from '../../src/lib/geo/geometry';
import { decodePolyline } from '../../src/lib/geo/polyline';
import {
  acceptFirstDriveNotice,
  driveRoute,
  driveToDistance,
  expectSpokenPrompt,
  getSpokenPrompts,
  setLocation,
  updateSimulator,
} from '../guidance/simulator';
import { getDrawnRoute, getRenderedLabels, measureDistanceToDrawnRoute } from '../map/mapDriver';
import { downloadPack, saveTrip } from '../packs/tripPacks';
import { createAccount, openSignedIn } from '../support/accounts';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';

const { juniperFlats, lowBridge, parkPastLowBridge, nearbyPark } = locations;
const WRONG_TURN_LENGTH_M = 200;
const DRIVE_TIME_SCALE = 400;

/** Drives to where the car's route leaves the RV's, and follows the car's. */
async function takeWrongTurnAlong(page: Page, carRoute: LatLng[]) {
  const route = await getDrawnRoute(page);
  const junctionIndex = route.findIndex((point, i) => getDistanceM(point, carRoute[i]) > 1) - 1;
  const junction = route[junctionIndex];
  const junctionDistanceM = route
    .slice(0, junctionIndex)
    .reduce((sum, point, index) => sum + getDistanceM(point, route[index + 1]), 0);
  const target = carRoute
    .slice(junctionIndex)
    .find((point) => getDistanceM(junction, point) > WRONG_TURN_LENGTH_M)!;

  await driveToDistance(page, junctionDistanceM);
  await updateSimulator(page, {
    wrongTurnHeadingDeg: getBearingDeg(junction, target),
    timeScale: 5,
  });
}

test('a downloaded trip is driven, rerouted and redirected in airplane mode', async ({ page }) => {
  test.slow();
  const account = await createAccount('pro', { rv: { heightM: 3.8 } });
  const stops = [juniperFlats, parkPastLowBridge];
  const tripId = await saveTrip(account, 'Cottonwood weekend', stops);
  const carRoute = await account.api.post('/routes', {
    body: { stops, heightM: 2, lengthM: 5, weightKg: 2000 },
  });
  await setLocation(page, juniperFlats);
  await openSignedIn(page, account, `/trips/${tripId}`);
  await downloadPack(page);
  await goOffline(page);
  await page.reload();

  await test.step('navigation gives voice guidance, a labelled map and the banner', async () => {
    await page.getByRole('button', { name: 'Start navigation' }).click();
    await acceptFirstDriveNotice(page);
    await expect(page).toHaveURL(/navigation/);
    await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
    await expectSpokenPrompt(page, /Main Street/);
    await expect.poll(() => getRenderedLabels(page)).toContainEqual(expect.stringMatching(/ St$/));
  });

  await test.step('a wrong turn towards the bridge is rerouted around it by voice', async () => {
    const plannedRoute = await getDrawnRoute(page);
    await takeWrongTurnAlong(page, decodePolyline(carRoute.polyline));
    await expectSpokenPrompt(page, /^Rerouting/);
    await expect.poll(() => getDrawnRoute(page)).not.toEqual(plannedRoute);
    expect(await measureDistanceToDrawnRoute(page, lowBridge)).toBeGreaterThan(100);

    await driveRoute(page, { timeScale: DRIVE_TIME_SCALE });
    await expectSpokenPrompt(page, /You have arrived at Cottonwood Creek/);
    const prompts = await getSpokenPrompts(page);
    const reroutingIndex = prompts.findIndex((prompt) => prompt.startsWith('Rerouting'));
    expect(prompts.slice(reroutingIndex)).toContainEqual(expect.stringMatching(/Orchard Road/));
  });

  await test.step('the drive goes on to a different campground', async () => {
    await page.getByRole('button', { name: 'Go somewhere else' }).click();
    await page.getByRole('textbox').fill('juniper flats koa');
    await page.getByRole('button', { name: nearbyPark.label }).click();
    await expect(page.getByTestId('route-summary').last()).toBeVisible();
    expect(await measureDistanceToDrawnRoute(page, lowBridge)).toBeGreaterThan(100);
    await page.getByRole('button', { name: 'Start', exact: true }).click();

    await driveRoute(page, { timeScale: DRIVE_TIME_SCALE });
    await expectSpokenPrompt(page, /You have arrived at Juniper Flats/);
  });
});
