import { screen, waitFor } from '@testing-library/react-native';

import type { User } from '@/lib/api/types';
import { updateRv } from '@/lib/vehicles/rvRepository';

import { buildRv } from '../../fakes/api/accounts';
import { addMaintenanceEndpoints } from '../../fakes/api/maintenance';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';
import { fillField, pressButton } from '../ui/interactions';

const SIGN_IN_HEADLINE = 'Roads that fit your rig.';

async function renderAccount(user: Partial<User> = {}) {
  const context = await createTestApp({ user });
  addMaintenanceEndpoints(context.fakeApi);
  renderApp(context, '/account');
  await screen.findByText('sam@example.com');
  return context;
}

test('a changed display name is shown', async () => {
  await renderAccount();
  await pressButton('Edit display name');
  await fillField('Display name', ' Sam and Jo ');

  await pressButton('Save');

  expect(await screen.findByText('Sam and Jo')).toBeOnTheScreen();
});

describe('signing out with a pending write', () => {
  async function openSignOutDialog() {
    const context = await renderAccount();
    context.fakeApi.isReachable = false;
    await waitFor(() => updateRv(context.app, buildRv(), { name: 'Renamed' }));
    await pressButton('Sign out');
    await screen.findByText('1 change isn’t synced');
    return context;
  }

  test('syncs it first when the server is reachable again', async () => {
    const { fakeApi, account } = await openSignOutDialog();
    fakeApi.isReachable = true;

    await pressButton('Sync and sign out');

    await screen.findByText(SIGN_IN_HEADLINE);
    expect(account.rvs[0].name).toBe('Renamed');
  });

  test('stays signed in and keeps it when it cannot be synced', async () => {
    const { app } = await openSignOutDialog();

    await pressButton('Sync and sign out');

    await screen.findByText(/you’re still signed in/);
    expect(app.queue.store.getState().writes).toHaveLength(1);
  });

  test('discards it on request', async () => {
    const { app } = await openSignOutDialog();

    await pressButton('Discard and sign out');

    await screen.findByText(SIGN_IN_HEADLINE);
    expect(app.queue.store.getState().writes).toEqual([]);
  });
});

test('deletion warns that the store subscription continues', async () => {
  await renderAccount();

  await pressButton('Delete account');

  expect(await screen.findByText(/cancel it in the App Store or Google Play/)).toBeOnTheScreen();
});

test.each([
  [{}, 'Upgrade to Pro'],
  [{ pro: true, proExpiresAt: '2099-01-15T12:00:00Z' }, /^Active until Jan 1\d, 2099$/],
  [{ pro: true, proExpiresAt: '2020-01-15T12:00:00Z' }, /^Ended Jan 1\d, 2020/],
  [{}, 'Get verified'],
  [{ verificationRequested: true }, 'Verification requested'],
  [{ verified: true }, 'Verified RVer'],
])('a user with %j sees %s', async (user, expectedText) => {
  await renderAccount(user);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['rver', 0],
  ['moderator', 1],
] as const)('the %s role has %p moderation links', async (role, expectedCount) => {
  await renderAccount({ role });

  expect(screen.queryAllByText('Moderation')).toHaveLength(expectedCount);
});
