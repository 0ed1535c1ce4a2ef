import { useApp } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { useLiveEvents } from '@/components/app/useLiveEvents';
import { fetchTrips, isTripEvent, TRIPS_QUERY_KEY } from '@/lib/trips/api';

/** The user's trips, stored for offline use and refreshed when another device changes one. */
export function useTrips() {
  const { api, queryClient } = useApp();
  const refreshTrips = () => void queryClient.invalidateQueries({ queryKey: TRIPS_QUERY_KEY });
  useLiveEvents({
    onEvent: (event) => isTripEvent(event) && refreshTrips(),
    onSubscribed: refreshTrips,
  });
  return useCachedQuery({
    queryKey: TRIPS_QUERY_KEY,
    queryFn: (signal) => fetchTrips(api, signal),
  });
}
