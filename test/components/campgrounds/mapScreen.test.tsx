import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { FeatureCollection } from 'geojson';

import { createDirectoryApp } from '../../support/directoryApp';
import { pressLabel } from '../../support/pressLabel';
import { renderApp } from '../../support/renderApp';

const REGION = {
  center: { lat: 38.6, lng: -116.2 },
  zoom: 10,
  bearing: 0,
  bbox: [-117, 38, -115, 39],
};

async function createMapApp() {
  const context = await createDirectoryApp();
  context.server.saveCampground({
    id: 'blm',
    name: 'Dry Wells',
    lat: 38.8,
    types: ['blm'],
    avgRating: 4.5,
    reviewCount: 2,
    maxSiteLengthM: 9,
  });
  context.server.saveCampground({ id: 'distant', name: 'Maple Grove', lat: 44, lng: -72 });
  return context;
}

async function showMap(context: Parameters<typeof renderApp>[0]) {
  const result = renderApp(context, '/');
  fireEvent(await screen.findByTestId('map'), 'regionChange', REGION);
  return result;
}

const getListedNames = () =>
  screen
    .getAllByTestId('campground-card')
    .map((card) => within(card).getByText(/Juniper RV|Wells|Maple/).props.children);

async function applyFilter(name: string) {
  await pressLabel(/^Filters/);
  await pressLabel(name);
  await pressLabel(/^Show \d+ park/);
}

test('the list holds the parks of the visible area, nearest first', async () => {
  await showMap(await createMapApp());

  await screen.findByText('2 parks');

  expect(getListedNames()).toEqual(['Juniper RV Park', 'Dry Wells']);
});

test('a card says when the active RV is too long', async () => {
  await showMap(await createMapApp());

  expect(await screen.findByText(/Too short/)).toBeOnTheScreen();
});

test('applied filters are remembered after a restart', async () => {
  const context = await createMapApp();
  const { unmount } = await showMap(context);
  await applyFilter('BLM');
  await screen.findByText('1 park');
  unmount();

  await showMap(await context.restartApp());

  expect(await screen.findByLabelText('Remove filter: BLM')).toBeOnTheScreen();
  await waitFor(() => expect(getListedNames()).toEqual(['Dry Wells']));
});

test('filters that match nothing say so', async () => {
  await showMap(await createMapApp());

  await applyFilter('KOA');

  expect(await screen.findByText('No parks match. Loosen filters.')).toBeOnTheScreen();
});

test('a pin opens its summary card, which leads to the detail screen', async () => {
  const { getPathname } = await showMap(await createMapApp());
  await screen.findByText('2 parks');

  fireEvent(screen.getByTestId('map-overlay-campgrounds'), 'press', { properties: { id: 'blm' } });
  await pressLabel('Details');

  expect(getPathname()).toBe('/campgrounds/blm');
});

test('clearing the search closes the card of its result', async () => {
  await showMap(await createMapApp());
  await pressLabel(/^Search/);
  fireEvent.changeText(await screen.findByLabelText('Town, ZIP code or park'), 'dry wells');
  fireEvent.press(await screen.findByText(/^Juniper Flats, NV · /));
  await screen.findByTestId('summary-card');

  await pressLabel('Clear search');

  expect(screen.queryByTestId('summary-card')).toBeNull();
});

test('the map gets only the pins around the visible area', async () => {
  await showMap(await createMapApp());
  await screen.findByText('2 parks');

  const { features } = screen.getByTestId('map-overlay-campgrounds').props
    .data as FeatureCollection;

  expect(features.map(({ properties }) => properties?.id).sort()).toEqual(['blm', 'park-1']);
});

test('a first launch without signal explains the empty list', async () => {
  const context = await createMapApp();
  context.setOnline(false);

  await showMap(context);

  expect(await screen.findByText('The directory isn’t saved yet')).toBeOnTheScreen();
});

test('the location prompt makes way when the user pans the map', async () => {
  const context = await createMapApp();
  context.services.location.permission = 'denied';
  await showMap(context);
  await screen.findByTestId('location-permission-card');

  fireEvent(screen.getByTestId('map'), 'userGesture');

  expect(screen.queryByTestId('location-permission-card')).toBeNull();
});
