import { useUser } from '@/components/app/runtimeContext';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import type { RvProfile } from '@/lib/vehicles/rvProfile';
import { getActiveRvId, RV_WRITE_PREFIX } from '@/lib/vehicles/rvRepository';

import { useRvProfiles } from './useRvProfiles';

export function useActiveRvId(): string | null {
  return getActiveRvId(useUser(), useQueuedWrites(RV_WRITE_PREFIX));
}

/** The RV that routes are computed for. It is null until the RV list has loaded once. */
export function useActiveRv(): RvProfile | null {
  const activeRvId = useActiveRvId();
  return useRvProfiles().data?.find(({ id }) => id === activeRvId) ?? null;
}
