import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import places from '../../dev/demo-locations.json';
import { encodePolyline } from '../../src/lib/geo/polyline';
import { buildRoutePlan } from '../../src/lib/guidance/routePlan';
import { getBearingAt, getPositionAt, sliceTrack } from '../../src/lib/guidance/track';
import type { Route } from '../../src/lib/guidance/types';
import { buildWorkZone } from '../../test/fakes/api/traffic';
import { findStep, openPreview, pressStart, startDrive, startTrip } from '../guidance/drive';
import {
  acceptFirstDriveNotice,
  driveRoute,
  driveToDistance,
  pauseDrive,
  setLocationPermission,
  takeWrongTurn,
  updateSimulator,
} from '../guidance/simulator';
import { waitForMapIdle } from '../map/mapDriver';
import { API_URL } from '../support/addresses';
import { createAccount, openSignedIn } from '../support/accounts';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const CAMERA_TRANSITION_MS = 1100;

async function captureDrive(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(CAMERA_TRANSITION_MS);
  await waitForMapIdle(page);
  await captureScreenshot(page, `guidance/${name}`);
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function driveUntilVisible(page: Page, text: string | RegExp): Promise<void> {
  await driveRoute(page, { timeScale: 4 });
  await expect(page.getByText(text).first()).toBeVisible();
  await pauseDrive(page);
}

test('highway drive', async ({ page }) => {
  const account = await createAccount();
  const plan = await openPreview(page, account, places.juniperFlats, places.parkByInterstate);
  await pressStart(page);
  await captureScreenshot(page, 'guidance/first-drive-notice');
  await acceptFirstDriveNotice(page);
  await pauseDrive(page);
  await captureDrive(page, 'start');

  const exitM = findStep(plan, 'exitRight').startM;
  const alertM = exitM - 4000;
  const position = getPositionAt(plan.track, alertM);
  const reporter = await createAccount();
  await reporter.api.post('/traffic', {
    body: {
      id: randomUUID(),
      kind: 'jam',
      ...position,
      headingDeg: getBearingAt(plan.track, alertM),
    },
  });
  await driveToDistance(page, alertM - 350);
  await captureDrive(page, 'traffic-alert');
  await pressButton(page, 'Not there');

  await driveToDistance(page, exitM - 330);
  await expect(page.getByText('Thanks for the update')).toBeHidden();
  await captureDrive(page, 'highway-exit');

  await pressButton(page, 'Report a traffic jam here');
  await expect(page.getByText('Reported. Thanks!')).toBeVisible();
  await captureScreenshot(page, 'guidance/report-traffic');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Report a low clearance here');
  await captureScreenshot(page, 'guidance/report-clearance');
  await pressButton(page, 'Undo');

  const viewport = page.viewportSize()!;
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureDrive(page, 'highway-exit-rotated');
  await page.setViewportSize(viewport);
  await pressButton(page, 'Route overview');
  await captureDrive(page, 'overview');
  await pressButton(page, 'Re-center');

  await driveRoute(page);
  await expect(page.getByText('You’ve arrived')).toBeVisible();
  await captureDrive(page, 'arrival');
});

test('town drive', async ({ page }) => {
  const plan = await startDrive(
    page,
    await createAccount(),
    places.juniperFlats,
    places.nearbyPark,
  );
  await driveToDistance(page, findStep(plan, 'roundaboutEnter').startM - 110);
  await captureDrive(page, 'roundabout');

  await updateSimulator(page, { hasSignal: false, isDriving: false, timeScale: 1 });
  await expect(page.getByText('GPS signal lost')).toBeVisible();
  await captureDrive(page, 'signal-lost');

  let releaseRequest = () => {};
  const release = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route(`${API_URL}/routes`, (route) => release.then(() => route.abort()));
  await updateSimulator(page, { hasSignal: true });
  await takeWrongTurn(page);
  await driveUntilVisible(page, 'Rerouting');
  await captureScreenshot(page, 'guidance/rerouting');

  await goOffline(page);
  releaseRequest();
  await expect(page.getByText('Can’t reroute here')).toBeVisible();
  await captureDrive(page, 'off-route-offline');
});

test('low bridge', async ({ page }) => {
  const account = await createAccount('free', { rv: { heightM: 3 } });
  const plan = await startDrive(page, account, places.juniperFlats, places.parkPastLowBridge);
  const bridgeM = plan.track.vertexAlongM[plan.route.routeRestrictions[0].shapeIndex];
  await driveToDistance(page, bridgeM - 700);
  await captureDrive(page, 'limit-ahead');

  const json = { code: 'no_safe_exit', detail: '', limitingRestrictions: [], stopIndex: 0 };
  await page.route(`${API_URL}/routes`, (route) => route.fulfill({ status: 422, json }));
  const path = { id: account.user.activeRvId! };
  await account.api.patch('/rvs/{id}', { path, body: { heightM: 4 } });
  await page.reload();
  await driveUntilVisible(page, /Not safe for your RV/);
  await captureDrive(page, 'restriction-exceeded');

  await takeWrongTurn(page);
  await driveUntilVisible(page, 'Stop where it’s safe');
  await captureDrive(page, 'no-safe-exit');
});

test('mountain pass', async ({ page }) => {
  const plan = await startDrive(page, await createAccount(), places.silverFord, places.parkOnPass);
  const pass = plan.route.warningDetails.find(({ kind }) => kind === 'hazardousPass')!;
  await driveToDistance(page, plan.track.vertexAlongM[pass.startIndex] - 1500);
  await captureDrive(page, 'warning');
});

test('trip with several stops', async ({ page }) => {
  const stops = [places.juniperFlats, places.nearbyPark, places.lakesidePark, places.silverFord];
  await startTrip(page, await createAccount('pro'), stops);
  await driveToDistance(page, 600);
  await pressButton(page, /^Stops and options/);
  await captureScreenshot(page, 'guidance/options');
  await pressButton(page, 'Close');

  await driveRoute(page);
  await expect(page.getByText('Stop reached')).toBeVisible();
  await captureDrive(page, 'stop-reached');
});

test('tunnel', async ({ page }) => {
  const plan = await startDrive(
    page,
    await createAccount(),
    places.juniperFlats,
    places.parkPastTunnel,
  );
  await driveToDistance(page, plan.tunnels[0].startM);
  await updateSimulator(page, { hasSignal: false });
  await driveToDistance(page, plan.tunnels[0].startM + 150);
  await captureDrive(page, 'tunnel');
});

test('two close maneuvers', async ({ page }) => {
  const account = await createAccount();
  const stops = [places.juniperFlats, places.nearbyPark];
  const body = { heightM: 3.8, lengthM: 11, weightKg: 9000, stops };
  const plan = buildRoutePlan(await account.api.post('/routes', { body }));
  const { startM, endM } = findStep(plan, 'roundaboutEnter');
  const destination = { ...getPositionAt(plan.track, endM + 80), label: 'Basin Avenue Market' };
  await startDrive(page, account, places.juniperFlats, destination);
  await driveToDistance(page, startM - 200);
  await captureDrive(page, 'then');
});

test('work zone', async ({ page }) => {
  const { track } = await openPreview(
    page,
    await createAccount(),
    places.juniperFlats,
    places.parkByInterstate,
  );
  const polyline = encodePolyline(sliceTrack(track, 5000, 9000));
  const json = {
    results: [buildWorkZone([[0, 0]], { ...getPositionAt(track, 5000), polyline })],
    next: null,
  };
  await page.route(`${API_URL}/traffic?*`, (route) => route.fulfill({ json }));
  await pressStart(page);
  await acceptFirstDriveNotice(page);
  await driveToDistance(page, 6000);
  await expect(page.getByText('Road work')).toBeVisible();
  await captureDrive(page, 'work-zone');
});

test('route for another RV, with location turned off', async ({ page }) => {
  await page.route(`${API_URL}/routes`, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), heightM: 3 } }),
  );
  await openPreview(page, await createAccount(), places.juniperFlats, places.parkPastLowBridge);
  await pressStart(page);
  await expect(page.getByText(/This route isn’t safe/)).toBeVisible();
  await captureDrive(page, 'violation');

  await updateSimulator(page, { isLocationEnabled: false });
  await pressButton(page, 'Start and reroute');
  await acceptFirstDriveNotice(page);
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureDrive(page, 'location-off');
});

