import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { User } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { getPackDownloads } from '@/lib/packs/packDownloads';
import type { Trip } from '@/lib/trips/types';

import { buildRv, PRO_STANDING } from '../../fakes/api/accounts';
import { addPackEndpoints } from '../../fakes/api/packs';
import { buildRestriction } from '../../fakes/api/routes';
import { addTripEndpoints, buildSection, buildTrip, buildTripRoute } from '../../fakes/api/trips';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';

const EXPIRED_STANDING = { pro: true, proExpiresAt: '2020-01-01T00:00:00Z' };
const trip = buildTrip();

async function createTripsApp(user: Partial<User> = PRO_STANDING, initialTrips: Trip[] = [trip]) {
  const context = await createTestApp({ user });
  const trips = addTripEndpoints(context.fakeApi, initialTrips);
  const listStopLabels = () => trips.get(trip.id)?.stops.map(({ label }) => label);
  return { ...context, trips, listStopLabels };
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  // A mutation reports that it is pending in a microtask after the press.
  await act(async () => void fireEvent.press(button));
}

test('the list follows a change from another device', async () => {
  const context = await createTripsApp();
  renderApp(context, '/trips');
  await screen.findByText(trip.name);

  context.trips.set(trip.id, { ...trip, name: 'Renamed in the browser' });
  act(() => context.services.network.emitLiveEvent({ type: 'trip.changed', tripId: trip.id }));

  expect(await screen.findByText('Renamed in the browser')).toBeTruthy();
});

test('an expired member can start a trip but not edit it', async () => {
  renderApp(await createTripsApp(EXPIRED_STANDING), `/trips/${trip.id}`);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Start navigation' })).toBeEnabled(),
  );
  expect(screen.queryByRole('button', { name: 'Edit stops' })).toBeNull();
});

test('an expired member cannot start a trip offline', async () => {
  const context = await createTripsApp(EXPIRED_STANDING);
  renderApp(context, `/trips/${trip.id}`);
  await screen.findByText(/^Road data from/);

  act(() => context.setOnline(false));

  expect(screen.getByRole('button', { name: 'Start navigation' })).toBeDisabled();
});

async function createAppWithTallRv() {
  const context = await createTripsApp();
  const section = buildSection(trip.stops, {
    routeRestrictions: [{ ...buildRestriction({ limitM: 4.2 }), shapeIndex: 1 }],
  });
  context.fakeApi.handle('post', '/trips/{id}/route', () =>
    buildTripRoute(trip.stops, { sections: [section] }),
  );
  context.account.rvs = [buildRv({ name: 'Tall One', heightM: 4.15 })];
  return context;
}

test('a stored route warns when the active RV no longer fits it', async () => {
  renderApp(await createAppWithTallRv(), `/trips/${trip.id}`);

  expect(await screen.findByText('Tall One doesn’t fit this route')).toBeTruthy();
});

test('a route that the active RV does not fit is computed again instead of driven', async () => {
  const context = await createAppWithTallRv();
  const computeRoute = jest.fn(() => buildSection(trip.stops));
  context.fakeApi.handle('post', '/routes', computeRoute);
  context.services.location.emitFix(trip.stops[0]);
  renderApp(context, `/trips/${trip.id}`);
  await screen.findByText('Tall One doesn’t fit this route');

  await pressButton('Start navigation');
  fireEvent.press((await screen.findAllByText(/ away$/))[0]);

  await screen.findByText(i18n.t('guidance:firstDrive.title'));
  expect(computeRoute).toHaveBeenCalledWith(
    expect.objectContaining({ body: expect.objectContaining({ heightM: 4.15 }) }),
  );
});

async function createAppWithPack() {
  const context = await createTripsApp();
  addPackEndpoints(context.fakeApi);
  const request = { tripId: trip.id, tripName: trip.name, allowsCellular: true };
  await getPackDownloads(context.app).startDownload(request);
  return context;
}

test('the list marks a downloaded trip', async () => {
  renderApp(await createAppWithPack(), '/trips');

  expect(await screen.findByText('Downloaded')).toBeTruthy();
});

test('deleting a trip deletes its offline maps', async () => {
  const context = await createAppWithPack();
  renderApp(context, `/trips/${trip.id}`);
  await screen.findByText(/^Ready offline/);

  await pressButton('Delete trip');
  await pressButton('Delete');

  await screen.findByText('Trip deleted');
  expect(context.services.files.contents.size).toBe(0);
});

test('the editor reorders and removes stops, then returns to the overview', async () => {
  const context = await createTripsApp();
  const view = renderApp(context, `/trips/${trip.id}/edit`);

  await pressButton('Move Charlie up');
  await pressButton('Remove Alpha');
  await pressButton('Save changes');

  await waitFor(() => expect(view.getPathname()).toBe(`/trips/${trip.id}`));
  expect(context.listStopLabels()).toEqual(['Charlie', 'Bravo']);
});

test('the editor offers the choice after a conflicting save', async () => {
  const context = await createTripsApp();
  renderApp(context, `/trips/${trip.id}/edit`);
  await pressButton('Remove Alpha');
  context.trips.set(trip.id, { ...trip, name: 'Theirs', version: 2 });

  await pressButton('Save changes');
  await pressButton('Keep the other version');

  await screen.findByText('Trip saved');
  expect([...context.trips.values()].map(({ stops }) => stops.length)).toEqual([3, 2]);
});

test('"Add to trip" inserts the place along the way', async () => {
  const context = await createTripsApp();
  renderApp(context, '/trips/add-stop?lat=35.5&lng=-111&label=Midway');

  await pressButton(`Add to ${trip.name}`);

  await screen.findByText(`Added to ${trip.name} as stop 3`);
  expect(context.listStopLabels()).toEqual(['Alpha', 'Bravo', 'Midway', 'Charlie']);
});

test('"Add to trip" refuses a link without a position', async () => {
  renderApp(await createTripsApp(), '/trips/add-stop?lat=north&label=Midway');

  expect(await screen.findByText('This place can’t be added')).toBeTruthy();
});
