import type { LatLng } from '@/lib/geo/geometry';

import type { RoadNetwork } from './graph/roadNetwork';
import { findViolatedRestrictions } from './restrictions';
import { buildSection } from './route/buildSection';
import type { CurrentRoute } from './route/currentRoute';
import {
  createApproachExclusions,
  findNearbyRestrictions,
  getNearbyRestrictionKey,
  selectNearbyRestrictions,
} from './route/nearbyRestrictions';
import type { RouteSection } from './route/section';
import { Costing } from './search/costing';
import { planLeg } from './search/planLeg';
import type { NearbyRestriction, RouteRequest } from './types';

export interface RoutingContext {
  request: RouteRequest;
  network: RoadNetwork;
  /** Networks of later region versions, which did not cover the request. */
  newerNetworks: RoadNetwork[];
  currentRoute?: CurrentRoute;
}

export interface Leg {
  section: RouteSection;
  nearbyRestrictions: NearbyRestriction[];
}

/** Searches again for as long as the leg comes near a closure that is newer than the network. */
export async function computeLeg(context: RoutingContext, legIndex: number): Promise<Leg> {
  const { request, network, currentRoute } = context;
  const exclusions = [...(request.excludedPoints ?? []), ...(currentRoute?.exclusions ?? [])];
  const knownKeys = new Set<string>();
  for (;;) {
    const { head, join } = await searchLeg(context, new Costing(request, exclusions), legIndex);
    const ownRestrictions = await findNearbyRestrictions(network, head.points);
    ownRestrictions.forEach((restriction) => knownKeys.add(getNearbyRestrictionKey(restriction)));
    const newerClosures = await findNewerClosures(context, head.points);
    const unknownClosures = newerClosures.filter(
      (closure) => !knownKeys.has(getNearbyRestrictionKey(closure)),
    );
    if (unknownClosures.length === 0) {
      return {
        section: join && currentRoute ? currentRoute.spliceLeg(head, join.shapeIndex) : head,
        nearbyRestrictions: [...ownRestrictions, ...newerClosures],
      };
    }
    unknownClosures.forEach((closure) => knownKeys.add(getNearbyRestrictionKey(closure)));
    exclusions.push(...unknownClosures.flatMap(createApproachExclusions));
  }
}

/** Returns the leg up to its stop, or up to where it joins the current route. */
async function searchLeg(context: RoutingContext, costing: Costing, legIndex: number) {
  const { request, network, currentRoute } = context;
  const [origin, destination] = request.stops.slice(legIndex);
  const isFirstLeg = legIndex === 0;
  const headingDeg = (isFirstLeg ? request.headingDeg : null) ?? undefined;
  const findJoin = isFirstLeg ? currentRoute?.createJoinFinder(destination) : undefined;
  const legQuery = { origin, destination, headingDeg, findJoin };
  const { lastStep, join } = await planLeg(network, costing, legQuery, legIndex);
  const head = buildSection(
    lastStep,
    costing,
    isFirstLeg ? origin : null,
    join ? null : destination,
  );
  return { head, join };
}

/** What the current route and the newer packs close to the vehicle near `points`. */
async function findNewerClosures(
  { request, newerNetworks, currentRoute }: RoutingContext,
  points: LatLng[],
): Promise<NearbyRestriction[]> {
  const selectClosures = (restrictions: NearbyRestriction[]) =>
    findViolatedRestrictions(restrictions, request).filter((item) => !item.destinationOnly);
  const routeClosures = selectClosures(currentRoute?.route.nearbyRestrictions ?? []);
  const closures = selectNearbyRestrictions(routeClosures, points);
  for (const network of newerNetworks) {
    closures.push(...selectClosures(await findNearbyRestrictions(network, points)));
  }
  return closures;
}
