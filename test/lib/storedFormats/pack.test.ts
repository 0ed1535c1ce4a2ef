import type { App } from '@/lib/app';
import type { CampgroundDetail } from '@/lib/campgrounds/types';
import { readJsonSection } from '@/lib/packs/packFiles';
import { getPackStore, listReadyPacks } from '@/lib/packs/packStore';
import { requestRoute } from '@/lib/routes/requestRoute';
import type { Route } from '@/lib/routes/types';
import { searchAvailablePlaces } from '@/lib/search/placeSearch';

import { openStoredPhone, TRIP_ID } from './storedPhone';

/** Mill Road is posted at 3.5 m, and has an override of 3 m between these stops. */
const MILL_ROAD_STOPS = [
  { lat: 38.645712, lng: -116.194296 },
  { lat: 38.64855, lng: -116.19481 },
];

async function readPackRoute(app: App): Promise<Route> {
  const [pack] = listReadyPacks(await getPackStore(app).loadState());
  return readJsonSection<Route>(app.services.files, pack, 'route');
}

function isOnBypass({ maneuvers }: Route): boolean {
  return maneuvers.some(({ instruction }) => instruction.includes('Bypass Road'));
}

test('the stored route is readable', async () => {
  const { app } = await openStoredPhone();

  expect(await readPackRoute(app)).toMatchObject({ tripId: TRIP_ID, distanceM: 8371 });
});

test('the road graph yields a new route', async () => {
  const { app } = await openStoredPhone();
  const { stops, vehicle } = await readPackRoute(app);

  const route = await requestRoute(app, { ...vehicle, stops: [...stops].reverse() });

  expect(Math.abs(route.distanceM - 8371)).toBeLessThan(50);
  expect(isOnBypass(route)).toBe(true);
});

test.each([
  [2.9, false],
  [2.901, true],
])('with the override in the road graph, a %d m RV detours: %s', async (heightM, isDetour) => {
  const { app } = await openStoredPhone();
  const request = { stops: MILL_ROAD_STOPS, heightM, lengthM: 11, weightKg: 9000 };

  expect(isOnBypass(await requestRoute(app, request))).toBe(isDetour);
});

test('campground details include their reviews and tips', async () => {
  const { app, services } = await openStoredPhone();
  const [pack] = listReadyPacks(await getPackStore(app).loadState());

  const details = await readJsonSection<CampgroundDetail[]>(services.files, pack, 'campgrounds');

  expect(details).toMatchObject([
    { name: 'Park', reviews: [{ overall: 4 }], tips: [{ category: 'do' }, { category: 'eat' }] },
  ]);
});

test('place names are searchable', async () => {
  const { app } = await openStoredPhone();

  expect(await searchAvailablePlaces(app, 'juni', null)).toMatchObject([{ name: 'Juniper Flats' }]);
});
