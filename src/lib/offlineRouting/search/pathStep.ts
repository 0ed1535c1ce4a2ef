import type { Stretch } from './costing';

/** The last stretch of a path, and the state of the search after driving it. */
export interface PathStep extends Stretch {
  previous: PathStep | null;
  cost: number;
  /** Since the origin. */
  durationS: number;
  /** The zones that the path has been in since its origin, which it may leave for free. */
  originZones: number;
  /** The rest of each turn restriction whose via roads the path is on, as edge ids. */
  pendingTurns: number[][] | null;
  /** True if the vehicle turns round to begin this step. */
  isUTurn: boolean;
}

export function listSteps(lastStep: PathStep): PathStep[] {
  const steps = [];
  for (let step: PathStep | null = lastStep; step; step = step.previous) steps.push(step);
  return steps.reverse();
}

/** The zones that the path leaves to begin `step`, after entering them on its way. */
export function getExitedZones({ previous, zones }: PathStep): number {
  return previous ? previous.zones & ~previous.originZones & ~zones : 0;
}

export function getFlags({ tile, edge }: Pick<Stretch, 'tile' | 'edge'>): number {
  return tile.flags[edge >> 1];
}

export function startsAtBorder({ tile, edge }: Stretch): boolean {
  return tile.isBorderNode(tile.startNodes[edge]);
}
