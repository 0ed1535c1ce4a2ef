import { screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';

import { VALID_CODE } from '../../fakes/api/accounts';
import { renderApp } from '../../support/renderApp';
import { createTestRuntime } from '../../support/testApp';
import { fillField, pressButton } from '../ui/interactions';

async function renderSignIn() {
  const context = await createTestRuntime({ user: { activeRvId: null } });
  renderApp(context, '/sign-in');
  return context;
}

async function requestCode(email = 'sam@example.com') {
  await fillField('Email', email);
  await pressButton('Send code');
}

test('a pasted code signs a new user in to RV setup', async () => {
  await renderSignIn();
  await requestCode();

  await fillField('Six-digit code', `Code: ${VALID_CODE}`);

  expect(await screen.findByText('Set up your RV')).toBeOnTheScreen();
});

test('a malformed address is refused beside its field', async () => {
  await renderSignIn();

  await requestCode('sam@');

  expect(
    await screen.findByText('Enter an email address, like you@example.com.'),
  ).toBeOnTheScreen();
});

test('a wrong code shows "Code invalid"', async () => {
  await renderSignIn();
  await requestCode();

  await fillField('Six-digit code', '000000');

  expect(await screen.findByText('Code invalid')).toBeOnTheScreen();
});

test('resending waits for the countdown', async () => {
  await renderSignIn();

  await requestCode();

  expect(await screen.findByRole('button', { name: /^Resend in \d+ sec$/ })).toBeDisabled();
});

test('a throttled request says how long to wait', async () => {
  const { fakeApi } = await renderSignIn();
  fakeApi.handle('post', '/auth/code', () =>
    Promise.reject(new ApiError(429, { code: 'throttled', detail: '' }, 1500)),
  );

  await requestCode();

  expect(await screen.findByText(/wait 25 min/)).toBeOnTheScreen();
});

test('an unreachable server offers a retry that keeps the address', async () => {
  const { fakeApi } = await renderSignIn();
  fakeApi.isReachable = false;
  await requestCode();
  await screen.findByText('Can’t reach Rigway');
  fakeApi.isReachable = true;

  await pressButton('Try again');

  expect(await screen.findByText('sam@example.com')).toBeOnTheScreen();
});
