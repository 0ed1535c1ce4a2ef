import { applyFilters, getPinNames, waitForPins } from '../campgrounds/directoryDriver';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('BLM and Passport America leave only the pins that carry both', async ({ page }) => {
  const account = await createAccount();
  const { results } = await account.api.get('/campgrounds');
  const blmParks = results.filter(({ types }) => types.includes('blm'));
  const discountParks = results.filter(({ discounts }) => discounts.includes('passportAmerica'));
  const expectedNames = blmParks
    .filter((park) => discountParks.includes(park))
    .map(({ name }) => name);
  expect(expectedNames.length).toBeGreaterThan(0);
  expect(expectedNames.length).toBeLessThan(Math.min(blmParks.length, discountParks.length));
  await openSignedIn(page, account);
  await waitForPins(page);

  await applyFilters(page, ['BLM', 'Passport America']);

  await expect.poll(() => getPinNames(page)).toEqual(expectedNames.sort());
});
