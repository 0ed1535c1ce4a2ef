import { useEffect, useMemo } from 'react';

import { useApp, useUser } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import { useStoredRvs } from '@/components/vehicles/useRvProfiles';
import { findRouteViolations } from '@/lib/offlineRouting/restrictions';
import { fetchTripRoute, getTripRouteQueryKey } from '@/lib/trips/api';
import { getCompleteRoute, getCurrentSections, getTripLegs } from '@/lib/trips/tripLegs';
import { findTripRv } from '@/lib/trips/tripRv';
import type { Trip } from '@/lib/trips/types';
import { getRouteDimensions } from '@/lib/vehicles/routeDimensions';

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
  // A stored route may predate a change of RV, so its limits are checked against the active one.
  const activeRv = useActiveRv();
  const violations = derived.sections.flatMap((section) =>
    activeRv ? findRouteViolations(section, getRouteDimensions(activeRv)) : [],
  );
  return {
    ...derived,
    violations,
    routedRvId: tripRoute?.rvId,
    isLoading: query.isFetching,
    refetch,
  };
}

export type TripRouteState = ReturnType<typeof useTripRoute>;
