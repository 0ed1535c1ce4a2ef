import { QueryClient, useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';

import { isTransientError } from '@/lib/api/errors';
import type { User } from '@/lib/api/types';
import { createLiveClient, getLiveUrl } from '@/lib/live/liveClient';
import { hasActivePro } from '@/lib/session/membership';
import { fetchTrips, TRIPS_QUERY_KEY } from '@/lib/trips/api';
import { createTripEditor, hasUnsavedChanges, type TripEditor } from '@/lib/trips/tripEditor';
import { createTripList, TRIPS_STALE_TIME_MS } from '@/lib/trips/tripList';
import type { Trip } from '@/lib/trips/types';
import { fetchRvs, RVS_QUERY_KEY } from '@/lib/vehicles/rvRepository';

import { api, API_BASE_URL, connection, createUuid } from './browser';

const AUTOSAVE_DELAY_MS = 300;
const MAX_RETRY_COUNT = 2;

/** The signed-in user's cached queries and editors. An editor keeps saving after its page closes. */
export function createAccount() {
  const editors = new Map<string, TripEditor>();
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => isTransientError(error) && failureCount < MAX_RETRY_COUNT,
      },
      mutations: { networkMode: 'always' },
    },
  });

  const { storeTrip, removeTrip, refreshTrips, handleLiveEvent } = createTripList({
    api,
    queryClient,
  });

  function getEditor(trip: Trip): TripEditor {
    const editor =
      editors.get(trip.id) ??
      createTripEditor({
        api,
        trip,
        createUuid,
        onTripSaved: storeTrip,
        autosaveDelayMs: AUTOSAVE_DELAY_MS,
      });
    editors.set(trip.id, editor);
    return editor;
  }

  function discardTrip(tripId: string): Promise<void> {
    editors.get(tripId)?.cancelSaving();
    editors.delete(tripId);
    return removeTrip(tripId);
  }

  /** The last saved copy of each trip that has edits which the server lacks. */
  function listUnsavedTrips(): Trip[] {
    const states = [...editors.values()].map((editor) => editor.store.getState());
    return states.filter(hasUnsavedChanges).map((state) => state.savedTrip);
  }

  /** Follows the server, and asks before the page closes with unsaved edits. Returns the cleanup. */
  function startSynchronization(): () => void {
    const live = createLiveClient(connection, () => new WebSocket(getLiveUrl(API_BASE_URL)));
    // The stored user stays valid until the next attempt.
    const reloadUser = () => api.get('/me').then(connection.session.setUser, () => undefined);
    live.subscribe({
      onEvent(event) {
        handleLiveEvent(event);
        if (event.type === 'user.changed') void reloadUser();
      },
      onSubscribed: () => void Promise.all([refreshTrips(), reloadUser()]),
    });
    const stopRefetching = connection.connectivity.onReconnect(() => {
      void queryClient.invalidateQueries();
      editors.forEach((editor) => void editor.save());
    });
    const listeners = new AbortController();
    const { signal } = listeners;
    addEventListener('focus', reloadUser, { signal });
    addEventListener(
      'beforeunload',
      (event) => listUnsavedTrips().length > 0 && event.preventDefault(),
      { signal },
    );
    return () => {
      live.close();
      stopRefetching();
      listeners.abort();
      editors.forEach((editor) => editor.cancelSaving());
    };
  }

  return { queryClient, storeTrip, discardTrip, getEditor, listUnsavedTrips, startSynchronization };
}

export const AccountContext = createContext<
  (ReturnType<typeof createAccount> & { user: User }) | null
>(null);

export function useAccount() {
  const account = use(AccountContext);
  if (account === null) throw new Error('useAccount was called while no user is signed in');
  return account;
}

export function useIsPro(): boolean {
  return hasActivePro(useAccount().user);
}

/** The user's trips, and any that another device deleted while it had unsaved edits here. */
export function useTrips() {
  const { listUnsavedTrips } = useAccount();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: TRIPS_QUERY_KEY,
    queryFn: ({ signal }) => fetchTrips(api, signal),
    staleTime: TRIPS_STALE_TIME_MS,
  });
  const deletedTrips = listUnsavedTrips().filter((trip) => !data?.some(({ id }) => id === trip.id));
  return { trips: data && [...deletedTrips, ...data], error, isFetching, refetch };
}

export function useRvs() {
  return useQuery({ queryKey: RVS_QUERY_KEY, queryFn: ({ signal }) => fetchRvs({ api }, signal) });
}

export function useTripEditor(trip: Trip) {
  const editor = useAccount().getEditor(trip);
  const state = useStore(editor.store);
  useEffect(() => editor.receiveTrip(trip), [editor, trip, state.isSaving]);
  return { editor, state };
}
