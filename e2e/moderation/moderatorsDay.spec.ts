import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getDistanceM, type LatLng } from '../../src/lib/geo/geometry';
import { decodePolyline } from '../../src/lib/geo/polyline';
import { findPark, locateButton, postReview, REVIEW_TEXT } from '../campgrounds/directoryDriver';
import { jumpMapTo, pressMapAt, waitForMapIdle } from '../map/mapDriver';
import { createAccount, openSignedIn, type Account } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';
import {
  flagContent,
  openAsModerator,
  openQueue,
  postTicket,
  pressCardButton,
} from './moderationDriver';

test.skip(
  !process.env.REGION_FILE?.includes('northern-arizona'),
  'REGION_FILE is not northern-arizona',
);

const DEAD_HORSE_BBOX = '-112.04,34.74,-112.0,34.77';
const REGION_BBOX = '-114.5,34,-110,36.5';
const FLAGSTAFF = { lat: 35.1983, lng: -111.6513 };
const EAST_FLAGSTAFF = { lat: 35.2176, lng: -111.5925 };
const MOTORHOME = { heightM: 3.8, lengthM: 11, weightKg: 9000 };
const ON_ROUTE_TOLERANCE_M = 15;

async function fetchRoutePoints({ api }: Account): Promise<LatLng[]> {
  const stops = [FLAGSTAFF, EAST_FLAGSTAFF];
  return decodePolyline((await api.post('/routes', { body: { stops, ...MOTORHOME } })).polyline);
}

async function isOnNextRoute(driver: Account, position: LatLng): Promise<boolean> {
  const points = await fetchRoutePoints(driver);
  return points.some((point) => getDistanceM(point, position) < ON_ROUTE_TOLERANCE_M);
}

async function listAlerts({ api }: Account) {
  const { results } = await api.get('/traffic', { query: { bbox: REGION_BBOX } });
  return results.map(({ roadName, isConfirmed }) => ({ roadName, isConfirmed }));
}

async function decideCard(page: Page, cardName: string, button: string, expectedToast: string) {
  await pressCardButton(page, cardName, button);
  await expect(page.getByText(expectedToast)).toBeVisible();
}

