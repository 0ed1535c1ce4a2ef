import { getDistanceM } from '@/lib/geo/geometry';
import type { LocationEvent } from '@/lib/services/location';

import { announceNearbyHazard, collectAnnouncements } from './announcements';
import {
  type Announcement,
  createGuidanceState,
  type GuidanceContext,
  type GuidanceState,
  isOnRoute,
  type Transition,
} from './guidanceState';
import { applyFix, extrapolateProgress, OFF_ROUTE_DISTANCE_M } from './progress';
import { findSpanIndex, type RoutePlan } from './routePlan';
import { getPositionAt } from './track';

const REROUTE_DELAY_MS = 5000;
/** Two outliers on either side of a dropout are 5 s apart too. */
const MIN_OFF_ROUTE_FIX_COUNT = 3;
const REROUTE_RETRY_DELAY_MS = 10_000;
/** A step stays on screen until the vehicle is this far past it. */
const STEP_EXIT_DISTANCE_M = 10;
const ARRIVAL_DISTANCE_M = 30;
/** A driver who turns off the road this close to a stop has pulled into it. */
const PULL_IN_DISTANCE_M = 150;
/** A driver who gets this far from a stop has gone on to the next. */
const AUTO_CONTINUE_DISTANCE_M = 400;

function locateStep(plan: RoutePlan, state: GuidanceState): GuidanceState {
  let stepIndex = Math.min(
    findSpanIndex(plan.steps, state.progressM - STEP_EXIT_DISTANCE_M),
    plan.steps.length - 1,
  );
  while (plan.steps[stepIndex].legIndex < state.legIndex) stepIndex += 1;
  return stepIndex === state.stepIndex ? state : { ...state, stepIndex };
}

function measureDistanceFromStop(plan: RoutePlan, state: GuidanceState): number {
  const stopPosition = getPositionAt(plan.track, plan.legs[state.legIndex].endM);
  return state.fix ? getDistanceM(state.fix, stopPosition) : 0;
}

function hasReachedStop(plan: RoutePlan, state: GuidanceState): boolean {
  const remainingM = plan.legs[state.legIndex].endM - state.matchedM;
  if (isOnRoute(state)) return remainingM <= ARRIVAL_DISTANCE_M;
  return (
    state.travelledSinceMatchM !== null &&
    remainingM <= PULL_IN_DISTANCE_M &&
    measureDistanceFromStop(plan, state) <= PULL_IN_DISTANCE_M
  );
}

/** Timed by fixes and not by ticks, because Android suspends timers in the background. */
function isRerouteDue(state: GuidanceState): boolean {
  const { fix, offRouteSinceMs, offRouteFixCount, isRerouting, lastReroute, nowMs } = state;
  if (fix === null || offRouteSinceMs === null || isRerouting) return false;
  if (fix.timeMs - offRouteSinceMs < REROUTE_DELAY_MS) return false;
  if (offRouteFixCount < MIN_OFF_ROUTE_FIX_COUNT) return false;
  if (lastReroute === null) return true;
  if (lastReroute.retryAtMs !== null) return nowMs >= lastReroute.retryAtMs;
  // From the same position, such as a fuel stop away from any road, the answer would be the same.
  return getDistanceM(lastReroute.position, fix) > OFF_ROUTE_DISTANCE_M;
}

/** Starts the leg after the stop that the vehicle is at. */
export function continueToNextStop(plan: RoutePlan, state: GuidanceState): GuidanceState {
  if (state.status !== 'atStop') return state;
  const legIndex = state.legIndex + 1;
  const { startM } = plan.legs[legIndex];
  const distanceFromStopM = measureDistanceFromStop(plan, state);
  return locateStep(plan, {
    ...state,
    status: 'driving',
    legIndex,
    matchedM: startM,
    progressM: startM,
    travelledSinceMatchM: distanceFromStopM > OFF_ROUTE_DISTANCE_M ? null : 0,
    matchBeforeJumpM: null,
    offRouteSinceMs: null,
    lastReroute: null,
  });
}

