/** Decides whether a driver needs an instruction at a node, and which. */
import {
  DRIVEWAY,
  FERRY,
  LINK,
  MOTORWAY,
  ROAD_CLASS_MASK,
  ROUNDABOUT,
  SERVICE,
  TRUNK,
} from '../graph/format';
import type { RoadSigns } from '../graph/roadTile';
import type { ManeuverType } from '../types';
import type { DrivenStep } from './drivenSteps';

const MAX_STRAIGHT_ANGLE_DEG = 25;
const MAX_SLIGHT_ANGLE_DEG = 50;
const MIN_SHARP_ANGLE_DEG = 140;
/** Two roads whose directions differ by less are a fork. */
const MAX_FORK_SPREAD_DEG = 45;

/** A road that the driver could take instead. */
interface Branch {
  angleDeg: number;
  flags: number;
}

export function findBranches(from: DrivenStep, to: DrivenStep): Branch[] {
  const { tile } = to;
  return tile
    .getExits(tile.startNodes[to.edge])
    .filter((edge) => edge !== to.edge && edge !== (from.edge ^ 1) && tile.isDrivable(edge))
    .map((edge) => ({
      angleDeg: tile.getTurnAngleDeg(from.edge, edge),
      flags: tile.flags[edge >> 1],
    }));
}

export function isSameRoad(first: RoadSigns, second: RoadSigns): boolean {
  const sharesRef = first.refs?.some((ref) => second.refs?.includes(ref)) ?? false;
  return sharesRef || (first.name !== undefined && first.name === second.name);
}

export function classifyTurn(angleDeg: number): ManeuverType {
  const size = Math.abs(angleDeg);
  if (size <= MAX_STRAIGHT_ANGLE_DEG) return 'continue';
  if (size <= MAX_SLIGHT_ANGLE_DEG) return angleDeg > 0 ? 'slightRight' : 'slightLeft';
  if (size < MIN_SHARP_ANGLE_DEG) return angleDeg > 0 ? 'right' : 'left';
  return angleDeg > 0 ? 'sharpRight' : 'sharpLeft';
}

/** `onward` is the first step after `to` that is not a link, if the leg has one. */
export function classifyJunction(
  from: DrivenStep,
  to: DrivenStep,
  onward: DrivenStep | undefined,
): ManeuverType | null {
  const changedFlags = from.flags ^ to.flags;
  if (changedFlags & FERRY) return to.flags & FERRY ? 'ferryEnter' : 'ferryExit';
  if (changedFlags & ROUNDABOUT)
    return to.flags & ROUNDABOUT ? 'roundaboutEnter' : 'roundaboutExit';
  if (to.flags & ROUNDABOUT) return null;
  if (to.isUTurn) return 'uturnLeft';

  const angleDeg = to.tile.getTurnAngleDeg(from.edge, to.edge);
  const branches = findBranches(from, to);
  if (changedFlags & LINK && to.flags & LINK) {
    return classifyLinkEntry(from, to, onward, angleDeg, branches);
  }
  const isGentle = Math.abs(angleDeg) <= MAX_SLIGHT_ANGLE_DEG;
  if (changedFlags & LINK && from.flags & LINK && isGentle && branches.length === 0) {
    return getRoadClass(to) <= TRUNK && isNamed(to.signs) ? 'merge' : null;
  }
  return classifyRoadChoice(from, to, angleDeg, branches);
}

function isNamed({ name, refs }: RoadSigns): boolean {
  return name !== undefined || refs !== undefined;
}

function getRoadClass({ flags }: { flags: number }): number {
  return flags & ROAD_CLASS_MASK;
}

function findNearestBranch(branches: Branch[], angleDeg: number): Branch {
  return branches.reduce((nearest, branch) =>
    Math.abs(branch.angleDeg - angleDeg) < Math.abs(nearest.angleDeg - angleDeg) ? branch : nearest,
  );
}

function classifyLinkEntry(
  from: DrivenStep,
  to: DrivenStep,
  onward: DrivenStep | undefined,
  angleDeg: number,
  branches: Branch[],
): ManeuverType | null {
  const isGentle = Math.abs(angleDeg) <= MAX_SLIGHT_ANGLE_DEG;
  const roadsAhead = branches.filter((branch) => Math.abs(branch.angleDeg) <= MAX_SLIGHT_ANGLE_DEG);
  const isFork = isGentle && roadsAhead.length > 0;
  const isRight = angleDeg >= (isFork ? findNearestBranch(roadsAhead, 0).angleDeg : 0);
  if (isFork && (getRoadClass(from) === MOTORWAY || to.signs.exit)) {
    return isRight ? 'exitRight' : 'exitLeft';
  }
  const leadsToMotorway =
    getRoadClass(to) === MOTORWAY || (onward && getRoadClass(onward) === MOTORWAY);
  if (leadsToMotorway || to.signs.toward) {
    if (!isFork && Math.abs(angleDeg) <= MAX_STRAIGHT_ANGLE_DEG) return 'rampStraight';
    return isRight ? 'rampRight' : 'rampLeft';
  }
  // A slip lane at an ordinary junction.
  if (isFork) return isRight ? 'slightRight' : 'slightLeft';
  return isGentle && branches.length === 0 ? null : classifyTurn(angleDeg);
}

function classifyRoadChoice(
  from: DrivenStep,
  to: DrivenStep,
  angleDeg: number,
  branches: Branch[],
): ManeuverType | null {
  const continuesRoad = isSameRoad(from.signs, to.signs);
  const isPublicRoad = getRoadClass(to) < SERVICE;
  const rivals = branches.filter(
    (branch) =>
      !(branch.flags & DRIVEWAY && !(to.flags & DRIVEWAY)) &&
      !(
        getRoadClass(branch) === SERVICE &&
        isPublicRoad &&
        getRoadClass(from) === getRoadClass(to)
      ),
  );
  const turn = classifyTurn(angleDeg);
  const isGentle = Math.abs(angleDeg) <= MAX_SLIGHT_ANGLE_DEG;
  if (rivals.length === 0) {
    // A bend needs no instruction, unless it leads onto another road at a junction.
    const node = to.tile.startNodes[to.edge];
    const isJunction = to.tile.getExits(node).length > 2;
    const changesRoad = !continuesRoad && from.signs.name !== to.signs.name;
    return isJunction && changesRoad && !isGentle ? turn : null;
  }
  if (!isGentle) return turn;

  const rival = findNearestBranch(rivals, angleDeg);
  const isLesserRival =
    (rival.flags & LINK && !(to.flags & LINK)) ||
    (continuesRoad && getRoadClass(rival) > getRoadClass(to));
  if (!isLesserRival && Math.abs(rival.angleDeg - angleDeg) <= MAX_FORK_SPREAD_DEG) {
    return angleDeg >= rival.angleDeg ? 'keepRight' : 'keepLeft';
  }
  const isStraightest = rivals.every((other) => Math.abs(other.angleDeg) > Math.abs(angleDeg));
  if ((isStraightest || isLesserRival) && (continuesRoad || !isNamed(to.signs))) return null;
  return turn;
}
