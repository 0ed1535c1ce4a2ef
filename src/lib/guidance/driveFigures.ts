import { getBearingDeg, getTurnAngleDeg } from '@/lib/geo/geometry';
import { isRestrictionViolated } from '@/lib/offlineRouting/restrictions';

import { isOnRoute } from './guidanceState';
import { getLeadDistanceM, type Hazard } from './hazards';
import { matchPosition } from './matching';
import { findSpanAt, getTravelTimeS, type RoutePlan, type Step } from './routePlan';
import type { GuidanceSession } from './session';
import { getBearingAt, getPositionAt } from './track';

/** Lanes are shown from here on, and never less than this many seconds ahead. */
const LANE_DISTANCE_M = 800;
const LANE_LEAD_S = 60;
const LIMIT_SIGN_DISTANCE_M = 1609;
/** A roundabout's entry and exit curve, so its angle is measured this far outside them. */
const ROUNDABOUT_ARM_M = 35;

export interface StopEstimate {
  distanceM: number;
  /** Includes `delayS`. */
  durationS: number;
  delayS: number;
  arrivalMs: number;
}

export function estimateStop({ context, state }: GuidanceSession, legIndex: number): StopEstimate {
  const { plan, hazards } = context;
  const { endM } = plan.legs[legIndex];
  let delayS = 0;
  for (const hazard of hazards) {
    if (hazard.type === 'traffic' && hazard.startM > state.progressM && hazard.startM <= endM) {
      delayS += hazard.alert.delayS;
    }
  }
  const durationS = getTravelTimeS(plan, endM) - getTravelTimeS(plan, state.progressM) + delayS;
  return {
    distanceM: endM - state.progressM,
    durationS,
    delayS,
    arrivalMs: state.nowMs + durationS * 1000,
  };
}

export function getCurrentStep({ context, state }: GuidanceSession): Step {
  return context.plan.steps[state.stepIndex];
}

export function getDistanceToStepM(session: GuidanceSession): number {
  return Math.max(0, getCurrentStep(session).startM - session.state.progressM);
}

/** True once the next maneuver is near enough for its lanes and its "then" row to matter. */
export function isStepNear(session: GuidanceSession): boolean {
  const { speedMps, lastPrompt, stepIndex } = session.state;
  const isAnnounced =
    lastPrompt?.stepIndex === stepIndex &&
    (lastPrompt.stage === 'prepare' || lastPrompt.stage === 'final');
  return (
    isAnnounced || getDistanceToStepM(session) <= Math.max(LANE_DISTANCE_M, speedMps * LANE_LEAD_S)
  );
}

export function getExitAngleDeg({ track }: RoutePlan, step: Step): number {
  return getTurnAngleDeg(
    getBearingAt(track, step.startM - ROUNDABOUT_ARM_M),
    getBearingAt(track, step.endM + ROUNDABOUT_ARM_M),
  );
}

export function getSpeedLimitKph({ context, state }: GuidanceSession): number | null {
  if (!isOnRoute(state)) return null;
  return findSpanAt(context.plan.speedLimits, state.progressM)?.speedKph ?? null;
}

function isPointAlert(hazard: Hazard): boolean {
  return hazard.type === 'traffic' && !hazard.alert.polyline;
}

/** The one hazard to show: an exceeded restriction at any distance, else the nearest one ahead. */
export function findVisibleHazard({ context, state }: GuidanceSession): Hazard | null {
  if (!isOnRoute(state) || state.status !== 'driving') return null;
  const { progressM, speedMps, announcedHazardKeys } = state;
  const remaining = context.hazards.filter((hazard) => hazard.endM >= progressM);
  const near = remaining.filter(
    (hazard) =>
      hazard.startM - progressM <= getLeadDistanceM(hazard, speedMps) ||
      announcedHazardKeys.includes(hazard.key),
  );
  return (
    remaining.find((hazard) => hazard.type === 'restriction') ??
    near.find((hazard) => hazard.startM > progressM || isPointAlert(hazard)) ??
    near.at(-1) ??
    null
  );
}

/** The next posted limit that the RV fits, when it is near. */
export function findLimitAhead({ context, drive, state }: GuidanceSession) {
  if (!isOnRoute(state)) return null;
  const { route, track } = context.plan;
  for (const restriction of route.routeRestrictions) {
    const distanceM = track.vertexAlongM[restriction.shapeIndex] - state.progressM;
    const hasFigure = restriction.limitM !== null || restriction.limitKg !== null;
    if (distanceM < 0 || distanceM > LIMIT_SIGN_DISTANCE_M || !hasFigure) continue;
    if (!isRestrictionViolated(restriction, drive.vehicle)) return { restriction, distanceM };
  }
  return null;
}

/** The straight line from an off-route vehicle back to the route. */
export function measureWayBack({ context: { plan }, state }: GuidanceSession) {
  if (state.fix === null) return null;
  const match = matchPosition(plan.track, {
    position: state.fix,
    headingDeg: null,
    bounds: plan.legs[state.legIndex],
    lastMatchM: state.matchedM,
    travelledM: state.travelledSinceMatchM,
  });
  const bearingDeg = getBearingDeg(state.fix, getPositionAt(plan.track, match.alongM));
  return { distanceM: match.offsetM, bearingDeg };
}
