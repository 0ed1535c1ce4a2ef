import type { ManeuverAnnouncement } from '@/lib/guidance/guidanceState';
import { isArrival, type RoutePlan } from '@/lib/guidance/routePlan';

import type { SimulatedVehicle } from '../../../../dev/simulator/simulatedVehicle';

const MIN_FINAL_LEAD_S = 3;
const MIN_LANE_LEAD_S = 30;
const HIGHWAY_SPEED_MPS = 24;
/** Two miles, less the distance that one dropout's extrapolation can be out by. */
const MIN_EARLY_DISTANCE_M = 3100;
/** A prompt is required only if the driver was on the route, and past the last turn, in time. */
const NEW_ROUTE_GRACE_S = 12;
const LANE_OPPORTUNITY_S = 55;
const EARLY_OPPORTUNITY_M = 3600;

/** Judges the prompts for one route against where the vehicle really was. */
export function createPromptAudit(plan: RoutePlan) {
  const prompts: { prompt: ManeuverAnnouncement; timeS: number; alongM: number }[] = [];
  const samples: { timeS: number; alongM: number; speedMps: number }[] = [];
  const findSampleAt = (alongM: number) => samples.find((sample) => sample.alongM >= alongM);

  function findStepFaults(stepIndex: number): string[] {
    const step = plan.steps[stepIndex];
    const reached = findSampleAt(step.startM);
    if (!reached || isArrival(step.maneuver)) return [];
    if (reached.timeS - samples[0].timeS < NEW_ROUTE_GRACE_S) return [];

    const own = prompts.filter(({ prompt }) => prompt.stepIndex === stepIndex);
    const final =
      prompts.find(({ prompt }) => prompt.thenStep === step && prompt.stage === 'final') ??
      own.find(({ prompt }) => prompt.stage === 'final');
    const faults = [];
    if (!final) faults.push('missed final prompt');
    else if (reached.timeS - final.timeS < MIN_FINAL_LEAD_S) faults.push('late final prompt');
    if (new Set(own.map(({ prompt }) => prompt.stage)).size < own.length) {
      faults.push('repeated prompt');
    }

    const opened = findSampleAt(plan.steps[stepIndex - 1]?.endM ?? 0)!;
    const lanePrompt = own.find(({ prompt }) => prompt.includesLanes);
    const isLaneAdviceDue =
      step.maneuver.laneDetails.length > 1 &&
      reached.timeS - opened.timeS >= LANE_OPPORTUNITY_S &&
      samples.some(
        ({ timeS, speedMps }) =>
          timeS === reached.timeS - LANE_OPPORTUNITY_S && speedMps >= HIGHWAY_SPEED_MPS,
      );
    if (isLaneAdviceDue && !(lanePrompt && reached.timeS - lanePrompt.timeS >= MIN_LANE_LEAD_S)) {
      faults.push('late lane prompt');
    }

    const early = own.find(({ prompt }) => prompt.stage === 'early');
    const isEarlyPromptDue =
      step.startM - opened.alongM >= EARLY_OPPORTUNITY_M &&
      [EARLY_OPPORTUNITY_M, MIN_EARLY_DISTANCE_M].every(
        (distanceM) => findSampleAt(step.startM - distanceM)!.speedMps >= HIGHWAY_SPEED_MPS,
      );
    if (isEarlyPromptDue && !(early && step.startM - early.alongM >= MIN_EARLY_DISTANCE_M)) {
      faults.push('late two-mile prompt');
    }
    return faults.map((fault) => `${fault} for step ${stepIndex}, "${step.maneuver.instruction}"`);
  }

  return {
    recordPosition: (timeS: number, { alongM, speedMps }: SimulatedVehicle) =>
      void samples.push({ timeS, alongM, speedMps }),
    recordPrompt: (timeS: number, prompt: ManeuverAnnouncement, alongM: number) =>
      void prompts.push({ prompt, timeS, alongM }),
    isEmpty: () => samples.length === 0,
    findFaults: () => plan.steps.flatMap((_step, stepIndex) => findStepFaults(stepIndex)),
  };
}
