import { TRIPS_QUERY_KEY } from '@/lib/trips/api';
import { createTripList } from '@/lib/trips/tripList';

import { addTripEndpoints, buildTrip } from '../../fakes/api/trips';
import { createTestApp } from '../../support/testApp';

const trip = buildTrip();
const otherTrip = buildTrip({ id: 'trip-2' });
const renamedTrip = buildTrip({ name: 'Renamed', version: 2, updatedAt: '2027-01-02T00:00:00Z' });

async function createScenario() {
  const { app, fakeApi } = await createTestApp();
  const serverTrips = addTripEndpoints(fakeApi, [trip, otherTrip]);
  await app.cache.write(TRIPS_QUERY_KEY, [otherTrip, trip]);
  const readStoredTrips = () => app.cache.read(TRIPS_QUERY_KEY);
  return { tripList: createTripList(app), serverTrips, readStoredTrips };
}

test('a changed trip moves to the top of the stored list', async () => {
  const { tripList, serverTrips, readStoredTrips } = await createScenario();
  serverTrips.set(trip.id, renamedTrip);

  await tripList.refreshTrip(trip.id);

  expect(await readStoredTrips()).toEqual([renamedTrip, otherTrip]);
});

test('a trip that the server no longer has is removed', async () => {
  const { tripList, serverTrips, readStoredTrips } = await createScenario();
  serverTrips.delete(trip.id);

  await tripList.refreshTrip(trip.id);

  expect(await readStoredTrips()).toEqual([otherTrip]);
});

test('a late response does not replace a newer copy', async () => {
  const { tripList, readStoredTrips } = await createScenario();
  await tripList.storeTrip(renamedTrip);

  await tripList.storeTrip(trip);

  expect(await readStoredTrips()).toEqual([renamedTrip, otherTrip]);
});

test('concurrent updates both apply', async () => {
  const { tripList, readStoredTrips } = await createScenario();

  await Promise.all([tripList.storeTrip(renamedTrip), tripList.removeTrip(otherTrip.id)]);

  expect(await readStoredTrips()).toEqual([renamedTrip]);
});
