import { ENDS_ROAD, STARTS_ROAD } from '../graph/format';
import type { LaneDirection, Maneuver, ManeuverType } from '../types';
import type { DrivenStep } from './drivenSteps';

const LEFT: LaneDirection[] = ['left', 'slightLeft', 'sharpLeft'];
const RIGHT: LaneDirection[] = ['right', 'slightRight', 'sharpRight'];
const AHEAD: LaneDirection[] = ['through', 'none'];

/** The lane markings that suit each maneuver, best first. */
const SUITABLE_DIRECTIONS: Partial<Record<ManeuverType, LaneDirection[]>> = {
  continue: AHEAD,
  rampStraight: AHEAD,
  left: LEFT,
  rampLeft: LEFT,
  sharpLeft: ['sharpLeft', 'left'],
  uturnLeft: ['uturn', 'left'],
  slightLeft: ['slightLeft', 'left'],
  exitLeft: ['slightLeft', 'left'],
  right: RIGHT,
  rampRight: RIGHT,
  sharpRight: ['sharpRight', 'right'],
  slightRight: ['slightRight', 'right'],
  exitRight: ['slightRight', 'right'],
  keepLeft: ['slightLeft', 'left', ...AHEAD],
  keepRight: ['slightRight', 'right', ...AHEAD],
};

/** The lanes at the end of `approach`, or none unless a marking suits the maneuver. */
export function describeLanes(
  approach: DrivenStep | undefined,
  type: ManeuverType,
): Pick<Maneuver, 'lanes' | 'laneDetails'> {
  const lanes = (approach && getLanesAtEnd(approach)) ?? [];
  const direction = SUITABLE_DIRECTIONS[type]?.find((candidate) =>
    lanes.some((lane) => lane.includes(candidate)),
  );
  if (!direction) return { lanes: null, laneDetails: [] };
  const usableDirections = AHEAD.includes(direction) ? AHEAD : [direction];
  return {
    lanes: lanes.map((lane) => lane.join(';')),
    laneDetails: lanes.map((directions) => {
      const activeDirection = directions.find((other) => usableDirections.includes(other)) ?? null;
      return { directions, usable: activeDirection !== null, activeDirection };
    }),
  };
}

/** A road's lane markings describe the junction at its end, not those along it. */
function getLanesAtEnd({ edge, flags, signs }: DrivenStep): LaneDirection[][] | null | undefined {
  const direction = edge & 1;
  return flags & (direction === 0 ? ENDS_ROAD : STARTS_ROAD) ? signs.lanes?.[direction] : null;
}
