import { createPark, fillReview, locateButton, postReview } from '../campgrounds/directoryDriver';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('a 4-star review after a 2-star review shows 3.0 from 2 reviews', async ({ page }) => {
  const park = await createPark();
  await postReview(park.id, 2);
  await openSignedIn(page, await createAccount('verified'), `/campgrounds/${park.id}`);
  await expect(page.getByLabel('Rated 2.0 out of 5, 1 review')).toBeVisible();

  await fillReview(page, 4);
  await locateButton(page, 'Post review').click();

  const summary = page.getByTestId('rating-summary');
  await expect(summary.getByText('3.0', { exact: true })).toBeVisible();
  await expect(summary.getByText('2 reviews', { exact: true })).toBeVisible();
});
