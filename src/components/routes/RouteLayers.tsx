import { memo, useMemo } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import type { LatLng } from '@/lib/geo/geometry';
import { ROUTE_LINE_LAYERS, STOP_LAYERS } from '@/lib/map/routeLayers';
import { createRouteLineFeatures, createStopFeatures } from '@/lib/routes/routeFeatures';
import type { Route } from '@/lib/routes/types';

import { RestrictionSigns } from './RestrictionSigns';

interface RouteLayersProps {
  /** A list draws several routes, such as the legs of a trip of which one failed. */
  route: Route | readonly Route[] | null;
  /** Defaults to the routes' own stops. */
  stops?: readonly LatLng[];
  /** Defaults to numbering when there are more than two stops. */
  areStopsNumbered?: boolean;
  /** Whether to mark the avoided restrictions and the car's route through them. */
  showAvoided?: boolean;
}

export const RouteLayers = memo(function RouteLayers({
  route,
  stops,
  areStopsNumbered,
  showAvoided = true,
}: RouteLayersProps) {
  const routes = useMemo(() => [route ?? []].flat(), [route]);
  const lines = useMemo(() => createRouteLineFeatures(routes, showAvoided), [routes, showAvoided]);
  const stopFeatures = useMemo(
    () => createStopFeatures(stops ?? routes.flatMap((each) => each.stops), areStopsNumbered),
    [areStopsNumbered, routes, stops],
  );
  const avoidedRestrictions = useMemo(
    () => (showAvoided ? routes.flatMap((each) => each.avoidedRestrictions) : []),
    [routes, showAvoided],
  );
  return (
    <>
      <MapOverlay id="route" data={lines} layers={ROUTE_LINE_LAYERS} slot="route" />
      <MapOverlay id="route-stops" data={stopFeatures} layers={STOP_LAYERS} />
      <RestrictionSigns restrictions={avoidedRestrictions} variant="avoided" />
    </>
  );
});
