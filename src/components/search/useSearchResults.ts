import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { useApp, useIsOnline } from '@/components/app/runtimeContext';
import { useCampgroundIndex } from '@/components/campgrounds/useDirectory';
import type { LatLng } from '@/lib/geo/geometry';
import { searchAvailablePlaces } from '@/lib/search/placeSearch';

const DEBOUNCE_DELAY_MS = 200;
const MAX_PARK_COUNT = 6;

/** Searches once typing pauses, and keeps the previous results on screen meanwhile. */
export function useSearchResults(query: string, near: LatLng | null) {
  const app = useApp();
  const isOnline = useIsOnline();
  const index = useCampgroundIndex();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_DELAY_MS);
  const parks = useMemo(
    () => index.findByName(debouncedQuery, near, MAX_PARK_COUNT),
    [index, debouncedQuery, near],
  );

  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['places', debouncedQuery, near, isOnline],
    queryFn: ({ signal }) =>
      debouncedQuery === '' ? [] : searchAvailablePlaces(app, debouncedQuery, near, signal),
    placeholderData: keepPreviousData,
  });
  const isSearching = isFetching || debouncedQuery !== query;
  return { places: data ?? [], parks, isSearching, hasFailed: isError, retry: refetch };
}
