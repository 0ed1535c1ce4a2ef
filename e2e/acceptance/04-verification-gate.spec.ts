import { findPark, locateButton } from '../campgrounds/directoryDriver';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('an unverified user who taps Write review sees "Get verified" and no form', async ({
  page,
}) => {
  const account = await createAccount('free');
  const park = await findPark(account, 'Sagebrush RV Park');
  await openSignedIn(page, account, `/campgrounds/${park.id}`);

  await locateButton(page, 'Write review').click();

  await expect(page.getByRole('heading', { name: 'Get verified' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(locateButton(page, 'Post review')).toHaveCount(0);
});
