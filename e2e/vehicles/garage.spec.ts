import { fillField, pressButton } from '../account/controls';
import { createAccount, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('a second RV is added, set as active, and reads back as it was typed', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/garage');
  await pressButton(page, 'Add an RV');
  await fillField(page, 'Name', 'Tall One');
  await fillField(page, 'Height, feet', '13');
  await fillField(page, 'Height, inches', '4');
  await fillField(page, 'Length, feet', '42');
  await fillField(page, 'Weight', '24,000');
  await pressButton(page, 'Save RV');

  await pressButton(page, 'Set as active');

  await expect(page.getByTestId('rv-card')).toContainText(
    /Tall One.*Active.*13′4″.*42′.*24,000 lb/,
  );
  await expect
    .poll(async () => (await account.api.get('/me')).activeRvId)
    .not.toBe(account.user.activeRvId);
});

test('deleting the only RV, even with unsaved edits, leads to RV setup', async ({ page }) => {
  await openSignedIn(page, await createAccount(), '/garage');
  await pressButton(page, 'Edit Big Sky');
  await fillField(page, 'Name', 'Renamed');

  await pressButton(page, 'Delete this RV');
  await pressButton(page, 'Delete RV');

  await expect(page.getByRole('heading', { name: 'Set up your RV' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
