import { getDistanceM } from '@/lib/geo/geometry';
import type { LocationFix } from '@/lib/services/location';

import { getAccuracyM, isPlausibleSuccessor, measureMotion, type Motion } from './fixFilter';
import { type GuidanceState, isOnRoute } from './guidanceState';
import { matchPosition } from './matching';
import { findSpanIndex, type RoutePlan } from './routePlan';
import { getAngleBetween, type TrackProjection } from './track';

export const OFF_ROUTE_DISTANCE_M = 50;
const NEAR_ROUTE_DISTANCE_M = 2000;
const SIGNAL_LOST_AFTER_MS = 10_000;
/** A fix this inaccurate comes from cell towers, and says nothing about the road. */
const MAX_USABLE_ACCURACY_M = 100;
/** Fixes arrive once a second, so extrapolation starts when one is clearly missing. */
const EXTRAPOLATE_AFTER_MS = 1500;
/** Position changes smaller than this are noise while standing still, or when they go backwards. */
const JITTER_M = 25;
/** A receiver loses its signal just before a tunnel, and needs time to find it afterwards. */
const TUNNEL_APPROACH_S = 3;
const TUNNEL_REACQUISITION_S = 10;
const SAME_DIRECTION_DEG = 60;
const OPPOSITE_DIRECTION_DEG = 120;

function isSignalOverdue(state: GuidanceState): boolean {
  return state.nowMs - state.fixDeliveredAtMs >= SIGNAL_LOST_AFTER_MS;
}

/** After the signal is lost, two consistent fixes overrule the last accepted one, which may be wrong. */
function findPredecessor(state: GuidanceState, fix: LocationFix): LocationFix | null {
  const candidates = isSignalOverdue(state) ? [state.fix, state.rejectedFix] : [state.fix];
  return candidates.find((previous) => previous && isPlausibleSuccessor(previous, fix)) ?? null;
}

/** The distance since the last fix according to the reported speeds, which an outlier leaves true. */
function measureOdometer(state: GuidanceState, fix: LocationFix, motion: Motion): number {
  const elapsedS = state.fix === null ? 0 : Math.max(0, fix.timeMs - state.fix.timeMs) / 1000;
  return ((state.speedMps + motion.speedMps) / 2) * elapsedS;
}

function measureTravel(state: GuidanceState, fix: LocationFix, motion: Motion): number | null {
  if (state.travelledSinceMatchM === null || state.fix === null) return null;
  const odometerM = measureOdometer(state, fix, motion);
  const displacementM = getDistanceM(state.fix, fix) - getAccuracyM(fix) - getAccuracyM(state.fix);
  return state.travelledSinceMatchM + Math.max(odometerM, displacementM);
}

/** Progress goes back only when the vehicle drives forwards, well behind the estimate. */
function settleMatch(state: GuidanceState, match: TrackProjection, motion: Motion): number {
  if (state.travelledSinceMatchM === null) return match.alongM;
  const changeM = match.alongM - state.matchedM;
  if (motion.headingDeg === null) return changeM > JITTER_M ? match.alongM : state.matchedM;
  const headingErrorDeg = getAngleBetween(motion.headingDeg, match.bearingDeg);
  if (headingErrorDeg > OPPOSITE_DIRECTION_DEG) return state.matchedM;
  const isCorrection = changeM < -JITTER_M && headingErrorDeg < SAME_DIRECTION_DEG;
  return changeM > 0 || isCorrection ? match.alongM : state.matchedM;
}

/** The leg that a drive begins on: a later one on a trip's second day, the first near a round trip's start. */
function findStartingLegIndex(plan: RoutePlan, fix: LocationFix, motion: Motion): number {
  const { track, legs } = plan;
  if (legs.length === 1 || getDistanceM(fix, track.vertices[0]) <= NEAR_ROUTE_DISTANCE_M) return 0;
  const match = matchPosition(track, {
    position: fix,
    headingDeg: motion.headingDeg,
    bounds: { startM: 0, endM: track.lengthM },
    lastMatchM: 0,
    travelledM: null,
  });
  if (match.offsetM > NEAR_ROUTE_DISTANCE_M) return 0;
  return Math.min(findSpanIndex(legs, match.alongM), legs.length - 1);
}

