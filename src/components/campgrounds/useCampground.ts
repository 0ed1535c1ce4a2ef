import { useEffect } from 'react';

import { useApp } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { hasErrorStatus } from '@/lib/api/errors';
import { getDetailQueryKey } from '@/lib/campgrounds/detailCache';

import { useDirectory } from './useDirectory';

/** A campground's stored summary at once, and its detail from the cache or the server. */
export function useCampground(id: string) {
  const { api } = useApp();
  const { index, status, synchronize } = useDirectory();
  const query = useCachedQuery({
    queryKey: getDetailQueryKey(id),
    queryFn: (signal) => api.get('/campgrounds/{id}', { path: { id }, signal }),
  });
  const isUnlisted = hasErrorStatus(query.error, 404);
  const summary = index.getById(id);
  const detail = isUnlisted ? undefined : query.data;

  // The pin and the list row follow what the detail screen has learned.
  const isSummaryStale =
    summary && (isUnlisted || (detail && new Date(detail.updatedAt) > new Date(summary.updatedAt)));
  useEffect(() => {
    if (isSummaryStale) void synchronize();
  }, [isSummaryStale, detail?.updatedAt, synchronize]);

  return {
    campground: isUnlisted ? undefined : (detail ?? summary),
    detail,
    isUnlisted,
    isLoading: query.isPending || status === 'loading',
    error: query.error,
    refetch: query.refetch,
  };
}

export type CampgroundState = ReturnType<typeof useCampground>;
