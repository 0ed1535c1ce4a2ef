import { UnreachableError } from '@/lib/api/errors';
import { getDetailQueryKey } from '@/lib/campgrounds/detailCache';
import { getDirectory } from '@/lib/campgrounds/directory';
import { getGuidance } from '@/lib/guidance/controller';
import { TASKS_QUERY_KEY } from '@/lib/maintenance/maintenanceRepository';
import { getRouteOptionsStore } from '@/lib/routes/routeOptions';
import { toQueuedTicket, TICKET_WRITE_KIND } from '@/lib/support/tickets';
import { TRIPS_QUERY_KEY } from '@/lib/trips/api';
import type { RvProfile } from '@/lib/vehicles/rvProfile';
import { applyPendingRvWrites, RVS_QUERY_KEY } from '@/lib/vehicles/rvRepository';

import { CAMPGROUND_ID, openStoredPhone, STORED_AT_MS, TRIP_ID } from './storedPhone';

afterEach(() => jest.restoreAllMocks());

test('the user is still signed in', async () => {
  const { app } = await openStoredPhone();

  expect(app.getUser()).toMatchObject({ email: 'owner@example.com', pro: true });
});

test('the settings apply', async () => {
  const { app } = await openStoredPhone();

  expect(app.settings.getState()).toMatchObject({ unitSystem: 'metric', themePreference: 'dark' });
});

test('the route options apply', async () => {
  const store = getRouteOptionsStore((await openStoredPhone()).app);

  await store.persist.rehydrate();

  expect(store.getState().avoidRoadTypes).toEqual(['tolls']);
});

test('queued tickets keep their order and state', async () => {
  const { app } = await openStoredPhone();

  const writes = app.queue.store.getState().writes.filter(({ kind }) => kind === TICKET_WRITE_KIND);

  expect(writes.map(toQueuedTicket)).toMatchObject([
    { subject: 'Refused', state: 'failed' },
    { subject: 'Pending', state: 'queued' },
  ]);
});

test('pending writes are sent with the stored token after reconnecting', async () => {
  const { app, fakeApi, setOnline } = await openStoredPhone();

  setOnline(true);
  await app.queue.flush();

  expect(fakeApi.requests.filter(({ method }) => method !== 'get')).toMatchObject([
    { url: '/auth/refresh', body: { refreshToken: 'refresh' } },
    { url: '/tickets', body: { subject: 'Pending' } },
    { method: 'patch', body: { heightM: 3.9 } },
  ]);
});

test('a queued height applies to the stored RV', async () => {
  const { app } = await openStoredPhone();

  const rvs = await app.cache.read<RvProfile[]>(RVS_QUERY_KEY);

  expect(applyPendingRvWrites(rvs!, app.queue.store.getState().writes)).toMatchObject([
    { name: 'Big Sky', heightM: 3.9, lengthM: 11, weightKg: 9000 },
  ]);
});

test.each([
  [TRIPS_QUERY_KEY, [{ id: TRIP_ID, name: 'Weekend' }]],
  [TASKS_QUERY_KEY, [{ name: 'Seals', intervalDays: 90 }]],
  [getDetailQueryKey(CAMPGROUND_ID), { name: 'Park', reviewCount: 1 }],
])('the cached response %j is readable', async (queryKey, expected) => {
  const { app } = await openStoredPhone();

  expect(await app.cache.read(queryKey)).toMatchObject(expected);
});

test('the campground directory loads', async () => {
  const directory = getDirectory((await openStoredPhone()).app);

  await expect(directory.synchronize()).rejects.toThrow(UnreachableError);

  expect(directory.store.getState()).toMatchObject({ status: 'complete', index: { size: 1 } });
});

test('the drive resumes at its stored progress', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(STORED_AT_MS);
  const guidance = getGuidance((await openStoredPhone()).app);

  await guidance.resumeDrive();

  expect(guidance.store.getState().session).toMatchObject({
    drive: { tripId: TRIP_ID },
    state: { progressM: expect.closeTo(875, 0) },
  });
});
