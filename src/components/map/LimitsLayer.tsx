import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useApp } from '@/components/app/runtimeContext';
import { RestrictionSigns } from '@/components/routes/RestrictionSigns';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import { expandToGrid, fetchExceededLimits, MIN_LIMITS_ZOOM } from '@/lib/routes/exceededLimits';
import type { Restriction } from '@/lib/routes/types';
import type { MapRegion } from '@/lib/services/map';
import { getRouteDimensions } from '@/lib/vehicles/routeDimensions';

const STALE_TIME_MS = 10 * 60_000;
const NO_LIMITS: Restriction[] = [];

/** Marks the limits in view that the active RV exceeds, from zoom 12. */
export function LimitsLayer({ region }: { region: MapRegion | null }) {
  const app = useApp();
  const rv = useActiveRv();
  const vehicle = rv && getRouteDimensions(rv);
  const bbox = region && region.zoom >= MIN_LIMITS_ZOOM ? expandToGrid(region.bbox) : null;
  const { data: limits = NO_LIMITS } = useQuery({
    queryKey: ['exceededLimits', vehicle, bbox],
    queryFn:
      vehicle && bbox ? ({ signal }) => fetchExceededLimits(app, bbox, vehicle, signal) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
  return <RestrictionSigns restrictions={bbox ? limits : NO_LIMITS} variant="limit" />;
}
