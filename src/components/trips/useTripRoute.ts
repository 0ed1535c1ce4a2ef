import { useEffect, useMemo } from 'react';

import { useApp, useUser } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { useStoredRvs } from '@/components/vehicles/useRvProfiles';
import { fetchTripRoute, getTripRouteQueryKey } from '@/lib/trips/api';
import { getCompleteRoute, getCurrentSections, getTripLegs } from '@/lib/trips/tripLegs';
import { findTripRv } from '@/lib/trips/tripRv';
import type { Trip } from '@/lib/trips/types';

/** The trip's route, stored for offline use and recomputed after its stops or its RV change. */
export function useTripRoute(trip: Trip) {
  const { api } = useApp();
  const { stops, version } = trip;
  const rv = findTripRv(trip, useStoredRvs().data ?? [], useUser().activeRvId);
  const query = useCachedQuery({
    queryKey: getTripRouteQueryKey(trip.id),
    queryFn: (signal) => fetchTripRoute(api, trip.id, signal),
  });
  const { data: tripRoute, refetch } = query;

  useEffect(() => void refetch(), [refetch, version, rv]);

  const derived = useMemo(
    () => ({
      legs: getTripLegs(stops, tripRoute),
      sections: getCurrentSections(stops, tripRoute),
      route: getCompleteRoute(stops, tripRoute),
    }),
    [stops, tripRoute],
  );
  return { ...derived, routedRvId: tripRoute?.rvId, isLoading: query.isFetching, refetch };
}

export type TripRouteState = ReturnType<typeof useTripRoute>;