/** There are no prompts at a stop, but a driver may leave it towards a low bridge. */
function waitAtStop(context: GuidanceContext, state: GuidanceState): Transition {
  const { plan } = context;
  const hasLeft = measureDistanceFromStop(plan, state) > AUTO_CONTINUE_DISTANCE_M;
  const nextState = hasLeft ? continueToNextStop(plan, state) : state;
  return { ...announceNearbyHazard(context, nextState), needsReroute: false };
}

function arriveAtStop(plan: RoutePlan, state: GuidanceState): Transition {
  const { legIndex } = state;
  const { endM } = plan.legs[legIndex];
  const status = legIndex === plan.legs.length - 1 ? 'arrived' : 'atStop';
  return {
    state: { ...state, status, matchedM: endM, progressM: endM, approachedHazard: null },
    announcements: [{ type: 'arrival', legIndex }],
    needsReroute: false,
  };
}

/** Guidance as a pure function: the next state after a GPS fix or a tick, and what to do about it. */
export function advanceGuidance(
  context: GuidanceContext,
  previous: GuidanceState,
  event: LocationEvent,
): Transition {
  if (previous.status === 'arrived') {
    return { state: previous, announcements: [], needsReroute: false };
  }
  const { plan } = context;
  const timed = { ...previous, nowMs: event.timeMs };
  const matched = event.type === 'fix' ? applyFix(plan, timed, event.fix) : null;
  const located = locateStep(
    plan,
    matched ??
      extrapolateProgress(
        plan,
        event.type === 'fix' ? { ...timed, rejectedFix: event.fix } : timed,
      ),
  );

  if (located.status === 'atStop') return waitAtStop(context, located);
  if (matched && hasReachedStop(plan, located)) return arriveAtStop(plan, located);

  const { state, announcements } = collectAnnouncements(context, located);
  const statusAnnouncements: Announcement[] = [];
  if (state.signal === 'lost' && previous.signal !== 'lost') {
    statusAnnouncements.push({ type: 'signalLost' });
  }
  const needsReroute = matched !== null && isRerouteDue(state);
  // Said once per departure from the route, and not to a driver who has yet to reach it.
  if (needsReroute && state.lastReroute === null && state.travelledSinceMatchM !== null) {
    statusAnnouncements.push({ type: 'rerouting' });
  }
  return {
    state: needsReroute ? beginReroute(state) : state,
    announcements: [...announcements, ...statusAnnouncements],
    needsReroute,
  };
}

/** Records that a route is being requested from the last fix. */
export function beginReroute(state: GuidanceState): GuidanceState {
  const lastReroute = state.fix && { position: state.fix, retryAtMs: null };
  return { ...state, isRerouting: true, lastReroute };
}

/** Keeps the current route. If `isRetryable`, the request is repeated without the vehicle moving. */
export function failReroute(state: GuidanceState, isRetryable: boolean): GuidanceState {
  const retryAtMs = isRetryable ? state.nowMs + REROUTE_RETRY_DELAY_MS : null;
  return {
    ...state,
    isRerouting: false,
    lastReroute: state.lastReroute && { ...state.lastReroute, retryAtMs },
  };
}

/** The state on a new route that starts near the vehicle, keeping what is known about the vehicle. */
export function switchRoute(plan: RoutePlan, state: GuidanceState): GuidanceState {
  const { nowMs, fix, speedMps, headingDeg, announcedHazardKeys, lastReroute } = state;
  const initial: GuidanceState = {
    ...createGuidanceState(nowMs),
    isLegKnown: true,
    speedMps,
    headingDeg,
    announcedHazardKeys,
    lastReroute,
    // A moving driver needs the next turn, not a compass direction to set off in.
    departureAnnouncedLegIndex: headingDeg === null ? null : 0,
  };
  const matched = fix && applyFix(plan, initial, fix);
  if (!matched) return initial;
  return locateStep(plan, {
    ...matched,
    fixDeliveredAtMs: state.fixDeliveredAtMs,
    signal: state.signal,
  });
}