test('crash during guidance', async ({ page }) => {
  // Only the maneuver card reads `toward`, so null fails its render and leaves the engine running.
  await page.route(`${API_URL}/routes`, async (request) => {
    const response = await request.fetch();
    const route: Route = await response.json();
    const maneuvers = route.maneuvers.map((maneuver) => ({ ...maneuver, toward: null }));
    await request.fulfill({ response, json: { ...route, maneuvers } });
  });
  await openPreview(page, await createAccount(), places.juniperFlats, places.nearbyPark);
  await pressStart(page);
  await acceptFirstDriveNotice(page);
  await expect(page.getByText('Spoken directions are still running.')).toBeVisible();
  await captureScreenshot(page, 'guidance/crash');

  await pressButton(page, 'End navigation');
  await expect(page.getByTestId('map-screen')).toBeVisible();
});

test('road reports', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/reports');
  await expect(page.getByText('No road reports yet')).toBeVisible();
  await captureScreenshot(page, 'guidance/reports-empty');

  const { lat, lng } = places.lowBridge;
  const report = { lat, lng, kind: 'height' as const, roadName: 'Old Mill Road' };
  const weightReport = { kind: 'weight' as const, limitKg: 4536, roadName: 'Ford Crossing Road' };
  for (const values of [weightReport, {}]) {
    await account.api.post('/restriction-reports', {
      body: { id: randomUUID(), ...report, ...values },
    });
  }
  await page.reload();
  await expect(page.getByText('Add details')).toBeVisible();
  await captureScreenshot(page, 'guidance/reports');

  await pressButton(page, /Low clearance/);
  await captureDrive(page, 'report-details');
});

test('location permission', async ({ page }) => {
  await setLocationPermission(page, 'approximate');
  await openSignedIn(page, await createAccount());
  await expect(page.getByTestId('location-permission-card')).toBeVisible();
  await captureDrive(page, 'approximate-location');
});