test('a moderator works through every queue', async ({ page, otherPage }) => {
  test.setTimeout(600_000);
  const rver = await createAccount('free', { displayName: 'Rosa Marsh' });
  const [park] = (await rver.api.get('/campgrounds', { query: { bbox: DEAD_HORSE_BBOX } })).results;
  const fetchPark = () => rver.api.get('/campgrounds/{id}', { path: { id: park.id } });
  const returnToOverview = () => locateButton(page, 'Back').click();
  await openSignedIn(otherPage, rver, `/campgrounds/${park.id}`);
  await openAsModerator(page, '/account');
  await locateButton(page, /^Moderation/).click();

  await test.step('verify an RVer', async () => {
    const body = { id: randomUUID(), message: 'Full-timers since 2021.' };
    await rver.api.post('/verification-requests', { body });
    await openQueue(page, 'Verification requests');
    await decideCard(page, 'Rosa Marsh', 'Approve', 'Rosa Marsh is verified');
    expect((await rver.api.get('/me')).verified).toBe(true);
    await returnToOverview();
  });

  await test.step('hide a flagged review, and restore it', async () => {
    await flagContent('review', (await postReview(park.id, 2, rver)).id, ['Not accurate']);
    await otherPage.getByRole('tab', { name: 'Reviews' }).click();
    await expect(otherPage.getByText(REVIEW_TEXT)).toBeVisible();
    await openQueue(page, 'Flagged content');
    await decideCard(page, park.name, 'Hide', 'Hidden from the directory');
    await expect(otherPage.getByText(REVIEW_TEXT)).toBeHidden();

    await page.getByRole('radio', { name: 'Hidden' }).click();
    await decideCard(page, park.name, 'Restore', 'Restored and visible');
    await expect(otherPage.getByText(REVIEW_TEXT)).toBeVisible();
    expect((await fetchPark()).avgRating).toBe(2);
    await returnToOverview();
  });

  await test.step('keep a tip hidden that three RVers flagged', async () => {
    const tip = await rver.api.post('/tips', {
      body: { id: randomUUID(), campgroundId: park.id, category: 'other', text: 'Lots for sale!' },
    });
    await flagContent('tip', tip.id, ['Spam', 'Spam', 'Spam']);
    await openQueue(page, 'Flagged content');
    await expect(page.getByText('Spam (3)')).toBeVisible();
    await captureScreenshot(page, 'day/flagged-tip');
    await decideCard(page, park.name, 'Keep hidden', 'Hidden from the directory');
    expect((await fetchPark()).tips).toEqual([]);
    await returnToOverview();
  });

  await test.step('list a new park, decline a duplicate and apply a correction', async () => {
    for (const suggestion of [
      { name: 'Mesa View RV Park', lat: 34.9, lng: -111.95 },
      { name: 'Verde River Camp', lat: park.lat, lng: park.lng },
    ]) {
      await rver.api.post('/suggestions', { body: { id: randomUUID(), ...suggestion } });
    }
    await rver.api.post('/corrections', {
      body: { id: randomUUID(), campgroundId: park.id, maxSiteLengthM: 18.288 },
    });
    await openQueue(page, 'Park suggestions');
    await expect(page.getByText(/is already listed next to this spot/)).toHaveCount(1);
    await captureScreenshot(page, 'day/suggestions');
    await decideCard(page, 'Mesa View RV Park', 'Approve', 'The directory is updated');
    await decideCard(page, 'Verde River Camp', 'Decline', 'Suggestion declined');
    await decideCard(page, park.name, 'Approve', 'The directory is updated');
    expect((await findPark(rver, 'Mesa View RV Park')).lat).toBe(34.9);
    expect((await fetchPark()).maxSiteLengthM).toBe(18.288);
    await returnToOverview();
  });

  await test.step('approve a closure by mistake, and undo it', async () => {
    const body = { id: randomUUID(), campgroundId: park.id, isClosed: true };
    await rver.api.post('/corrections', { body });
    await openQueue(page, 'Park suggestions');
    await pressCardButton(page, park.name, 'Approve');
    await expect(page.getByText('No suggestions')).toBeVisible();
    await expect(fetchPark()).rejects.toThrow();
    await returnToOverview();

    await openQueue(page, 'Closed parks');
    await decideCard(page, park.name, 'Reopen', `${park.name} is reopened`);
    expect(await fetchPark()).toMatchObject({ avgRating: 2, maxSiteLengthM: 18.288 });
    await returnToOverview();
  });

  await test.step('answer a support request', async () => {
    const { id, subject } = await postTicket(rver, 'A second truck', 'Can I add one?');
    await otherPage.goto(`/support/${id}`);
    await openQueue(page, 'Support requests');
    await pressCardButton(page, subject, 'Answer');
    await page.getByRole('textbox', { name: 'Reply' }).fill('Yes, as a second RV.');
    await locateButton(page, 'Send reply').click();
    await expect(otherPage.getByText('Yes, as a second RV.')).toBeVisible();
    await returnToOverview();
  });

  const routePoints = await fetchRoutePoints(rver);
  const position = routePoints[Math.floor(routePoints.length / 2)];

  await test.step('confirm and clear a driver’s alert, and add a closure', async () => {
    const roadName = 'East Route 66';
    await rver.api.post('/traffic', {
      body: { id: randomUUID(), kind: 'closure', roadName, ...position },
    });
    await openQueue(page, 'Traffic alerts');
    await decideCard(page, roadName, 'Confirm', 'Confirmed, and its time starts over');
    expect(await listAlerts(rver)).toContainEqual({ roadName, isConfirmed: true });
    await decideCard(page, roadName, 'Clear', 'Alert cleared');
    expect(await listAlerts(rver)).not.toContainEqual({ roadName, isConfirmed: true });

    await locateButton(page, 'Add an alert').click();
    await jumpMapTo(page, position, 13);
    await pressMapAt(page, position);
    await captureScreenshot(page, 'day/alert-position');
    await locateButton(page, 'Continue').click();
    await page.getByRole('radio', { name: 'Road closed' }).click();
    await page.getByRole('textbox', { name: /^Road name/ }).fill('Route 66');
    await locateButton(page, 'Send alert').click();
    await expect(page.getByRole('group', { name: 'Route 66', exact: true })).toBeVisible();
    expect(await listAlerts(rver)).toContainEqual({ roadName: 'Route 66', isConfirmed: true });
    await decideCard(page, 'Route 66', 'Clear', 'Alert cleared');
    await returnToOverview();
  });

  await test.step('turn a low-clearance report into a limit that the next route avoids', async () => {
    await rver.api.post('/restriction-reports', {
      body: { id: randomUUID(), kind: 'height', limitM: 3.3528, ...position },
    });
    expect(await isOnNextRoute(rver, position)).toBe(true);
    await openQueue(page, 'Driver reports');
    await locateButton(page, 'Review report').click();
    await waitForMapIdle(page);
    await captureScreenshot(page, 'day/report');
    await locateButton(page, 'Set limit').click();
    await locateButton(page, 'Save limit').click();
    await expect(page.getByText('No driver reports')).toBeVisible();
    expect(await isOnNextRoute(rver, position)).toBe(false);
    await returnToOverview();
  });
});
