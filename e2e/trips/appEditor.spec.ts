import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { clickButton, createTrip, fetchTrip } from './tripsDriver';

test('a park found in the editor becomes the last stop, and the overview routes to it', async ({
  page,
}) => {
  const account = await createAccount('pro');
  const trip = await createTrip(account);
  await openSignedIn(page, account, `/trips/${trip.id}`);

  await clickButton(page, 'Edit stops');
  await clickButton(page, 'Add a stop');
  await page.getByPlaceholder('Town, ZIP code or park').fill('Ophir Summit');
  await page.getByText('Ophir Summit Campground').click();
  await clickButton(page, 'Save changes');

  await expect(page.getByText(/^Steep, winding pass on Ophir Pass Road/)).toBeAttached();
  expect((await fetchTrip(account, trip)).stops[3]).toMatchObject({
    label: 'Ophir Summit Campground',
    campgroundId: expect.any(String),
  });
});
