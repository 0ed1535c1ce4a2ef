import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import type { LiveEvent } from '../live/liveClient';
import { refreshQuery } from '../live/refreshQuery';
import type { ResponseCache } from '../storage/responseCache';
import { fetchTrip, sortTrips, TRIPS_QUERY_KEY } from './api';
import type { Trip } from './types';

/** Live events keep the list current, so opening a screen need not download it again. */
export const TRIPS_STALE_TIME_MS = 60_000;

const FILTERS = { queryKey: TRIPS_QUERY_KEY };

interface TripListOptions {
  api: ApiClient;
  queryClient: QueryClient;
  /** The phone's stored copy of the list. */
  cache?: Pick<ResponseCache, 'read' | 'write'>;
}

function omitTrip(trips: Trip[], tripId: string): Trip[] {
  return trips.filter(({ id }) => id !== tripId);
}

/** Responses can arrive out of order, so a later copy in `trips` stays. */
function mergeTrip(trips: Trip[], trip: Trip): Trip[] {
  const listedTrip = trips.find(({ id }) => id === trip.id);
  if (listedTrip && Date.parse(listedTrip.updatedAt) > Date.parse(trip.updatedAt)) return trips;
  return sortTrips([trip, ...omitTrip(trips, trip.id)]);
}

/** Keeps the cached list of trips current one trip at a time, because every edit changes it. */
export function createTripList({ api, queryClient, cache }: TripListOptions) {
  const getTrips = () => queryClient.getQueryData<Trip[]>(TRIPS_QUERY_KEY);
  const refreshTrips = () => refreshQuery(queryClient, TRIPS_QUERY_KEY);

  async function updateTrips(update: (trips: Trip[]) => Trip[]): Promise<void> {
    const storedTrips = getTrips() ?? (await cache?.read<Trip[]>(TRIPS_QUERY_KEY));
    // A list that is on its way may predate the update, so it is requested again.
    const needsRefresh = !getTrips() || queryClient.isFetching(FILTERS) > 0;
    await queryClient.cancelQueries(FILTERS);
    const trips = update(getTrips() ?? storedTrips ?? []);
    queryClient.setQueryData(TRIPS_QUERY_KEY, trips);
    await cache?.write(TRIPS_QUERY_KEY, trips);
    if (needsRefresh) void refreshTrips();
  }

  const storeTrip = (trip: Trip) => updateTrips((trips) => mergeTrip(trips, trip));
  const removeTrip = (tripId: string) => updateTrips((trips) => omitTrip(trips, tripId));

  async function refreshTrip(tripId: string): Promise<void> {
    const trip = await fetchTrip(api, tripId);
    await (trip ? storeTrip(trip) : removeTrip(tripId));
  }

  function handleLiveEvent({ type, tripId }: LiveEvent): void {
    if (type.startsWith('trip.')) refreshTrip(String(tripId)).catch(refreshTrips);
  }

  return { storeTrip, removeTrip, refreshTrip, refreshTrips, handleLiveEvent };
}
