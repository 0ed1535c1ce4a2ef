import { parseCoordinates } from '@/lib/map/coordinates';
import { getPackDownloads } from '@/lib/packs/packDownloads';
import { findPlaces, indexPlaces } from '@/lib/search/offlinePlaces';
import type { Place } from '@/lib/search/placesApi';
import { searchAvailablePlaces } from '@/lib/search/placeSearch';
import { convertPlaceToSelection, getSearchStore } from '@/lib/search/searchStore';

import { addPackEndpoints } from '../../fakes/api/packs';
import { createTestApp } from '../../support/testApp';

function buildPlace(name: string, area: string, lat: number): Place {
  return { name, area, lat, lng: -112, kind: 'town' };
}

const SEDONA = buildPlace('Sedona', 'AZ', 34.9);
const PLACES = [
  SEDONA,
  buildPlace('Sedona Pines', 'AZ', 35),
  buildPlace('St. George', 'UT', 37.1),
  buildPlace('Cañon City', 'CO', 38.4),
  buildPlace('Springdale', 'UT', 37.2),
  buildPlace('Springerville', 'AZ', 34.1),
  buildPlace('86336', 'Sedona, AZ', 34.8),
];
const NEAR = { lat: 35, lng: -112 };

test.each([
  ['SEDONA', ['Sedona', 'Sedona Pines']],
  ['Sedona, AZ', ['Sedona', 'Sedona Pines']],
  ['saint george', ['St. George']],
  ['st geo', ['St. George']],
  ['canon', ['Cañon City']],
  ['spring', ['Springerville', 'Springdale']],
  ['86336-1234', ['86336']],
  ['Sedona, UT', []],
  ['%%', []],
])('offline, "%s" finds %j', (query, expectedNames) => {
  expect(findPlaces(indexPlaces(PLACES), query, NEAR).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});

test('without the server, overlapping packs give each place once', async () => {
  const { app, fakeApi } = await createTestApp();
  addPackEndpoints(fakeApi, { places: [SEDONA] });
  for (const tripId of ['trip-1', 'trip-2']) {
    await getPackDownloads(app).startDownload({ tripId, tripName: tripId, allowsCellular: true });
  }
  fakeApi.isReachable = false;

  expect(await searchAvailablePlaces(app, 'sedona', NEAR)).toEqual([SEDONA]);
});

test('a repeated choice moves to the top of the recents', async () => {
  const { store, addRecent } = getSearchStore((await createTestApp()).app);
  await store.persist.rehydrate();

  [PLACES[0], PLACES[2], PLACES[0]].map(convertPlaceToSelection).forEach(addRecent);

  expect(store.getState().recents.map(({ label }) => label)).toEqual([
    'Sedona, AZ',
    'St. George, UT',
  ]);
});

test.each([
  ['34.8697, -111.761', { lat: 34.8697, lng: -111.761 }],
  ['34.8697 -111.761', { lat: 34.8697, lng: -111.761 }],
  ['95.1, -111.7', null],
  ['86336', null],
])('"%s" is read as the position %j', (text, expected) => {
  expect(parseCoordinates(text)).toEqual(expected);
});
