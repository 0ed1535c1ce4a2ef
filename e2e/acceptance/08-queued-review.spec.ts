import {
  createPark,
  fillReview,
  locateButton,
  openTab,
  REVIEW_TEXT,
} from '../campgrounds/directoryDriver';
import { goOffline, goOnline } from '../support/connection';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('a review posted offline is Pending, and reaches another user within 30 s', async ({
  page,
  otherPage,
}) => {
  const parkPath = `/campgrounds/${(await createPark()).id}`;
  await openSignedIn(otherPage, await createAccount('free'), parkPath);
  await openTab(otherPage, 'Reviews');
  await expect(otherPage.getByRole('heading', { name: 'No reviews yet' })).toBeVisible();
  await openSignedIn(page, await createAccount('verified'), parkPath);
  await expect(locateButton(page, 'Write review')).toBeVisible();

  await goOffline(page);
  await fillReview(page, 5);
  await locateButton(page, 'Post review').click();
  await expect(page.getByTestId('review-card')).toContainText('Pending');
  await expect(otherPage.getByText(REVIEW_TEXT)).toHaveCount(0);

  await goOnline(page);
  await expect(otherPage.getByText(REVIEW_TEXT)).toBeVisible({ timeout: 30_000 });
  await expect(page.getByTestId('review-card')).not.toContainText('Pending');
});
