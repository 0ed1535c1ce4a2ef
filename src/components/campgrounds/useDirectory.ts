import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/runtimeContext';
import type { CampgroundIndex } from '@/lib/campgrounds/campgroundIndex';
import { getDirectory } from '@/lib/campgrounds/directory';

const DIRECTORY_SYNC_QUERY_KEY = ['campgroundDirectory', 'sync'];
const SYNC_INTERVAL_MS = 5 * 60_000;

/** The phone's directory. It syncs on first use, on reconnect and foreground, and periodically. */
export function useDirectory() {
  const directory = getDirectory(useApp());
  const { error, refetch } = useQuery({
    queryKey: DIRECTORY_SYNC_QUERY_KEY,
    queryFn: () => directory.synchronize().then(() => null),
    staleTime: SYNC_INTERVAL_MS,
    refetchInterval: SYNC_INTERVAL_MS,
  });
  return { ...useStore(directory.store), syncError: error, synchronize: refetch };
}

export function useCampgroundIndex(): CampgroundIndex {
  return useDirectory().index;
}
