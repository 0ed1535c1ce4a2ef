import locations from '../../dev/demo-locations.json';
import { locateButton, pressPin } from '../campgrounds/directoryDriver';
import { setLocationPermission } from '../guidance/simulator';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('with location denied the map shows a prompt and Navigate is disabled', async ({ page }) => {
  await setLocationPermission(page, 'denied');
  await openSignedIn(page, await createAccount());
  await expect(page.getByTestId('location-permission-card')).toBeVisible();

  await pressPin(page, locations.nearbyPark);

  await expect(page.getByTestId('summary-card')).toContainText(locations.nearbyPark.label);
  await expect(locateButton(page, 'Navigate here')).toBeDisabled();
});
