import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { addSupportEndpoints, buildTicket } from '../../fakes/api/support';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';
import { fillField, pressButton } from '../ui/interactions';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Imitates Android's back button. The returned function is false when the app would exit. */
function installBackButton(): () => Promise<boolean> {
  const listeners = new Set<BackListener>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(async () => [...listeners].reverse().some((listener) => listener(event)));
}

describe("Android's back button", () => {
  test('opens the tabs after a link started the app', async () => {
    const pressBack = installBackButton();
    renderApp(await createTestApp(), '/account/sources');
    await screen.findByText('OpenStreetMap');

    expect(await pressBack()).toBe(true);

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('asks before leaving typed text on a linked screen', async () => {
    const pressBack = installBackButton();
    const context = await createTestApp();
    addSupportEndpoints(context.fakeApi, []);
    renderApp(context, '/support/new');
    await fillField('Subject', 'Wrong height');

    await pressBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('exits from the map', async () => {
    const pressBack = installBackButton();
    renderApp(await createTestApp(), '/');
    await screen.findByLabelText(/^Active RV/);

    expect(await pressBack()).toBe(false);
  });

  test('exits from the first RV setup', async () => {
    const pressBack = installBackButton();
    renderApp(await createTestApp({ user: { activeRvId: null } }), '/rv/setup');
    await screen.findByText('Set up your RV');

    expect(await pressBack()).toBe(false);
  });
});

test('deleting the account leaves no screen beneath sign-in', async () => {
  const view = renderApp(await createTestApp(), '/account');
  await pressButton('Delete account');
  await pressButton('Delete my account');

  await pressButton('Delete for good');

  await waitFor(() => expect(view.getPathname()).toBe('/sign-in'));
  expect(router.canGoBack()).toBe(false);
});

test('a linked screen that fails to render leads back to the map', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const context = await createTestApp();
  addSupportEndpoints(context.fakeApi, [buildTicket({ createdAt: 'not a date' })]);
  renderApp(context, '/support/ticket-1');
  await screen.findByText('This screen ran into a problem');
  logError.mockRestore();

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
