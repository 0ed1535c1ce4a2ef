import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '@/lib/geo/geometry';

import { LINK, ROUNDABOUT } from '../graph/format';
import type { RoadSigns } from '../graph/roadTile';
import type { Maneuver, ManeuverType, Stop } from '../types';
import type { DrivenPath, DrivenStep } from './drivenSteps';
import { formatArrival, formatDeparture, formatInstruction } from './instructions';
import { classifyJunction, classifyTurn, findBranches, isSameRoad } from './junctions';
import { describeLanes } from './lanes';

const MAX_CROSSOVER_LENGTH_M = 45;
const MAX_SLIP_LANE_LENGTH_M = 120;
const MIN_ARRIVAL_SIDE_DISTANCE_M = 5;
const TURNS: ManeuverType[] = [
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
];

interface Decision {
  type: ManeuverType;
  stepIndex: number;
  /** The step whose road the instruction names. */
  roadStepIndex: number;
}

/** Without `destination` the path continues on another route, and has no arrival. */
export function buildManeuvers(path: DrivenPath, destination: Stop | null): Maneuver[] {
  const { steps, points } = path;
  const decisions = findDecisions(steps);
  const maneuvers = decisions.map(({ type, stepIndex, roadStepIndex }, index): Maneuver => {
    const step = steps[stepIndex];
    const nextStep = steps[decisions[index + 1]?.stepIndex] as DrivenStep | undefined;
    const road = steps[roadStepIndex].signs;
    const signs = step.flags & LINK ? step.signs : {};
    const fields = {
      type,
      distanceM: Math.round((nextStep?.distanceBeforeM ?? path.distanceM) - step.distanceBeforeM),
      durationS: Math.round((nextStep?.durationBeforeS ?? path.durationS) - step.durationBeforeS),
      shapeIndex: step.startIndex,
      ...describeRoad(road),
      exitNumber: signs.exit ?? null,
      toward: signs.toward ?? [],
      roundaboutExit: type === 'roundaboutEnter' ? countRoundaboutExits(steps, stepIndex) : null,
      ...describeLanes(steps[stepIndex - 1], type),
    };
    if (type !== 'depart') return { ...fields, instruction: formatInstruction(fields) };
    const bearingDeg = getBearingDeg(points[0], points[1]) + (step.isUTurn ? 180 : 0);
    return { ...fields, instruction: formatDeparture(fields, bearingDeg) };
  });
  return destination ? [...maneuvers, buildArrival(path, destination)] : maneuvers;
}

function describeRoad({ name, refs }: RoadSigns): Pick<Maneuver, 'roadName' | 'roadRefs'> {
  return { roadName: name ?? null, roadRefs: refs ?? [] };
}

function findDecisions(steps: DrivenStep[]): Decision[] {
  const decisions: Decision[] = [{ type: 'depart', stepIndex: 0, roadStepIndex: 0 }];
  if (steps[0].isUTurn) decisions.push({ type: 'uturnLeft', stepIndex: 0, roadStepIndex: 0 });
  for (let stepIndex = 1; stepIndex < steps.length; stepIndex++) {
    const step = steps[stepIndex];
    if (!step.startsAtNode) continue;
    const onwardIndex = findOnwardIndex(steps, stepIndex);
    const type = classifyJunction(steps[stepIndex - 1], step, steps[onwardIndex]);
    const last = decisions[decisions.length - 1];
    const combinedType = combineTurns(steps, last, stepIndex, type);
    const staysOnRoad =
      type === 'continue' && isSameRoad(steps[last.roadStepIndex].signs, step.signs);
    if (combinedType) {
      decisions[decisions.length - 1] = { ...last, type: combinedType, roadStepIndex: stepIndex };
    } else if (type && !staysOnRoad) {
      const isSignposted = type === 'exitLeft' || type === 'exitRight' || step.signs.toward;
      const namesOnwardRoad = onwardIndex < steps.length && !isSignposted;
      decisions.push({ type, stepIndex, roadStepIndex: namesOnwardRoad ? onwardIndex : stepIndex });
    }
  }
  return decisions;
}

/** The one maneuver that a driver sees in `last` and the next junction: a median or a slip lane. */
function combineTurns(
  steps: DrivenStep[],
  last: Decision,
  stepIndex: number,
  type: ManeuverType | null,
): ManeuverType | null {
  const first = steps[last.stepIndex];
  const step = steps[stepIndex];
  const gapM = step.distanceBeforeM - first.distanceBeforeM;
  if (!TURNS.includes(last.type) || gapM > MAX_SLIP_LANE_LENGTH_M) return null;
  if (type === 'uturnLeft') {
    const isCrossover = gapM <= MAX_CROSSOVER_LENGTH_M && step.edge !== (first.edge ^ 1);
    return isCrossover ? type : null;
  }
  const isSlipLane =
    steps.slice(last.stepIndex, stepIndex).every(({ flags }) => flags & LINK) &&
    stepIndex === last.roadStepIndex;
  if (!isSlipLane || type === 'merge') return null;
  const approach = steps[last.stepIndex - 1];
  const bearingBeforeDeg = approach.tile.getEndBearingDeg(approach.edge);
  return classifyTurn(getTurnAngleDeg(bearingBeforeDeg, step.tile.getStartBearingDeg(step.edge)));
}

/** The first step from `stepIndex` that is neither a link nor a roundabout, or the step count. */
function findOnwardIndex(steps: DrivenStep[], stepIndex: number): number {
  let index = stepIndex;
  while (index < steps.length && steps[index].flags & (LINK | ROUNDABOUT)) index++;
  return index;
}

/** Null if the leg ends inside the roundabout. */
function countRoundaboutExits(steps: DrivenStep[], entryIndex: number): number | null {
  let exitCount = 1;
  for (let index = entryIndex + 1; index < steps.length; index++) {
    if (!(steps[index].flags & ROUNDABOUT)) return exitCount;
    if (steps[index].startsAtNode) exitCount += findBranches(steps[index - 1], steps[index]).length;
  }
  return null;
}

function buildArrival({ points }: DrivenPath, destination: Stop): Maneuver {
  const [beforeEnd, end] = points.slice(-2);
  const angleDeg = getTurnAngleDeg(getBearingDeg(beforeEnd, end), getBearingDeg(end, destination));
  const isBeside =
    getDistanceM(end, destination) >= MIN_ARRIVAL_SIDE_DISTANCE_M &&
    Math.abs(Math.abs(angleDeg) - 90) < 60;
  const sideType = angleDeg > 0 ? 'arriveRight' : 'arriveLeft';
  const type = isBeside ? sideType : 'arrive';
  return {
    type,
    instruction: formatArrival(type, destination.label),
    distanceM: 0,
    durationS: 0,
    shapeIndex: points.length - 1,
    ...describeRoad({}),
    exitNumber: null,
    toward: [],
    roundaboutExit: null,
    ...describeLanes(undefined, type),
  };
}
