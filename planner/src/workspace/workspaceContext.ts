import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo, useState } from 'react';

import type { Campground } from '@/lib/campgrounds/types';
import type { LatLng } from '@/lib/geo/geometry';
import { fetchTripRoute, getTripRouteQueryKey } from '@/lib/trips/api';
import { getDrivingDays } from '@/lib/trips/drivingDays';
import { canAddStop, createStop, insertStop } from '@/lib/trips/tripContent';
import { getPositionsKey, getTripLegs } from '@/lib/trips/tripLegs';
import { findTripRv } from '@/lib/trips/tripRv';
import type { StopCandidate, Trip, TripRoute } from '@/lib/trips/types';

import { useAccount, useIsPro, useRvs, useTripEditor } from '../app/account';
import { api, createUuid } from '../app/browser';

/** What the map's card describes. */
export type MapSelection =
  | { type: 'campground'; campground: Campground }
  | { type: 'point'; candidate: StopCandidate; description?: string }
  | { type: 'stop'; stopId: string };

/** `trip` keeps the whole trip in view as it changes; `free` leaves the camera to the user. */
export type MapFocus = { type: 'trip' } | { type: 'position'; position: LatLng } | { type: 'free' };

/** The state that the itinerary and the map share. */
export function useWorkspaceState(trip: Trip) {
  const { user } = useAccount();
  const isEditable = useIsPro();
  const { editor, state } = useTripEditor(trip);
  const { draft, savedTrip } = state;
  const { data: rvs = [] } = useRvs();
  const [selection, setSelection] = useState<MapSelection | null>(null);
  const [focus, setFocus] = useState<MapFocus>({ type: 'trip' });

  // The server routes its own copy, so the key follows the saved trip and not the draft.
  const savedRv = findTripRv(savedTrip, rvs, user.activeRvId);
  const routeQuery = useQuery<TripRoute>({
    queryKey: [...getTripRouteQueryKey(trip.id), getPositionsKey(savedTrip.stops), savedRv],
    queryFn: ({ signal }) => fetchTripRoute(api, trip.id, signal),
    enabled: savedRv !== null,
    placeholderData: (previousRoute) => previousRoute,
    gcTime: 0,
  });

  const rv = findTripRv(draft, rvs, user.activeRvId);
  const tripRoute = routeQuery.data?.rvId === rv?.id ? routeQuery.data : undefined;
  const legs = useMemo(() => getTripLegs(draft.stops, tripRoute), [draft.stops, tripRoute]);
  const days = useMemo(() => getDrivingDays(draft, legs), [draft, legs]);

  function addStop(candidate: StopCandidate, index?: number) {
    editor.edit((content) => insertStop(content, createStop(createUuid(), candidate), index));
    setSelection(null);
  }

  return {
    trip,
    editor,
    editorState: state,
    draft,
    isEditable,
    canAddStop: isEditable && canAddStop(draft),
    addStop,
    rvs,
    rv,
    routeQuery,
    tripRoute,
    legs,
    days,
    selection,
    setSelection,
    focus,
    setFocus,
  };
}

export const WorkspaceContext = createContext<ReturnType<typeof useWorkspaceState> | null>(null);

export function useWorkspace() {
  const workspace = use(WorkspaceContext);
  if (workspace === null) throw new Error('useWorkspace was called outside WorkspaceContext');
  return workspace;
}
