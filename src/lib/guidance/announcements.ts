import { getAccuracyM } from './fixFilter';
import {
  type Announcement,
  type GuidanceContext,
  type GuidanceState,
  isOnRoute,
} from './guidanceState';
import { findApproachedHazard, getLeadDistanceM, isReminderDue } from './hazards';
import { findDuePrompt, TWO_MILES_M } from './prompts';

/** The departure instruction is out of date this far into a leg. */
const DEPARTURE_DISTANCE_M = 100;
/** This far from its match, the vehicle may have turned off, although it is not yet off route. */
const DIVERGENCE_DISTANCE_M = 30;

interface Announced {
  state: GuidanceState;
  announcements: Announcement[];
}

function announceManeuver({ plan }: GuidanceContext, state: GuidanceState): Announced {
  if (!isOnRoute(state) || state.signal === 'lost') return { state, announcements: [] };
  const { legIndex } = state;
  const announcements: Announcement[] = [];
  let nextState = state;

  const prompt = findDuePrompt(plan, state);
  if (state.departureAnnouncedLegIndex !== legIndex) {
    nextState = { ...nextState, departureAnnouncedLegIndex: legIndex };
    const isAtStart = state.progressM - plan.legs[legIndex].startM <= DEPARTURE_DISTANCE_M;
    if (isAtStart && prompt?.stage !== 'final') announcements.push({ type: 'departure', legIndex });
  }
  if (prompt !== null) {
    const lastPrompt = { stepIndex: prompt.stepIndex, stage: prompt.stage, timeMs: state.nowMs };
    nextState = { ...nextState, lastPrompt };
    announcements.push(prompt);
  }
  return { state: nextState, announcements };
}

function announceRouteHazard({ plan, hazards }: GuidanceContext, state: GuidanceState): Announced {
  if (!isOnRoute(state)) return { state, announcements: [] };
  const legEndM = plan.legs[state.legIndex].endM;
  for (const hazard of hazards) {
    const distanceM = Math.max(0, hazard.startM - state.progressM);
    if (distanceM > TWO_MILES_M || hazard.startM > legEndM) break;
    if (hazard.endM < state.progressM || distanceM > getLeadDistanceM(hazard, state.speedMps)) {
      continue;
    }
    const isReminder = isReminderDue(hazard, distanceM, state.speedMps);
    const key = isReminder ? `reminder:${hazard.key}` : hazard.key;
    if (state.announcedHazardKeys.includes(key)) continue;
    return {
      state: { ...state, announcedHazardKeys: [...state.announcedHazardKeys, key, hazard.key] },
      announcements: [{ type: 'hazard', hazard, distanceM, isReminder }],
    };
  }
  return { state, announcements: [] };
}

export function announceNearbyHazard(
  { nearbyHazards }: GuidanceContext,
  state: GuidanceState,
): Announced {
  const { fix, headingDeg, offsetM } = state;
  const hasDiverged = fix !== null && offsetM > Math.max(DIVERGENCE_DISTANCE_M, getAccuracyM(fix));
  if (!hasDiverged || headingDeg === null) {
    const isClear = state.approachedHazard === null && state.announcedNearbyKey === null;
    const cleared = isClear
      ? state
      : { ...state, approachedHazard: null, announcedNearbyKey: null };
    return { state: cleared, announcements: [] };
  }
  const approachedHazard = findApproachedHazard(nearbyHazards, fix, headingDeg);
  if (approachedHazard === null || approachedHazard.hazard.key === state.announcedNearbyKey) {
    return { state: { ...state, approachedHazard }, announcements: [] };
  }
  return {
    state: { ...state, approachedHazard, announcedNearbyKey: approachedHazard.hazard.key },
    announcements: [{ type: 'nearbyHazard', ...approachedHazard }],
  };
}

/** Everything that is due to be announced, with the state that records it as announced. */
export function collectAnnouncements(context: GuidanceContext, state: GuidanceState): Announced {
  const nearby = announceNearbyHazard(context, state);
  const maneuver = announceManeuver(context, nearby.state);
  const hazard = announceRouteHazard(context, maneuver.state);
  return {
    state: hazard.state,
    announcements: [...nearby.announcements, ...maneuver.announcements, ...hazard.announcements],
  };
}
