import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import locations from '../../dev/demo-locations.json';
import { createPark, locateButton, postReview } from '../campgrounds/directoryDriver';
import { drawPhoto } from '../campgrounds/photos';
import { jumpMapTo, pressMapAt, waitForMapIdle } from '../map/mapDriver';
import {
  flagContent,
  openAsModerator,
  openQueue,
  postTicket,
  reportLowBridge,
} from '../moderation/moderationDriver';
import { createAccount, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const QUEUE_PATTERN = `${API_URL}/moderation/**`;
const LONG_ROAD_NAME = 'Grand Army of the Republic Highway Frontage Road';

async function fillQueues(page: Page): Promise<void> {
  const author = await createAccount('verified', { displayName: 'Dana Whitfield' });
  const park = await createPark(
    `Lone Pine Hot Springs and Guest Ranch ${randomUUID().slice(0, 4)}`,
  );
  const review = await postReview(park.id, 1, author);
  const form = new FormData();
  form.append('id', randomUUID());
  form.append('file', new Blob([new Uint8Array((await drawPhoto(page, 205)).buffer)]), 'photo.png');
  await author.api.send({ method: 'post', url: `/reviews/${review.id}/photos`, data: form });
  await flagContent('review', review.id, [
    'Not accurate',
    'Not accurate',
    'This is about another park.',
  ]);
  await author.api.post('/suggestions', {
    body: {
      ...locations.restArea,
      id: randomUUID(),
      name: 'Mesa View RV Park',
      types: ['private'],
      amenities: ['electric', 'amp50', 'water', 'sewer'],
      maxSiteLengthM: 19.812,
      website: 'https://mesaview.example.com/reservations',
      note: 'Opened last spring, right behind the rest area.',
    },
  });
  await reportLowBridge(author, { limitM: 3.3528, note: 'Repaved. The new sign says 11 feet.' });
}

const goBack = (page: Page) => locateButton(page, 'Back').click();

test('community queues', async ({ page }) => {
  await fillQueues(page);
  await openAsModerator(page, '/moderation');
  await page.getByText(/items are waiting/).waitFor();
  await captureScreenshot(page, 'moderation/overview');

  await openQueue(page, 'Flagged content');
  await page.getByText('Not accurate (2)').first().scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'moderation/cases');
  await goBack(page);

  await openQueue(page, 'Verification requests');
  await locateButton(page, 'Decline').first().waitFor();
  await captureScreenshot(page, 'moderation/verifications');
  await goBack(page);

  await openQueue(page, 'Park suggestions');
  await page.getByText('Mesa View RV Park').first().waitFor();
  await captureScreenshot(page, 'moderation/suggestions');
  await locateButton(page, 'Show on map').first().click();
  await waitForMapIdle(page);
  await captureScreenshot(page, 'moderation/location');
  await goBack(page);
  await goBack(page);

  await openQueue(page, 'Support requests');
  await locateButton(page, 'Answer').first().waitFor();
  await captureScreenshot(page, 'moderation/tickets');
  await locateButton(page, 'Answer').first().click();
  await page.getByRole('textbox', { name: 'Reply' }).fill('Yes. Each trip uses your active RV.');
  await captureScreenshot(page, 'moderation/reply');
});

test('road safety', async ({ page }) => {
  await reportLowBridge(await createAccount(), { kind: 'weight' });
  const { api } = await openAsModerator(page, '/moderation');
  // Higher than any RV, so that it changes no other screenshot's route.
  const { lat, lng } = locations.tunnel;
  await api.post('/moderation/restriction-overrides', {
    body: { kind: 'height', lat, lng, limitM: 4.7244, note: 'Posted at both portals.' },
  });

  await openQueue(page, 'Driver reports');
  await locateButton(page, 'Review report').first().waitFor();
  await captureScreenshot(page, 'moderation/reports');
  await locateButton(page, 'Review report').first().click();
  await waitForMapIdle(page);
  await captureScreenshot(page, 'moderation/report');
  await locateButton(page, 'Set limit').click();
  await captureScreenshot(page, 'moderation/report-limit');
  await locateButton(page, 'Close').last().click();
  await goBack(page);
  await goBack(page);

  await openQueue(page, 'Road limits');
  await locateButton(page, 'Remove').first().waitFor();
  await captureScreenshot(page, 'moderation/overrides');
  await locateButton(page, 'Add a limit').click();
  await jumpMapTo(page, locations.lowBridge, 13);
  await pressMapAt(page, locations.lowBridge);
  await captureScreenshot(page, 'moderation/override-position');
  await locateButton(page, 'Continue').click();
  await locateButton(page, 'Save limit').click();
  await expect(page.getByText('Enter the posted limit.')).toBeVisible();
  await captureScreenshot(page, 'moderation/override-form');
});

