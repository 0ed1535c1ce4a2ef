import { getRouteVertices } from '@/lib/routes/routeVertices';

import { buildTrack, type Track } from './track';
import type { Maneuver, Route } from './types';

/** Two maneuvers this close, in distance or in time, are announced together with "then". */
const CHAIN_DISTANCE_M = 100;
const CHAIN_DURATION_S = 10;

export interface Span {
  startM: number;
  endM: number;
}

/** A maneuver as the driver meets it. A roundabout is one step, from its entry to its exit. */
export interface Step extends Span {
  maneuver: Maneuver;
  /** The maneuver that names the road after this step. */
  exitManeuver: Maneuver;
  legIndex: number;
  isChainedToNext: boolean;
}

export interface Leg extends Span {
  departure: Maneuver;
}

/** A route indexed by distance, built once so that each fix costs a few binary searches. */
export interface RoutePlan {
  route: Route;
  track: Track;
  steps: Step[];
  legs: Leg[];
  tunnels: Span[];
  speedLimits: (Span & { speedKph: number })[];
  /** One entry per maneuver: the stretch after it, and the travel time up to it. */
  stretches: (Span & { maneuver: Maneuver; startS: number })[];
}

export function isArrival(maneuver: Maneuver): boolean {
  return maneuver.type.startsWith('arrive');
}

export function convertToSpan(track: Track, range: { startIndex: number; endIndex: number }): Span {
  return {
    startM: track.vertexAlongM[range.startIndex],
    endM: track.vertexAlongM[range.endIndex],
  };
}

function buildStretches(route: Route, track: Track): RoutePlan['stretches'] {
  let elapsedS = 0;
  return route.maneuvers.map((maneuver, index) => {
    const endIndex = route.maneuvers[index + 1]?.shapeIndex ?? maneuver.shapeIndex;
    const span = convertToSpan(track, { startIndex: maneuver.shapeIndex, endIndex });
    const startS = elapsedS;
    elapsedS += maneuver.durationS;
    return { ...span, maneuver, startS };
  });
}

function buildSteps(stretches: RoutePlan['stretches']): Step[] {
  const steps: Step[] = [];
  let legIndex = 0;
  for (const { maneuver, startM, endM } of stretches) {
    if (maneuver.type === 'depart') continue;
    const isChainedToNext =
      !isArrival(maneuver) &&
      (endM - startM <= CHAIN_DISTANCE_M || maneuver.durationS <= CHAIN_DURATION_S);
    const previous = steps.at(-1);
    if (maneuver.type === 'roundaboutExit' && previous?.maneuver.type === 'roundaboutEnter') {
      Object.assign(previous, { endM: startM, exitManeuver: maneuver, isChainedToNext });
      continue;
    }
    steps.push({
      maneuver,
      exitManeuver: maneuver,
      startM,
      endM: startM,
      legIndex,
      isChainedToNext,
    });
    if (isArrival(maneuver)) legIndex += 1;
  }
  return steps;
}

export function buildRoutePlan(route: Route): RoutePlan {
  const track = buildTrack(getRouteVertices(route));
  const stretches = buildStretches(route, track);
  const departures = route.maneuvers.filter((maneuver) => maneuver.type === 'depart');
  return {
    route,
    track,
    stretches,
    steps: buildSteps(stretches),
    legs: route.legs.map((leg, index) => ({
      ...convertToSpan(track, leg),
      departure: departures[index],
    })),
    tunnels: route.tunnels.map((tunnel) => convertToSpan(track, tunnel)),
    speedLimits: route.speedLimits.map((limit) => ({
      ...convertToSpan(track, limit),
      speedKph: limit.speedKph,
    })),
  };
}

/** Binary search for the first span that ends after `alongM`; `spans.length` if there is none. */
export function findSpanIndex(spans: readonly Span[], alongM: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spans[middle].endM > alongM) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function findSpanAt<T extends Span>(spans: readonly T[], alongM: number): T | null {
  const span = spans[findSpanIndex(spans, alongM)];
  return span && span.startM <= alongM ? span : null;
}

function findStretchAt(plan: RoutePlan, alongM: number): RoutePlan['stretches'][number] {
  return findSpanAt(plan.stretches, alongM) ?? plan.stretches.at(-1)!;
}

/** The planned travel time from the route's start to `alongM`. */
export function getTravelTimeS(plan: RoutePlan, alongM: number): number {
  const { startM, endM, startS, maneuver } = findStretchAt(plan, alongM);
  if (endM === startM) return startS;
  return startS + (maneuver.durationS * (alongM - startM)) / (endM - startM);
}

/** The route numbers and the name of the road at `alongM`. */
export function getRoadNamesAt(plan: RoutePlan, alongM: number): string[] {
  const { roadRefs, roadName } = findStretchAt(plan, alongM).maneuver;
  return roadName === null ? roadRefs : [...new Set([...roadRefs, roadName])];
}
