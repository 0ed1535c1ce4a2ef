import type { LatLng } from '@/lib/geo/geometry';

import { type GuidanceContext, type GuidanceState, isOnRoute } from './guidanceState';
import { findNearbyHazards, findRouteHazards, type Hazard } from './hazards';
import type { RoutePlan } from './routePlan';
import { getBearingAt, getPositionAt } from './track';
import type { Drive } from './types';

export type RerouteCause = 'offRoute' | 'restriction' | 'closure' | 'avoid' | 'skip';

/** A failed route request. `kind` selects what the driver is told. */
export interface RerouteFailure {
  cause: RerouteCause;
  kind:
    | 'noSafeExit'
    | 'noSafeRoute'
    | 'unreachable'
    | 'outsideCoverage'
    | 'restriction'
    | 'noAlternative'
    | 'unchanged';
  timeMs: number;
}

/** A drive in progress: everything that the driving screen shows. */
export interface GuidanceSession {
  drive: Drive;
  context: GuidanceContext;
  state: GuidanceState;
  startedAtMs: number;
  rerouteFailure: RerouteFailure | null;
  /** `foreground` needs the screen on; `unavailable` means that the phone gives no location. */
  locationMode: 'background' | 'foreground' | 'unavailable' | null;
}

function sortHazards(hazards: Hazard[]): Hazard[] {
  return hazards.sort((first, second) => first.startM - second.startM);
}

export function createContext(plan: RoutePlan, { vehicle }: Drive): GuidanceContext {
  return {
    plan,
    hazards: sortHazards(findRouteHazards(plan, vehicle)),
    nearbyHazards: findNearbyHazards(plan, vehicle),
  };
}

export function replaceTraffic(context: GuidanceContext, traffic: Hazard[]): GuidanceContext {
  const others = context.hazards.filter((hazard) => hazard.type !== 'traffic');
  return { ...context, hazards: sortHazards([...others, ...traffic]) };
}

/** Where the vehicle is: on the route when it is matched, since a fix may lie on the next road. */
export function getVehiclePosition({ context, state }: GuidanceSession): LatLng | null {
  if (isOnRoute(state) && state.status === 'driving') {
    return getPositionAt(context.plan.track, state.progressM);
  }
  return state.fix && { lat: state.fix.lat, lng: state.fix.lng };
}

export function getVehicleHeadingDeg({ context, state }: GuidanceSession): number | null {
  return isOnRoute(state) && state.status === 'driving'
    ? getBearingAt(context.plan.track, state.progressM)
    : state.headingDeg;
}
