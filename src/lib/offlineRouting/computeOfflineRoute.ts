import { computeLeg, type Leg, type RoutingContext } from './computeLeg';
import { createRoadNetworks } from './graph/roadNetwork';
import { OfflineRouteError } from './offlineRouteError';
import type { RoadGraph } from './roadGraph';
import { assembleRoute } from './route/assembleRoute';
import { CurrentRoute, type RouteProgress } from './route/currentRoute';
import { mergeNearbyRestrictions } from './route/nearbyRestrictions';
import type { Route, RouteRequest } from './types';

export interface OfflineRouteOptions {
  routeId: string;
  signal?: AbortSignal;
  /** The route being driven. The result rejoins it and keeps its later legs, where they are legal. */
  currentRoute?: RouteProgress;
}

/** Answers `POST /routes` from the packs' road graphs, or rejects with `OfflineRouteError`. */
export async function computeOfflineRoute(
  graphs: readonly RoadGraph[],
  request: RouteRequest,
  { routeId, signal, currentRoute: progress }: OfflineRouteOptions,
): Promise<Route> {
  if (request.stops.length < 2) {
    throw new RangeError(`request.stops has ${request.stops.length} stops, and needs at least 2.`);
  }
  const currentRoute = progress && new CurrentRoute(progress, request);
  const networks = createRoadNetworks(graphs, signal);
  for (const [index, network] of networks.entries()) {
    const newerNetworks = networks.slice(0, index);
    try {
      return await computeRoute({ request, network, newerNetworks, currentRoute }, routeId);
    } catch (error) {
      // Older road data may cover more ground, but never overrules a refusal.
      if (!(error instanceof OfflineRouteError && error.reason === 'outside_packs')) throw error;
    }
  }
  throw new OfflineRouteError('outside_packs');
}

async function computeRoute(context: RoutingContext, id: string): Promise<Route> {
  const { request, network, currentRoute } = context;
  const legs: Leg[] = [];
  for (let legIndex = 0; legIndex < request.stops.length - 1; legIndex++) {
    await network.yieldIfDue();
    const [origin, destination] = request.stops.slice(legIndex);
    const section = legIndex > 0 && currentRoute?.findLeg(origin, destination);
    legs.push(section ? { section, nearbyRestrictions: [] } : await computeLeg(context, legIndex));
  }
  const nearbyRestrictions = mergeNearbyRestrictions([
    ...(currentRoute?.route.nearbyRestrictions ?? []),
    ...legs.flatMap((leg) => leg.nearbyRestrictions),
  ]);
  const sections = legs.map((leg) => leg.section);
  const fields = { id, roadDataDate: network.roadDataDate, nearbyRestrictions };
  return assembleRoute(request, sections, fields, currentRoute);
}
