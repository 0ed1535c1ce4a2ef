import { screen, waitFor } from '@testing-library/react-native';

import { addMaintenanceEndpoints } from '../../fakes/api/maintenance';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';
import { fillField, pressButton } from '../ui/interactions';

async function renderGarage() {
  const context = await createTestApp();
  addMaintenanceEndpoints(context.fakeApi);
  renderApp(context, '/garage');
  await screen.findByText('Stay ahead of repairs');
  return context;
}

async function fillNewRv() {
  await pressButton('Add an RV');
  await fillField('Name', 'Tall One');
  await fillField('Height, feet', '13');
  await fillField('Height, inches', '4');
  await fillField('Length, feet', '42');
  await fillField('Weight', '24,000 lb');
}

test('the diagram follows the fields', async () => {
  await renderGarage();

  await fillNewRv();

  expect(screen.getByLabelText('Side view. Height 13′4″, length 42′.')).toBeOnTheScreen();
});

test('an RV typed in feet and pounds is saved in metres and kilograms', async () => {
  const { account } = await renderGarage();
  await fillNewRv();

  await pressButton('Save RV');

  await screen.findByText('Tall One saved');
  expect(account.rvs[1]).toMatchObject({ heightM: 4.064, lengthM: 12.8016, weightKg: 10886.217 });
});

test('a save without signal says so and keeps the form', async () => {
  const { fakeApi } = await renderGarage();
  await fillNewRv();
  fakeApi.isReachable = false;

  await pressButton('Save RV');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tall One');
});

test('going back from a filled form asks first', async () => {
  await renderGarage();
  await fillNewRv();

  await pressButton('Back');
  await pressButton('Keep editing');

  await waitFor(() => expect(screen.queryByText('Discard your changes?')).toBeNull());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tall One');
});

test('an edit without signal shows in the Garage', async () => {
  const { fakeApi } = await renderGarage();
  fakeApi.isReachable = false;
  await pressButton('Edit Big Sky');
  await fillField('Height, feet', '13');

  await pressButton('Save RV');

  await screen.findByText('Big Sky saved');
  expect(await screen.findByText('13′6″')).toBeOnTheScreen();
});

test('after a failed deletion, going back from an edited form still asks first', async () => {
  const { fakeApi } = await renderGarage();
  await pressButton('Edit Big Sky');
  await fillField('Height, feet', '13');
  fakeApi.isReachable = false;
  await pressButton('Delete this RV');
  await pressButton('Delete RV');
  await screen.findByText(/This needs a connection/);

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