/** Matches a fix to the route. Returns null if the fix is no evidence of where the vehicle is. */
export function applyFix(
  plan: RoutePlan,
  state: GuidanceState,
  fix: LocationFix,
): GuidanceState | null {
  const predecessor = findPredecessor(state, fix);
  const accuracyM = getAccuracyM(fix);
  if ((state.fix !== null && predecessor === null) || accuracyM > MAX_USABLE_ACCURACY_M)
    return null;

  const motion = measureMotion(predecessor, fix);
  const travelledM = measureTravel(state, fix, motion);
  const legIndex = state.isLegKnown ? state.legIndex : findStartingLegIndex(plan, fix, motion);
  const leg = plan.legs[legIndex];
  const lastMatchM = Math.max(state.matchedM, leg.startM);
  const match = matchPosition(plan.track, {
    position: fix,
    headingDeg: motion.headingDeg,
    bounds: leg,
    lastMatchM,
    travelledM,
  });
  const isOffRoute = match.offsetM > OFF_ROUTE_DISTANCE_M;
  if (isOffRoute && accuracyM > match.offsetM) return null;
  if (isOffRoute && state.matchBeforeJumpM !== null) {
    return applyFix(
      plan,
      { ...state, matchedM: state.matchBeforeJumpM, matchBeforeJumpM: null },
      fix,
    );
  }

  const measured: GuidanceState = {
    ...state,
    fix,
    fixDeliveredAtMs: state.nowMs,
    rejectedFix: null,
    signal: 'good',
    offsetM: match.offsetM,
    speedMps: motion.speedMps,
    headingDeg: motion.headingDeg ?? state.headingDeg,
    legIndex,
    isLegKnown: true,
  };
  if (isOffRoute) {
    return {
      ...measured,
      matchedM: lastMatchM,
      progressM: lastMatchM,
      travelledSinceMatchM: travelledM,
      offRouteSinceMs: state.offRouteSinceMs ?? fix.timeMs,
      offRouteFixCount: state.offRouteSinceMs === null ? 1 : state.offRouteFixCount + 1,
    };
  }
  const matchedM = settleMatch(state, match, motion);
  const expectedM = lastMatchM + measureOdometer(state, fix, motion);
  // A moving vehicle whose match stands still may be further along, so the window keeps growing.
  const isMatchStalled = isOnRoute(state) && motion.headingDeg !== null && matchedM === lastMatchM;
  const hasJumped = isOnRoute(state) && matchedM - expectedM > OFF_ROUTE_DISTANCE_M;
  return {
    ...measured,
    matchedM,
    matchBeforeJumpM: hasJumped ? lastMatchM : null,
    // Prompts follow progress and are spoken once, so a jump waits for the next fix to confirm it.
    progressM: hasJumped && state.matchBeforeJumpM === null ? expectedM : matchedM,
    travelledSinceMatchM: isMatchStalled ? travelledM : 0,
    offRouteSinceMs: null,
    lastReroute: null,
  };
}

/** Where extrapolation must end if the signal was lost in a tunnel; null if it was not. */
function findTunnelLimitM(plan: RoutePlan, { matchedM, speedMps }: GuidanceState): number | null {
  const reacquisitionM = speedMps * TUNNEL_REACQUISITION_S;
  let index = findSpanIndex(plan.tunnels, matchedM);
  let reachM = matchedM + speedMps * TUNNEL_APPROACH_S;
  let limitM: number | null = null;
  for (; index < plan.tunnels.length && plan.tunnels[index].startM <= reachM; index += 1) {
    limitM = plan.tunnels[index].endM + reacquisitionM;
    reachM = limitM;
  }
  return limitM;
}

/** Advances the state while no usable fix arrives. */
export function extrapolateProgress(plan: RoutePlan, state: GuidanceState): GuidanceState {
  const silenceMs = state.nowMs - state.fixDeliveredAtMs;
  if (silenceMs < EXTRAPOLATE_AFTER_MS) return state;
  const isOverdue = isSignalOverdue(state);
  if (!isOnRoute(state)) return isOverdue ? { ...state, signal: 'lost' } : state;

  const estimatedM = state.matchedM + (state.speedMps * silenceMs) / 1000;
  const tunnelLimitM = findTunnelLimitM(plan, state);
  if (tunnelLimitM !== null && estimatedM <= tunnelLimitM) {
    const progressM = Math.min(estimatedM, plan.legs[state.legIndex].endM);
    return { ...state, progressM, signal: 'tunnel' };
  }
  if (isOverdue) return { ...state, signal: 'lost' };
  // In the open, nothing says that the driver made the next turn. Only a chain of close turns is
  // followed, because its prompts cannot wait for the next fix.
  let lastStepIndex = state.stepIndex;
  while (plan.steps[lastStepIndex].isChainedToNext) lastStepIndex += 1;
  const progressM = Math.min(estimatedM, plan.steps[lastStepIndex].startM);
  return { ...state, progressM: Math.max(state.progressM, progressM) };
}
