import {
  type GuidanceState,
  isOnRoute,
  type ManeuverAnnouncement,
  type PromptStage,
} from './guidanceState';
import type { RoutePlan } from './routePlan';

/** About 50 mph. */
export const HIGHWAY_SPEED_MPS = 22;
export const TWO_MILES_M = 3219;
/** On a longer stretch the driver is told how long it is. */
const LONG_STRETCH_M = 5000;
/** Lane advice is due 30 s ahead; the rest covers speaking it, and speeding up. */
const PREPARE_LEAD_S = 40;
const MIN_PREPARE_DISTANCE_M = 200;
const FINAL_LEAD_S = 9;
const MIN_FINAL_DISTANCE_M = 50;
/** The time that it takes to speak one prompt. */
const PROMPT_DURATION_S = 6;
/** A step announced with "then" is announced again after this long, as after a red light. */
const CHAIN_MEMORY_MS = 20_000;

const STAGE_ORDER: Record<PromptStage, number> = { continue: 0, early: 1, prepare: 2, final: 3 };

/** The latest stage that is due. One that the next stage would interrupt is left out. */
function findDueStage(distanceM: number, speedMps: number): PromptStage | null {
  const promptLengthM = speedMps * PROMPT_DURATION_S;
  const finalM = Math.max(MIN_FINAL_DISTANCE_M, speedMps * FINAL_LEAD_S);
  const prepareM = Math.max(MIN_PREPARE_DISTANCE_M, speedMps * PREPARE_LEAD_S);
  if (distanceM <= finalM) return 'final';
  if (distanceM <= finalM + promptLengthM) return null;
  if (distanceM <= prepareM) return 'prepare';
  if (distanceM <= prepareM + promptLengthM) return null;
  // Two seconds early, so that a fix falls before the two-mile mark.
  if (distanceM <= TWO_MILES_M + speedMps * 2)
    return speedMps >= HIGHWAY_SPEED_MPS ? 'early' : null;
  return distanceM > LONG_STRETCH_M ? 'continue' : null;
}

function isCoveredByChain(plan: RoutePlan, state: GuidanceState): boolean {
  const { lastPrompt, stepIndex, nowMs } = state;
  return (
    lastPrompt !== null &&
    lastPrompt.stepIndex === stepIndex - 1 &&
    plan.steps[lastPrompt.stepIndex].isChainedToNext &&
    !plan.steps[stepIndex].isChainedToNext &&
    nowMs - lastPrompt.timeMs < CHAIN_MEMORY_MS
  );
}

/** One prompt names two maneuvers, so a third close one is announced during the first. */
function isEnteringChainOfThree({ steps }: RoutePlan, state: GuidanceState): boolean {
  const { lastPrompt, stepIndex, progressM } = state;
  return (
    lastPrompt?.stepIndex === stepIndex &&
    lastPrompt.stage === 'final' &&
    progressM >= steps[stepIndex].endM &&
    steps[stepIndex].isChainedToNext &&
    steps[stepIndex + 1].isChainedToNext
  );
}

function createPrompt(
  plan: RoutePlan,
  state: GuidanceState,
  stage: PromptStage,
): ManeuverAnnouncement {
  const { stepIndex, progressM } = state;
  const step = plan.steps[stepIndex];
  return {
    type: 'maneuver',
    stage,
    stepIndex,
    step,
    thenStep: step.isChainedToNext ? plan.steps[stepIndex + 1] : null,
    distanceM: Math.max(0, step.startM - progressM),
    includesLanes: true,
  };
}

/** The prompt for the next maneuver, if a stage is due that has not been spoken. */
export function findDuePrompt(plan: RoutePlan, state: GuidanceState): ManeuverAnnouncement | null {
  const { stepIndex, lastPrompt } = state;
  const step = plan.steps[stepIndex];
  if (isEnteringChainOfThree(plan, state)) {
    return findDuePrompt(plan, { ...state, stepIndex: stepIndex + 1 });
  }
  const distanceM = step.startM - state.progressM;
  const stage = findDueStage(distanceM, state.speedMps);
  if (stage === null || state.progressM > step.endM || isCoveredByChain(plan, state)) return null;
  if (lastPrompt !== null && lastPrompt.stepIndex > stepIndex) return null;

  const spokenOrder = lastPrompt?.stepIndex === stepIndex ? STAGE_ORDER[lastPrompt.stage] : -1;
  if (STAGE_ORDER[stage] <= spokenOrder) return null;

  const isNear = STAGE_ORDER[stage] >= STAGE_ORDER.prepare;
  const prompt = createPrompt(plan, state, stage);
  return {
    ...prompt,
    thenStep: isNear ? prompt.thenStep : null,
    includesLanes: isNear && spokenOrder < STAGE_ORDER.prepare,
  };
}

/** The prompt for the next maneuver at the current distance, for a driver who asks to hear it. */
export function createRepeatedPrompt(plan: RoutePlan, state: GuidanceState) {
  if (!isOnRoute(state) || state.status !== 'driving') return null;
  const distanceM = plan.steps[state.stepIndex].startM - state.progressM;
  return createPrompt(plan, state, distanceM <= MIN_FINAL_DISTANCE_M ? 'final' : 'prepare');
}
