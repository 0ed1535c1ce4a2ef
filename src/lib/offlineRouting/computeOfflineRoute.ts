import { createRoadNetworks, type RoadNetwork } from './graph/roadNetwork';
import { snapStop } from './graph/snapping';
import { OfflineRouteError } from './offlineRouteError';
import type { RoadGraph } from './roadGraph';
import { assembleRoute } from './route/assembleRoute';
import { buildSection } from './route/buildSection';
import { CurrentRoute, type RouteProgress } from './route/currentRoute';
import { findNearbyRestrictions, mergeNearbyRestrictions } from './route/nearbyRestrictions';
import type { RouteSection } from './route/section';
import { Costing } from './search/costing';
import { addClosureMouths, isOnClosedRoad, planPath } from './search/planPath';
import type { NearbyRestriction, Route, RouteRequest } from './types';

export interface OfflineRouteOptions {
  routeId: string;
  signal?: AbortSignal;
  /** The route being driven. The result rejoins it and keeps its later legs, where they are legal. */
  currentRoute?: RouteProgress;
}

interface Leg {
  section: RouteSection;
  nearbyRestrictions: NearbyRestriction[];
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
  for (const network of createRoadNetworks(graphs, signal)) {
    try {
      return await computeRoute(network, request, routeId, currentRoute);
    } catch (error) {
      // Older road data may cover more ground, but never overrules a restriction in newer data.
      if (!(error instanceof OfflineRouteError && error.reason === 'outside_packs')) throw error;
    }
  }
  throw new OfflineRouteError('outside_packs');
}

async function computeRoute(
  network: RoadNetwork,
  request: RouteRequest,
  id: string,
  currentRoute?: CurrentRoute,
): Promise<Route> {
  const exclusions = [...(request.excludedPoints ?? []), ...(currentRoute?.exclusions ?? [])];
  const costing = new Costing(request, exclusions);
  const legs: Leg[] = [];
  for (let legIndex = 0; legIndex < request.stops.length - 1; legIndex++) {
    await network.yieldIfDue();
    const [origin, destination] = request.stops.slice(legIndex);
    const section = legIndex > 0 && currentRoute?.findLeg(origin, destination);
    legs.push(
      section
        ? { section, nearbyRestrictions: [] }
        : await computeLeg(network, costing, legIndex, currentRoute),
    );
  }
  const nearbyRestrictions = mergeNearbyRestrictions([
    ...(currentRoute?.route.nearbyRestrictions ?? []),
    ...legs.flatMap((leg) => leg.nearbyRestrictions),
  ]);
  const sections = legs.map((leg) => leg.section);
  return assembleRoute(request, sections, {
    id,
    roadDataDate: network.roadDataDate,
    nearbyRestrictions,
  });
}

async function computeLeg(
  network: RoadNetwork,
  costing: Costing,
  legIndex: number,
  currentRoute?: CurrentRoute,
): Promise<Leg> {
  const [origin, destination] = costing.request.stops.slice(legIndex);
  const isFirstLeg = legIndex === 0;
  const headingDeg = (isFirstLeg ? costing.request.headingDeg : null) ?? undefined;
  const snappedOrigins = await snapStop(network, origin, 'origin', headingDeg);
  const origins = addClosureMouths(costing, snappedOrigins, headingDeg);
  const destinations = await snapStop(network, destination, 'destination');
  const findJoin = isFirstLeg ? currentRoute?.createJoinFinder(destination) : undefined;
  if (origins.length === 0 || (destinations.length === 0 && !findJoin)) {
    throw new OfflineRouteError('outside_packs');
  }

  const startsOnClosedRoad = isOnClosedRoad(costing, origins);
  const query = {
    origin,
    destination,
    origins,
    destinations,
    headingDeg,
    startsOnClosedRoad,
    findJoin,
  };
  const { lastStep, join } = await planPath(network, costing, query, legIndex);
  const head = buildSection(
    lastStep,
    costing,
    isFirstLeg ? origin : null,
    join ? null : destination,
  );
  return {
    section: join && currentRoute ? currentRoute.spliceLeg(head, join.shapeIndex) : head,
    nearbyRestrictions: await findNearbyRestrictions(network, head.points),
  };
}
