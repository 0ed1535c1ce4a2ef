/** Explains an offline route's detours, by comparing each leg with the path that a car takes. */
import { encodePolyline } from '@/lib/geo/polyline';

import { createRoadNetworks, type RoadNetwork } from './graph/roadNetwork';
import { snapStop } from './graph/snapping';
import { getRuleKey } from './graph/tileRestrictions';
import { isRestrictionViolated } from './restrictions';
import type { RoadGraph } from './roadGraph';
import { buildDrivenPath, type DrivenPath } from './route/drivenSteps';
import { Costing } from './search/costing';
import { listDistinctRestrictions } from './search/distinctRestrictions';
import { PathSearch } from './search/pathSearch';
import type { Restriction, Route, RouteRequest } from './types';

/** Returns `route` with its `avoidedRestrictions` and `carRoutes`. It costs one search per leg. */
export async function addAvoidances(
  graphs: readonly RoadGraph[],
  request: RouteRequest,
  route: Route,
  signal?: AbortSignal,
): Promise<Route> {
  const networks = createRoadNetworks(graphs, signal);
  const costing = new Costing(request, request.excludedPoints ?? [], { ignoresClosures: true });
  const avoidedRestrictions: Route['avoidedRestrictions'] = [];
  const carRoutes: Route['carRoutes'] = [];
  for (const [legIndex, leg] of route.legs.entries()) {
    const carPath = await findCarPath(networks, costing, legIndex);
    if (!carPath) continue;
    const avoided = selectAvoided(costing.findRestrictions(carPath.steps), route, legIndex);
    if (avoided.length === 0) continue;
    avoidedRestrictions.push(...listDistinctRestrictions(avoided, request, legIndex));
    carRoutes.push({
      legIndex,
      polyline: encodePolyline(carPath.points),
      distanceM: Math.round(carPath.distanceM),
      durationS: Math.round(carPath.durationS),
      addedDurationS: Math.max(Math.round(leg.durationS - carPath.durationS), 0),
    });
  }
  return { ...route, avoidedRestrictions, carRoutes };
}

async function findCarPath(
  networks: RoadNetwork[],
  costing: Costing,
  legIndex: number,
): Promise<DrivenPath | null> {
  const [origin, destination] = costing.request.stops.slice(legIndex);
  const headingDeg = (legIndex === 0 ? costing.request.headingDeg : null) ?? undefined;
  for (const network of networks) {
    const origins = await snapStop(network, origin, headingDeg);
    const destinations = await snapStop(network, destination);
    if (origins.length === 0 || destinations.length === 0) continue;
    const query = { origin, destination, origins, destinations, headingDeg };
    const search = new PathSearch(network, costing, { ...query, startsOnClosedRoad: false });
    const path = await search.findPath();
    if (path) return buildDrivenPath(path.lastStep);
  }
  return null;
}

/** Keeps the closures and passes that the route's leg does not drive itself. */
function selectAvoided(restrictions: Restriction[], route: Route, legIndex: number): Restriction[] {
  const { startIndex, endIndex } = route.legs[legIndex];
  const drivenKeys = route.routeRestrictions
    .filter(({ shapeIndex }) => shapeIndex >= startIndex && shapeIndex <= endIndex)
    .map(getRuleKey);
  const drivesPass = route.warningDetails.some(
    (warning) => warning.legIndex === legIndex && warning.kind === 'hazardousPass',
  );
  return restrictions.filter((restriction) =>
    restriction.kind === 'hazardousPass'
      ? !drivesPass
      : isRestrictionViolated(restriction, route.vehicle) &&
        !drivenKeys.includes(getRuleKey(restriction)),
  );
}
