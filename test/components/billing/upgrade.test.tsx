import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBilling, FORCED_OUTCOME_KEY } from '../../../dev/fakeBilling';
import { PRO_STANDING } from '../../fakes/api/accounts';
import { createApiError } from '../../fakes/api/fakeApi';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';

async function openWithFakeStore() {
  const context = await createTestApp();
  context.services.createBilling = (api) => createFakeBilling(api, context.services);
  renderApp(context, '/upgrade');
  return { ...context, buyButton: await screen.findByText('Get Pro for $49.99 a year') };
}

test('a purchase that the server accepts shows the membership', async () => {
  const { fakeApi, account, buyButton } = await openWithFakeStore();
  fakeApi.handle('post', '/billing/receipts', () => Object.assign(account.user, PRO_STANDING));

  fireEvent.press(buyButton);

  expect(await screen.findByText(/Pro is active until/)).toBeTruthy();
});

test.each([
  ['cancelled', 'Purchase canceled'],
  ['pending', 'Waiting for approval'],
  ['failed', 'That didn’t go through'],
])('a %s purchase says so', async (outcome, expectedTitle) => {
  const { services, buyButton } = await openWithFakeStore();
  await services.keyValueStore.setItem(FORCED_OUTCOME_KEY, outcome);

  fireEvent.press(buyButton);

  expect(await screen.findByText(expectedTitle)).toBeTruthy();
});

test("another account's receipt is named as the cause", async () => {
  const { fakeApi, buyButton } = await openWithFakeStore();
  fakeApi.handle('post', '/billing/receipts', () => {
    throw createApiError(409, 'receipt_in_use');
  });

  fireEvent.press(buyButton);

  expect(await screen.findByText('This purchase belongs to another account')).toBeTruthy();
});

test('restoring without a purchase says that none was found', async () => {
  await openWithFakeStore();

  fireEvent.press(screen.getByText('Restore purchase'));

  expect(await screen.findByText('No active purchase found')).toBeTruthy();
});

test('the release billing says that Pro is not on sale', async () => {
  renderApp(await createTestApp(), '/upgrade');

  expect(await screen.findByText('Pro isn’t on sale in this version')).toBeTruthy();
});
