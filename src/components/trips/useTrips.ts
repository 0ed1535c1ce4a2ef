import { useEffect } from 'react';

import { useApp } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { fetchTrips, TRIPS_QUERY_KEY } from '@/lib/trips/api';
import { TRIPS_STALE_TIME_MS } from '@/lib/trips/tripList';
import { getTripList } from '@/lib/trips/tripRepository';

/** The user's trips, stored for offline use and refreshed when another device changes one. */
export function useTrips() {
  const app = useApp();
  useEffect(() => getTripList(app).watchTrips(), [app]);
  return useCachedQuery({
    queryKey: TRIPS_QUERY_KEY,
    queryFn: (signal) => fetchTrips(app.api, signal),
    staleTime: TRIPS_STALE_TIME_MS,
  });
}
