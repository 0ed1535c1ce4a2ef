import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  choosePhotos,
  createPark,
  fillReview,
  findPark,
  locateButton,
  openTab,
  postReview,
} from '../campgrounds/directoryDriver';
import { drawPhoto } from '../campgrounds/photos';
import { waitForMapIdle } from '../map/mapDriver';
import { createAccount, openSignedIn } from '../support/accounts';
import { goOffline, goOnline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const capture = (page: Page, name: string) => captureScreenshot(page, `reviews/${name}`);
const createNamedPark = () => createPark(`Willow Lake RV Park ${randomUUID().slice(0, 4)}`);

test('verification', async ({ page }) => {
  const account = await createAccount('free');
  await openSignedIn(
    page,
    account,
    `/campgrounds/${(await findPark(account, 'Sagebrush RV Park')).id}`,
  );
  await locateButton(page, 'Write review').click();
  await capture(page, 'gate');
  await locateButton(page, 'Request verification').click();
  await capture(page, 'verification-form');
  await page.getByRole('textbox').fill('Full time in a 36 ft motorhome since 2021.');
  await locateButton(page, 'Send request').click();
  await expect(page.getByRole('heading', { name: 'Your request is in' })).toBeVisible();
  await capture(page, 'verification-pending');
});

test('a review, from its draft to its photos', async ({ page }) => {
  const park = await createNamedPark();
  await openSignedIn(page, await createAccount('verified'), `/campgrounds/${park.id}`);
  await locateButton(page, 'Write review').click();
  await capture(page, 'review-empty');
  await locateButton(page, 'Post review').click();
  await capture(page, 'review-errors');
  await locateButton(page, 'Back').click();
  await fillReview(page, 4);
  await page.getByRole('radio', { name: 'Lot spacing: 5 stars' }).click();
  await capture(page, 'review-filled');
  await page.getByRole('textbox', { name: 'Download speed' }).fill('42');
  await page.getByRole('radio', { name: 'Verizon' }).click();
  await choosePhotos(page, [await drawPhoto(page, 20), await drawPhoto(page, 200)]);
  await locateButton(page, 'Remove photo 2').scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 600);
  await capture(page, 'review-photos');

  await goOffline(page);
  await locateButton(page, 'Post review').click();
  await page.getByTestId('review-card').scrollIntoViewIfNeeded();
  await capture(page, 'review-pending');
  await goOnline(page);
  await locateButton(page, 'Open photo 2 of 2').click();
  await capture(page, 'photo-viewer');
  await locateButton(page, 'Close photos').click();
  await openTab(page, 'Overview');
  await page.getByRole('heading', { name: park.name }).scrollIntoViewIfNeeded();
  await capture(page, 'detail-with-photo');
  await locateButton(page, 'Write review').click();
  await capture(page, 'review-too-soon');
});

test('a refused review, a report and a tip', async ({ page }) => {
  const park = await createNamedPark();
  const account = await createAccount('verified');
  await postReview(park.id, 3);
  await openSignedIn(page, account, `/campgrounds/${park.id}`);
  await fillReview(page, 2, 'The water pressure was very low all weekend.');
  await postReview(park.id, 5, account);
  await locateButton(page, 'Post review').click();
  await locateButton(page, 'Edit').scrollIntoViewIfNeeded();
  await capture(page, 'review-refused');
  await locateButton(page, 'Edit').click();
  await capture(page, 'review-edit');
  await locateButton(page, 'Back').click();

  await locateButton(page, 'Report this review').click();
  await capture(page, 'flag');
  await locateButton(page, 'Close').click();
  await openTab(page, 'Tips');
  await locateButton(page, 'Add tip').click();
  await capture(page, 'tip');
});

test('a correction and a suggestion', async ({ page }) => {
  const account = await createAccount('verified');
  await openSignedIn(
    page,
    account,
    `/campgrounds/${(await findPark(account, 'Old Mill Campground')).id}`,
  );
  await locateButton(page, /^Suggest a correction/).click();
  await capture(page, 'correction');
  await locateButton(page, 'Send correction').click();
  await capture(page, 'correction-unchanged');

  await page.goto('/campgrounds/suggest');
  await locateButton(page, 'I’m here now').click();
  await waitForMapIdle(page);
  await capture(page, 'suggestion');
});
