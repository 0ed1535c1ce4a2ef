import { useMemo } from 'react';

import { useApp } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import {
  applyPendingRvWrites,
  fetchRvs,
  RV_WRITE_PREFIX,
  RVS_QUERY_KEY,
} from '@/lib/vehicles/rvRepository';

const STALE_TIME_MS = 60_000;

/** The user's RVs as the server last sent them, without pending changes. */
export function useStoredRvs() {
  const app = useApp();
  return useCachedQuery({
    queryKey: RVS_QUERY_KEY,
    queryFn: (signal) => fetchRvs(app, signal),
    staleTime: STALE_TIME_MS,
  });
}

/** The user's RVs with pending changes applied. `data` is available without signal. */
export function useRvProfiles() {
  const { data: storedRvs, error, refetch } = useStoredRvs();
  const writes = useQueuedWrites(RV_WRITE_PREFIX);
  const data = useMemo(
    () => storedRvs && applyPendingRvWrites(storedRvs, writes),
    [storedRvs, writes],
  );
  return { data, error, refetch, isPending: !data && !error };
}
