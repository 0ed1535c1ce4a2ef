/** Keeps the phone's stored trips in step with the writes that the server accepts. */
import type { App } from '../app';
import { updateCachedList } from '../vehicles/cachedLists';
import {
  createTrip,
  deleteTrip,
  getTripRouteQueryKey,
  mergeTrip,
  putTrip,
  TRIPS_QUERY_KEY,
} from './api';
import {
  createTripContent,
  findBestInsertionIndex,
  getTripContent,
  insertStop,
} from './tripContent';
import type { Trip, TripStop } from './types';

export function storeTrip(app: App, trip: Trip): Promise<void> {
  return updateCachedList<Trip>(app, TRIPS_QUERY_KEY, (trips) => mergeTrip(trips, trip));
}

export async function createStoredTrip(app: App, id: string, name: string, stops: TripStop[]) {
  const trip = await createTrip(app.api, id, createTripContent(name, stops));
  await storeTrip(app, trip);
  return trip;
}

/** Adds `stop` to the server's current copy where it lengthens the trip least, at most once. */
export async function addStopToTrip(app: App, tripId: string, stop: TripStop): Promise<Trip> {
  let trip = await app.api.get('/trips/{id}', { path: { id: tripId } });
  if (!trip.stops.some(({ id }) => id === stop.id)) {
    const index = findBestInsertionIndex(trip.stops, stop);
    trip = await putTrip(
      app.api,
      tripId,
      trip.version,
      insertStop(getTripContent(trip), stop, index),
    );
  }
  await storeTrip(app, trip);
  return trip;
}

export async function deleteStoredTrip(app: App, tripId: string): Promise<void> {
  await deleteTrip(app.api, tripId);
  await app.cache.remove(getTripRouteQueryKey(tripId));
  await updateCachedList<Trip>(app, TRIPS_QUERY_KEY, (trips) =>
    trips.filter(({ id }) => id !== tripId),
  );
}
