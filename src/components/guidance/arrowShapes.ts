import type { LaneDirection, Maneuver } from '@/lib/guidance/types';

/** An arrow in a 48×48 box, drawn for a right turn. `backdrop` is the road that is not taken. */
export interface ArrowShape {
  shaft: string;
  head: { x: number; y: number; angleDeg: number };
  backdrop?: string;
  isMirrored?: boolean;
}

function mirrorShape(shape: ArrowShape): ArrowShape {
  return { ...shape, isMirrored: true };
}

const STRAIGHT: ArrowShape = { shaft: 'M24 44V17', head: { x: 24, y: 17, angleDeg: 0 } };
const SLIGHT: ArrowShape = {
  shaft: 'M16 44V32q0-5 3.5-8.5L28 15',
  head: { x: 28, y: 15, angleDeg: 45 },
};
const TURN: ArrowShape = {
  shaft: 'M11 44V27a10 10 0 0 1 10-10H31',
  head: { x: 31, y: 17, angleDeg: 90 },
};
const SHARP: ArrowShape = { shaft: 'M12 44V8L30 26', head: { x: 30, y: 26, angleDeg: 135 } };
const U_TURN: ArrowShape = {
  shaft: 'M10 44V18a11.5 11.5 0 0 1 23 0V28',
  head: { x: 33, y: 28, angleDeg: 180 },
};
const EXIT: ArrowShape = {
  shaft: 'M13 44V40q0-7 5-12L30 16',
  head: { x: 30, y: 16, angleDeg: 45 },
  backdrop: 'M13 44V6',
};
const KEEP: ArrowShape = {
  shaft: 'M22 44V36q0-6 3.5-11L31 17',
  head: { x: 31, y: 17, angleDeg: 35 },
  backdrop: 'M22 44V36q0-6-3.5-11L8 10',
};
const KEEP_STRAIGHT: ArrowShape = {
  ...STRAIGHT,
  backdrop: 'M24 42q0-6 5-10L42 22M24 42q0-6-5-10L6 22',
};
const MERGE: ArrowShape = {
  shaft: 'M12 44C12 32 30 34 30 20V17',
  head: { x: 30, y: 17, angleDeg: 0 },
  backdrop: 'M30 44V20',
};

/** The types without a shape are drawn by `ManeuverIcon`. */
export const MANEUVER_SHAPES: Record<Maneuver['type'], ArrowShape | null> = {
  depart: STRAIGHT,
  continue: STRAIGHT,
  slightRight: SLIGHT,
  slightLeft: mirrorShape(SLIGHT),
  right: TURN,
  left: mirrorShape(TURN),
  sharpRight: SHARP,
  sharpLeft: mirrorShape(SHARP),
  uturnRight: U_TURN,
  uturnLeft: mirrorShape(U_TURN),
  rampRight: EXIT,
  rampLeft: mirrorShape(EXIT),
  rampStraight: STRAIGHT,
  exitRight: EXIT,
  exitLeft: mirrorShape(EXIT),
  keepRight: KEEP,
  keepLeft: mirrorShape(KEEP),
  keepStraight: KEEP_STRAIGHT,
  mergeRight: MERGE,
  mergeLeft: mirrorShape(MERGE),
  merge: mirrorShape(MERGE),
  ferryExit: STRAIGHT,
  roundaboutExit: { ...SLIGHT, backdrop: 'M16 32a9 9 0 0 0-12-9' },
  roundaboutEnter: null,
  ferryEnter: null,
  arrive: null,
  arriveLeft: null,
  arriveRight: null,
};

const LANE_STRAIGHT: ArrowShape = { shaft: 'M24 44V15', head: { x: 24, y: 15, angleDeg: 0 } };
const LANE_SLIGHT: ArrowShape = {
  shaft: 'M24 44V36q0-5 3.5-8.5L34 21',
  head: { x: 34, y: 21, angleDeg: 45 },
};
const LANE_TURN: ArrowShape = {
  shaft: 'M24 44V34a8 8 0 0 1 8-8H35',
  head: { x: 35, y: 26, angleDeg: 90 },
};
const LANE_SHARP: ArrowShape = { shaft: 'M24 44V20L36 32', head: { x: 36, y: 32, angleDeg: 135 } };

/** Lane arrows share one stem, so that a lane's directions can be drawn over each other. */
export const LANE_SHAPES: Record<LaneDirection, ArrowShape> = {
  none: LANE_STRAIGHT,
  through: LANE_STRAIGHT,
  slightRight: LANE_SLIGHT,
  slightLeft: mirrorShape(LANE_SLIGHT),
  mergeRight: LANE_SLIGHT,
  mergeLeft: mirrorShape(LANE_SLIGHT),
  right: LANE_TURN,
  left: mirrorShape(LANE_TURN),
  sharpRight: LANE_SHARP,
  sharpLeft: mirrorShape(LANE_SHARP),
  uturn: { shaft: 'M24 44V19a7.5 7.5 0 0 0-15 0V27', head: { x: 9, y: 27, angleDeg: 180 } },
};

const RING_RADIUS = 9;
const RING_CENTER = 24;
const EXIT_ARM_RADIUS = 14;
/** A sharper exit would be drawn over the entry. */
const MAX_EXIT_ANGLE_DEG = 130;

function getRingPoint(angleDeg: number, radius: number): { x: number; y: number } {
  const angleRad = (angleDeg * Math.PI) / 180;
  return {
    x: RING_CENTER + radius * Math.sin(angleRad),
    y: RING_CENTER - radius * Math.cos(angleRad),
  };
}

/** A counter-clockwise roundabout, left at `exitAngleDeg`: 0 is straight on and 90 is right. */
export function createRoundaboutShape(exitAngleDeg: number): ArrowShape {
  const angleDeg = Math.max(-MAX_EXIT_ANGLE_DEG, Math.min(MAX_EXIT_ANGLE_DEG, exitAngleDeg));
  const exit = getRingPoint(angleDeg, RING_RADIUS);
  const head = getRingPoint(angleDeg, EXIT_ARM_RADIUS);
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0 ${angleDeg < 0 ? 1 : 0} 0 ${exit.x} ${exit.y}`;
  return {
    shaft: `M24 45V33${arc}L${head.x} ${head.y}`,
    head: { ...head, angleDeg },
    backdrop: 'M24 33a9 9 0 0 0 0-18a9 9 0 0 0 0 18',
  };
}
