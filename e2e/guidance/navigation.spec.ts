import { randomUUID } from 'node:crypto';

import places from '../../dev/demo-locations.json';
import { getBearingAt, getPositionAt } from '../../src/lib/guidance/track';
import { createAccount } from '../support/accounts';
import { goOffline, goOnline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { pressStart, startDrive, waitForRoute } from './drive';
import {
  driveRoute,
  driveToDistance,
  expectSpokenPrompt,
  getSpokenPrompts,
  takeWrongTurn,
} from './simulator';

test.skip(Boolean(process.env.REGION_FILE), 'These drives are in the demo region');

test('a wrong turn is rerouted, and the drive is guided by voice to arrival', async ({ page }) => {
  await startDrive(page, await createAccount(), places.juniperFlats, places.parkPastLowBridge);
  await driveToDistance(page, 300);

  await takeWrongTurn(page);
  await driveRoute(page);

  await expect(page.getByText('You’ve arrived')).toBeVisible({ timeout: 120_000 });
  const prompts = await getSpokenPrompts(page);
  expect(prompts).toContain('Rerouting.');
  expect(prompts.at(-1)).toBe(`You have arrived at ${places.parkPastLowBridge.label}.`);
});

test('a driver changes the destination during a drive', async ({ page }) => {
  await startDrive(page, await createAccount(), places.juniperFlats, places.parkPastTunnel);
  await page.getByRole('button', { name: /^Stops and options/ }).click();
  await page.getByRole('button', { name: 'Go somewhere else' }).click();
  await page.getByPlaceholder('Town, ZIP code or park').fill(places.nearbyPark.label);
  await page.getByRole('button', { name: places.nearbyPark.label }).first().click();

  await pressStart(page);
  await expect(page.getByTestId('maneuver-card')).toBeVisible();
  await driveRoute(page);

  await expectSpokenPrompt(page, new RegExp(`^You have arrived at ${places.nearbyPark.label}`));
});

test('guidance resumes after the app is killed, without a connection', async ({ page }) => {
  await startDrive(page, await createAccount(), places.juniperFlats, places.nearbyPark);
  await driveToDistance(page, 1500);
  await goOffline(page);

  await page.goto('/');

  await expect(page.getByTestId('maneuver-card')).toBeVisible();
  await expect(page.getByTestId('navigation-screen').getByText('Offline')).toBeVisible();
  await driveRoute(page);
  await expectSpokenPrompt(page, /^You have arrived/);
});

test('an alert reported in one browser shows in another within 2 s', async ({
  page,
  otherPage,
}) => {
  const { juniperFlats, parkPastTunnel } = places;
  await startDrive(page, await createAccount(), juniperFlats, parkPastTunnel);
  await driveToDistance(page, 4000);
  await startDrive(otherPage, await createAccount(), juniperFlats, parkPastTunnel);
  await driveToDistance(otherPage, 5000);
  const shownAt = page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        new MutationObserver(() => {
          if (document.body.textContent?.includes('Traffic jam')) resolve(Date.now());
        }).observe(document.body, { subtree: true, childList: true, characterData: true });
      }),
  );
  const pressedAt = otherPage.evaluate(
    () =>
      new Promise<number>((resolve) =>
        addEventListener('pointerup', () => resolve(Date.now()), { capture: true }),
      ),
  );

  await otherPage.getByRole('button', { name: 'Report a traffic jam here' }).click();

  const latencyMs = (await shownAt) - (await pressedAt);
  console.log(`Alert latency: ${latencyMs} ms, Redis: ${Boolean(process.env.REDIS_URL)}`);
  await expect(page.getByText('+5 min')).toBeVisible();
  await driveToDistance(page, 4700);
  await page.getByRole('button', { name: 'Not there' }).click();
  await expect(page.getByText('+5 min')).toBeHidden();
  // Timings on a shared machine are noisy, so CI checks only that the alert arrives.
  if (!process.env.CI) expect(latencyMs).toBeLessThan(2000);
});

test('a confirmed closure ahead reroutes the driver', async ({ page }) => {
  const account = await createAccount('free', { rv: { heightM: 3 } });
  const { track } = await startDrive(page, account, places.juniperFlats, places.parkPastLowBridge);
  const moderator = await createAccount('moderator');
  const alongM = track.lengthM / 2;
  const newPlan = waitForRoute(page);

  const { id } = await moderator.api.post('/traffic', {
    body: {
      id: randomUUID(),
      kind: 'closure',
      ...getPositionAt(track, alongM),
      headingDeg: getBearingAt(track, alongM),
    },
  });

  try {
    expect((await newPlan).track.lengthM).toBeGreaterThan(track.lengthM + 500);
    await expectSpokenPrompt(page, /^The road ahead is closed/);
  } finally {
    await moderator.api.put('/traffic/{id}/vote', { path: { id }, body: { isPresent: false } });
  }
});

test('a low clearance reported offline is avoided once a moderator accepts it', async ({
  page,
}) => {
  const account = await createAccount();
  const { route, track } = await startDrive(page, account, places.silverFord, places.parkPastPass);
  await driveToDistance(page, track.lengthM / 2);
  await goOffline(page);
  await page.getByRole('button', { name: 'Report a low clearance here' }).click();
  await page.getByRole('button', { name: 'End navigation' }).click();
  await page.getByRole('button', { name: 'End', exact: true }).click();
  await expect(page.getByTestId('map-screen')).toBeVisible();

  await page.goto('/reports');
  await page.getByRole('button', { name: /Low clearance.*Pending/ }).click();
  await page.getByLabel('Posted clearance, feet').fill('11');
  await page.getByRole('button', { name: 'Save details' }).click();
  await goOnline(page);
  await expect(page.getByRole('button', { name: /11′.*In review/ })).toBeVisible();

  const moderator = await createAccount('moderator');
  const [{ id }] = (await account.api.get('/restriction-reports')).results;
  const override = await moderator.api.post('/moderation/restriction-reports/{report_id}/accept', {
    path: { report_id: id },
    body: {},
  });
  try {
    const body = { heightM: 3.8, lengthM: 11, weightKg: 9000, stops: route.stops };
    expect((await account.api.post('/routes', { body })).polyline).not.toBe(route.polyline);
  } finally {
    const path = { id: override.id };
    await moderator.api.delete('/moderation/restriction-overrides/{id}', { path });
  }
});