test('traffic alerts and closed parks', async ({ page }) => {
  const park = await createPark(`Old Stagecoach Stop Campground ${randomUUID().slice(0, 4)}`);
  const driver = await createAccount('verified');
  const { api } = await openAsModerator(page, '/moderation');
  const id = randomUUID();
  await driver.api.post('/corrections', { body: { id, campgroundId: park.id, isClosed: true } });
  await api.post('/moderation/suggestions/{id}/decision', {
    path: { id },
    body: { decision: 'approve' },
  });
  // Outside the region, so that they appear on no other screenshot's route.
  const { lat, lng } = locations.outsideCoverage;
  await api.post('/traffic', {
    body: { id: randomUUID(), kind: 'closure', roadName: 'US 6', lat, lng },
  });
  await driver.api.post('/traffic', {
    body: { id: randomUUID(), kind: 'jam', roadName: LONG_ROAD_NAME, lat, lng },
  });

  await openQueue(page, 'Closed parks');
  await locateButton(page, 'Reopen').first().waitFor();
  await captureScreenshot(page, 'moderation/closures');
  await goBack(page);

  await openQueue(page, 'Traffic alerts');
  await locateButton(page, 'Clear').first().waitFor();
  await captureScreenshot(page, 'moderation/alerts');
  await locateButton(page, 'Add an alert').click();
  await jumpMapTo(page, locations.lowBridge, 13);
  await pressMapAt(page, locations.lowBridge);
  await locateButton(page, 'Continue').click();
  await captureScreenshot(page, 'moderation/alert-form');
});

test('long text', async ({ page }) => {
  const displayName = 'Wilhelmina Featherstonehaugh-Whitfield';
  const sender = await createAccount('free', { displayName });
  const subject = 'The planned route over the pass and the one on my phone are not the same';
  const { id } = await postTicket(sender, subject, `${subject}. `.repeat(12));
  const { api } = await openAsModerator(page, '/moderation/tickets');
  await api.post('/moderation/tickets/{id}/close', { path: { id } });

  await page.getByRole('radio', { name: 'Closed' }).click();
  await page.getByRole('group', { name: subject }).first().waitFor();
  await captureScreenshot(page, 'moderation/long-text');
});

test('queue states', async ({ page }) => {
  await page.route(QUEUE_PATTERN, () => undefined);
  await openAsModerator(page, '/moderation/cases');
  await page.getByRole('radio', { name: 'Hidden' }).waitFor();
  await captureScreenshot(page, 'moderation/loading');

  await page.route(QUEUE_PATTERN, (route) =>
    route.fulfill({ status: 500, json: { code: 'error' } }),
  );
  await page.reload();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreenshot(page, 'moderation/error');

  await page.route(QUEUE_PATTERN, (route) => route.fulfill({ json: { results: [], next: null } }));
  await locateButton(page, 'Try again').click();
  await expect(page.getByText('No flagged content')).toBeVisible();
  await captureScreenshot(page, 'moderation/empty');

  await page.unroute(QUEUE_PATTERN);
  await goOffline(page);
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await expect(page.getByText('Moderation needs a connection')).toBeVisible();
  await captureScreenshot(page, 'moderation/offline');
});

test('without the role', async ({ page }) => {
  await openSignedIn(page, await createAccount(), '/moderation');
  await expect(page.getByText('For moderators only')).toBeVisible();
  await captureScreenshot(page, 'moderation/forbidden');
});
