/** Keeps the phone's stored trips in step with the writes that the server accepts. */
import { type App, defineAppResource } from '../app';
import { createTrip, deleteTrip, fetchTripRoute, getTripRouteQueryKey, putTrip } from './api';
import {
  createTripContent,
  findBestInsertionIndex,
  getTripContent,
  insertStop,
} from './tripContent';
import { createTripList } from './tripList';
import type { Trip, TripStop } from './types';

export const getTripList = defineAppResource((app) => {
  const tripList = createTripList(app);
  let watcherCount = 0;
  let unsubscribe: () => void;

  /** Follows changes from other devices, with one subscription for all screens. Returns the cleanup. */
  function watchTrips(): () => void {
    if (watcherCount++ === 0) {
      const { handleLiveEvent, refreshTrips } = tripList;
      unsubscribe = app.live.subscribe({ onEvent: handleLiveEvent, onSubscribed: refreshTrips });
    }
    return () => {
      if (--watcherCount === 0) unsubscribe();
    };
  }
  return { ...tripList, watchTrips };
});

/** Stores the server's current trip and route, or rejects. */
export async function refreshStoredTrip(app: App, tripId: string): Promise<void> {
  await getTripList(app).refreshTrip(tripId);
  const tripRoute = await fetchTripRoute(app.api, tripId);
  await app.cache.write(getTripRouteQueryKey(tripId), tripRoute);
  app.queryClient.setQueryData(getTripRouteQueryKey(tripId), tripRoute);
}

export async function createStoredTrip(app: App, id: string, name: string, stops: TripStop[]) {
  const trip = await createTrip(app.api, id, createTripContent(name, stops));
  await getTripList(app).storeTrip(trip);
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
  await getTripList(app).storeTrip(trip);
  return trip;
}

export async function deleteStoredTrip(app: App, tripId: string): Promise<void> {
  await deleteTrip(app.api, tripId);
  await app.cache.remove(getTripRouteQueryKey(tripId));
  await getTripList(app).removeTrip(tripId);
}
