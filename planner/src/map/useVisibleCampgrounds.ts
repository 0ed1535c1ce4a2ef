import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchCampgroundsInBbox } from '@/lib/campgrounds/api';
import {
  createFilterPredicate,
  type CampgroundFilters,
  type RvSize,
} from '@/lib/campgrounds/filters';
import type { BoundingBox } from '@/lib/geo/geometry';

import { api } from '../app/browser';

/** The parks in `bbox` that pass `filters`, and none while `bbox` is null. */
export function useVisibleCampgrounds(
  bbox: BoundingBox | null,
  filters: CampgroundFilters,
  rv: RvSize | null,
) {
  const { data, isError } = useQuery({
    queryKey: ['campgrounds', bbox],
    queryFn: ({ signal }) => (bbox ? fetchCampgroundsInBbox(api, bbox, signal) : []),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const campgrounds = useMemo(
    () => data?.filter(createFilterPredicate(filters, rv)) ?? [],
    [data, filters, rv],
  );
  return { campgrounds, isError };
}
