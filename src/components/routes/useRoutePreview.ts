import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/runtimeContext';
import { useLocation } from '@/components/location/useLocation';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import { useRvProfiles } from '@/components/vehicles/useRvProfiles';
import type { LatLng } from '@/lib/geo/geometry';
import type { Destination } from '@/lib/routes/destination';
import { requestRoute } from '@/lib/routes/requestRoute';
import { convertToRouteError } from '@/lib/routes/routeError';
import { getRouteOptionsStore } from '@/lib/routes/routeOptions';
import type { AvoidedRoadType } from '@/lib/routes/types';
import { getRouteDimensions } from '@/lib/vehicles/routeDimensions';

/** Routes the active RV from the first GPS fix; a retry starts from the latest one. */
export function useRoutePreview(destination: Destination) {
  const app = useApp();
  const rv = useActiveRv();
  const rvProfiles = useRvProfiles();
  const { fix, permission, hasPermission } = useLocation();
  const optionsStore = getRouteOptionsStore(app);
  const { avoidRoadTypes } = useStore(optionsStore);
  const [attempt, setAttempt] = useState<{ origin: LatLng; count: number } | null>(null);
  const startAttempt = () => {
    if (fix)
      setAttempt({ origin: { lat: fix.lat, lng: fix.lng }, count: (attempt?.count ?? 0) + 1 });
  };
  if (attempt === null) startAttempt();

  const request = rv &&
    attempt && {
      stops: [attempt.origin, destination],
      ...getRouteDimensions(rv),
      rvId: rv.id,
      avoidRoadTypes,
    };
  const query = useQuery({
    queryKey: ['routePreview', request, attempt?.count],
    queryFn: request
      ? ({ client, queryKey, signal }) =>
          requestRoute(app, request, {
            signal,
            onUnexplainedRoute: (route) => client.setQueryData(queryKey, route),
          })
      : skipToken,
    // A route stays as the driver read it; a failure is tried again after a reconnect.
    staleTime: Infinity,
    gcTime: 0,
  });
  const cause = rv ? query.error : rvProfiles.error;
  const error = useMemo(() => cause && convertToRouteError(cause), [cause]);

  return {
    rv,
    fix,
    origin: attempt?.origin ?? null,
    isLocationDenied: permission !== null && !hasPermission,
    route: query.data ?? null,
    error: query.data ? null : error,
    retry: rv ? startAttempt : rvProfiles.refetch,
    avoidRoadTypes,
    setAvoidRoadTypes: (roadTypes: AvoidedRoadType[]) =>
      void optionsStore.setState({ avoidRoadTypes: roadTypes }),
  };
}

export type RoutePreview = ReturnType<typeof useRoutePreview>;
