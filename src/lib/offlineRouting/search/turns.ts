/** What it costs to pass a node, and whether a turn there is allowed. */
import { getTurnAngleDeg } from '@/lib/geo/geometry';

import { NodeKind, ROUNDABOUT } from '../graph/format';
import type { RoadTile } from '../graph/roadTile';
import { getFlags, type PathStep } from './pathStep';

/** By `NodeKind`. A private gate is often locked, and costs a long detour. */
export const NODE_DURATIONS_S = [0, 2, 30, 30, Infinity];
export const NODE_PENALTIES_S = [0, 0, 300, 3600, Infinity];

const STRAIGHT_DURATION_S = 0.3;
const RIGHT_TURN_DURATION_S = 3;
const LEFT_TURN_DURATION_S = 6;
const U_TURN_DURATION_S = 30;
const MIN_TURN_ANGLE_DEG = 45;
const MIN_U_TURN_ANGLE_DEG = 155;
const MAX_MEDIAN_WIDTH_M = 40;
/** A shorter loop that returns along the same road is a turning circle. A longer one is a block. */
const MAX_TURNING_LOOP_LENGTH_M = 150;

export function getTurnDurationS(angleDeg: number, isUTurn: boolean): number {
  if (isUTurn) return U_TURN_DURATION_S;
  if (angleDeg > MIN_TURN_ANGLE_DEG) return RIGHT_TURN_DURATION_S;
  return angleDeg < -MIN_TURN_ANGLE_DEG ? LEFT_TURN_DURATION_S : STRAIGHT_DURATION_S;
}

/** A vehicle turns round at a junction or a road's end, never at the mouth of a restriction. */
export function mayReverseAt(tile: RoadTile, node: number): boolean {
  const exitCount = tile.exitOffsets[node + 1] - tile.exitOffsets[node];
  return exitCount !== 2 && tile.nodeKinds[node] !== NodeKind.blocked;
}

/** True if `edge`, which starts where `step` ends, takes the vehicle back the way it came. */
export function isUTurn(step: PathStep, edge: number, angleDeg: number): boolean {
  const { tile } = step;
  if (edge === (step.edge ^ 1)) return true;
  if (tile.flags[edge >> 1] & ROUNDABOUT) return false;
  if (tile.isDrivable(edge ^ 1)) return closesTurningLoop(step, edge);
  return (
    (isOneWay(step) && Math.abs(angleDeg) >= MIN_U_TURN_ANGLE_DEG) || crossesMedian(step, edge)
  );
}

function isOneWay({ tile, edge }: PathStep): boolean {
  return !tile.isDrivable(edge ^ 1);
}

function crossesMedian(step: PathStep, edge: number): boolean {
  const bearingDeg = step.tile.getStartBearingDeg(edge);
  let widthM = step.endM - step.startM;
  for (let other = step.previous; other && widthM <= MAX_MEDIAN_WIDTH_M; other = other.previous) {
    if (getFlags(other) & ROUNDABOUT) return false;
    const angleDeg = getTurnAngleDeg(other.tile.getEndBearingDeg(other.edge), bearingDeg);
    if (isOneWay(other) && Math.abs(angleDeg) >= MIN_U_TURN_ANGLE_DEG) return true;
    widthM += other.endM - other.startM;
  }
  return false;
}

function closesTurningLoop(step: PathStep, edge: number): boolean {
  let loopLengthM = 0;
  for (let other: PathStep | null = step; other; other = other.previous) {
    if (other.edge === (edge ^ 1) && other.tile.key === step.tile.key) return true;
    loopLengthM += other.endM - other.startM;
    if (loopLengthM > MAX_TURNING_LOOP_LENGTH_M || getFlags(other) & ROUNDABOUT) return false;
  }
  return false;
}

/**
 * Advances the turn restrictions that `step` has begun by `edgeId`.
 * Returns those that remain pending, or 'forbidden' if `edgeId` completes one.
 */
export function advanceTurnRestrictions(
  step: PathStep,
  edgeId: number,
): number[][] | null | 'forbidden' {
  const begun = step.tile.forbiddenTurns.get(step.edge);
  if (!begun && !step.pendingTurns) return null;
  const matching = [...(begun ?? []), ...(step.pendingTurns ?? [])].filter(
    (sequence) => sequence[0] === edgeId,
  );
  if (matching.some((sequence) => sequence.length === 1)) return 'forbidden';
  return matching.length > 0 ? matching.map((sequence) => sequence.slice(1)) : null;
}
