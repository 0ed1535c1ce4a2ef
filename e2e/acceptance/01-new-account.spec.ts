import { fillField, pressButton, signIn } from '../account/controls';
import { createEmail, openAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('a new account lands on RV setup, and the saved RV is active', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');
  await signIn(page, email);
  await expect(page.getByRole('heading', { name: 'Set up your RV' })).toBeVisible();

  await fillField(page, 'Name', 'Big Sky');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await fillField(page, 'Height, meters', '3.8');
  await fillField(page, 'Length, meters', '11');
  await fillField(page, 'Weight', '9000');
  await pressButton(page, 'Save RV');

  await expect(
    page.getByRole('button', { name: 'Active RV: Big Sky, 3.8 m · 11 m · 9,000 kg' }),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Garage' }).click();
  await expect(page.getByTestId('rv-card').getByText('Active', { exact: true })).toBeVisible();
  const { api, user } = await openAccount(email);
  expect((await api.get('/rvs')).results).toMatchObject([
    { id: user.activeRvId, heightM: 3.8, lengthM: 11, weightKg: 9000, widthM: 2.6 },
  ]);
});
