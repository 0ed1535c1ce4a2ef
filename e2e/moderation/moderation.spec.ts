import { randomUUID } from 'node:crypto';

import locations from '../../dev/demo-locations.json';
import { createPark, findPark, locateButton, postReview } from '../campgrounds/directoryDriver';
import { createAccount, openSignedIn, type Account } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  flagContent,
  openAsModerator,
  postTicket,
  pressCardButton,
  pressDialogButton,
  reportLowBridge,
} from './moderationDriver';

const createUniqueName = (prefix: string) => `${prefix} ${randomUUID().slice(0, 8)}`;

test('approving a review that three flags hid restores the rating', async ({ page }) => {
  const park = await createPark();
  await flagContent('review', (await postReview(park.id, 2)).id, ['Spam', 'Spam', 'Rude']);
  const moderator = await openAsModerator(page, '/moderation');
  expect((await findPark(moderator, park.name)).avgRating).toBeNull();

  await locateButton(page, /^Flagged content/).click();
  await pressCardButton(page, park.name, 'Approve');

  await expect(page.getByText(park.name)).toBeHidden();
  expect((await findPark(moderator, park.name)).avgRating).toBe(2);
});

test('approving a request verifies its sender', async ({ page }) => {
  const displayName = createUniqueName('Rosa');
  const { api } = await createAccount('free', { displayName });
  await api.post('/verification-requests', {
    body: { id: randomUUID(), message: 'Full-timers since 2021.' },
  });
  await openAsModerator(page, '/moderation/verifications');

  await pressCardButton(page, displayName, 'Approve');

  await expect(page.getByText(`${displayName} is verified`)).toBeVisible();
  expect((await api.get('/me')).verified).toBe(true);
});

test('approving a correction changes the park', async ({ page }) => {
  const park = await createPark();
  const moderator = await openAsModerator(page, '/moderation');
  await moderator.api.post('/corrections', {
    body: { id: randomUUID(), campgroundId: park.id, discounts: ['goodSam'] },
  });

  await locateButton(page, /^Park suggestions/).click();
  await pressCardButton(page, park.name, 'Approve');

  await expect(page.getByText('The directory is updated')).toBeVisible();
  expect((await findPark(moderator, park.name)).discounts).toEqual(['goodSam']);
});

test('a reply and the closing appear live on the sender’s screen', async ({ page, otherPage }) => {
  const sender = await createAccount();
  const { id, subject } = await postTicket(sender, createUniqueName('Question'), 'Can I export?');
  await openSignedIn(otherPage, sender, `/support/${id}`);
  await expect(otherPage.getByText('Open', { exact: true })).toBeVisible();
  await openAsModerator(page, '/moderation/tickets');

  await pressCardButton(page, subject, 'Answer');
  await page.getByRole('textbox', { name: 'Reply' }).fill('Yes, from <b>Garage</b>.');
  await locateButton(page, 'Send reply').click();
  await expect(otherPage.getByText('Yes, from <b>Garage</b>.')).toBeVisible();

  await page.getByRole('radio', { name: 'Answered' }).click();
  await pressCardButton(page, subject, 'Close request');
  await expect(otherPage.getByText('Closed', { exact: true })).toBeVisible();
});

async function getAvoidedLimitsM({ api }: Account) {
  const stops = [locations.juniperFlats, locations.parkPastLowBridge];
  const van = { heightM: 3, lengthM: 7, weightKg: 4000 };
  const route = await api.post('/routes', { body: { stops, ...van } });
  return route.avoidedRestrictions.map(({ limitM }) => limitM);
}

test('an accepted report changes routes until its limit is removed', async ({ page }) => {
  const driver = await createAccount();
  const { id, roadName } = await reportLowBridge(driver, {});
  await openAsModerator(page, `/moderation/reports/${id}`);

  await locateButton(page, 'Set limit').click();
  await page.getByLabel('Posted limit, feet').fill('9');
  await locateButton(page, 'Save limit').click();
  await expect(page.getByText('Saved. New routes use it now.')).toBeVisible();
  expect(await getAvoidedLimitsM(driver)).toEqual([2.743]);

  await page.goto('/moderation/overrides');
  await pressCardButton(page, roadName, 'Remove');
  await pressDialogButton(page, 'Remove');
  await expect(page.getByText('Limit removed')).toBeVisible();
  expect(await getAvoidedLimitsM(driver)).toEqual([]);
});
