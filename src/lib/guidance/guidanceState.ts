import type { LatLng } from '@/lib/geo/geometry';
import type { LocationFix } from '@/lib/services/location';

import type { Hazard, NearbyHazard } from './hazards';
import type { RoutePlan, Step } from './routePlan';

/** What guidance follows. It changes with the route, the RV and the traffic, never with a fix. */
export interface GuidanceContext {
  plan: RoutePlan;
  /** Sorted by `startM`. */
  hazards: readonly Hazard[];
  nearbyHazards: readonly NearbyHazard[];
}

export type PromptStage = 'continue' | 'early' | 'prepare' | 'final';

export interface GuidanceState {
  nowMs: number;
  status: 'driving' | 'atStop' | 'arrived';
  legIndex: number;
  stepIndex: number;

  /** The last accepted fix, when it was delivered, and the last one rejected since. */
  fix: LocationFix | null;
  fixDeliveredAtMs: number;
  rejectedFix: LocationFix | null;
  signal: 'searching' | 'good' | 'tunnel' | 'lost';
  speedMps: number;
  /** The last course measured while moving. */
  headingDeg: number | null;

  /** Where the last fix matched the route; `progressM` adds the extrapolation since. */
  matchedM: number;
  progressM: number;
  /** The match before `matchedM` if the last one jumped ahead, as an outlier would; else null. */
  matchBeforeJumpM: number | null;
  /** How far the last fix was from the route. */
  offsetM: number;
  /** Null until the vehicle has been matched to this route, or since guidance was resumed. */
  travelledSinceMatchM: number | null;
  /** False while the vehicle may be on any leg, as at the start of a trip's second day. */
  isLegKnown: boolean;
  offRouteSinceMs: number | null;
  offRouteFixCount: number;

  isRerouting: boolean;
  /** The last reroute since the vehicle was on route. `retryAtMs` is set if it may be repeated. */
  lastReroute: { position: LatLng; retryAtMs: number | null } | null;

  departureAnnouncedLegIndex: number | null;
  lastPrompt: { stepIndex: number; stage: PromptStage; timeMs: number } | null;
  announcedHazardKeys: readonly string[];
  /** The exceeded restriction off the route that the vehicle is heading towards. */
  approachedHazard: { hazard: NearbyHazard; distanceM: number } | null;
  /** Cleared back on the route, so that a second approach is announced again. */
  announcedNearbyKey: string | null;
}

export interface ManeuverAnnouncement {
  type: 'maneuver';
  stage: PromptStage;
  stepIndex: number;
  step: Step;
  thenStep: Step | null;
  distanceM: number;
  includesLanes: boolean;
}

export type Announcement =
  | ManeuverAnnouncement
  | { type: 'departure'; legIndex: number }
  | { type: 'arrival'; legIndex: number }
  | { type: 'hazard'; hazard: Hazard; distanceM: number; isReminder: boolean }
  | { type: 'nearbyHazard'; hazard: NearbyHazard; distanceM: number }
  | { type: 'rerouting' }
  | { type: 'signalLost' };

export interface Transition {
  state: GuidanceState;
  announcements: Announcement[];
  /** The caller must request a route, and answer with a new state or `failReroute`. */
  needsReroute: boolean;
}

export function createGuidanceState(nowMs: number): GuidanceState {
  return {
    nowMs,
    status: 'driving',
    legIndex: 0,
    stepIndex: 0,
    fix: null,
    fixDeliveredAtMs: nowMs,
    rejectedFix: null,
    signal: 'searching',
    speedMps: 0,
    headingDeg: null,
    matchedM: 0,
    progressM: 0,
    offsetM: 0,
    travelledSinceMatchM: null,
    isLegKnown: false,
    offRouteSinceMs: null,
    offRouteFixCount: 0,
    matchBeforeJumpM: null,
    isRerouting: false,
    lastReroute: null,
    departureAnnouncedLegIndex: null,
    lastPrompt: null,
    announcedHazardKeys: [],
    approachedHazard: null,
    announcedNearbyKey: null,
  };
}

/** True when the vehicle's position on the route is known, by a fix or by extrapolation. */
export function isOnRoute(state: GuidanceState): boolean {
  return state.travelledSinceMatchM !== null && state.offRouteSinceMs === null;
}
