import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApp, useIsOnline } from '@/components/app/runtimeContext';
import type { LatLng } from '@/lib/geo/geometry';
import { searchAvailablePlaces } from '@/lib/search/placeSearch';

const DEBOUNCE_DELAY_MS = 200;

/** Searches once typing pauses, and keeps the previous results on screen meanwhile. */
export function usePlaceResults(query: string, near: LatLng | null) {
  const app = useApp();
  const isOnline = useIsOnline();
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['places', debouncedQuery, near, isOnline],
    queryFn: ({ signal }) =>
      debouncedQuery === '' ? [] : searchAvailablePlaces(app, debouncedQuery, near, signal),
    placeholderData: keepPreviousData,
  });
  const isSearching = isFetching || debouncedQuery !== query;
  return { places: data ?? [], isSearching, hasFailed: isError, retry: refetch };
}
