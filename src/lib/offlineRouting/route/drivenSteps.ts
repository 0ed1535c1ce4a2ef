import type { LatLng } from '@/lib/geo/geometry';

import { measureOffsetsM, sliceLine } from '../graph/lines';
import type { RoadSigns } from '../graph/roadTile';
import { getFlags, listSteps, type PathStep, startsAtBorder } from '../search/pathStep';

/** A step with its part of the leg's geometry. */
export interface DrivenStep extends PathStep {
  flags: number;
  signs: RoadSigns;
  /** False where the step only continues the previous one's edge in another tile. */
  startsAtNode: boolean;
  startIndex: number;
  endIndex: number;
  /** The leg's distance and duration before this step. */
  distanceBeforeM: number;
  durationBeforeS: number;
}

export interface DrivenPath {
  steps: DrivenStep[];
  points: LatLng[];
  distanceM: number;
  durationS: number;
}

const MIN_END_STEP_LENGTH_M = 0.5;

export function buildDrivenPath(lastStep: PathStep): DrivenPath {
  const points: LatLng[] = [];
  let distanceM = 0;
  const steps = trimSteps(listSteps(lastStep)).map((step, index) => {
    const shape = getStepShape(step);
    const startIndex = Math.max(points.length - 1, 0);
    points.push(...(index === 0 ? shape : shape.slice(1)));
    const distanceBeforeM = distanceM;
    distanceM += step.endM - step.startM;
    return {
      ...step,
      flags: getFlags(step),
      signs: step.tile.getSigns(step.edge),
      startsAtNode: !startsAtBorder(step),
      startIndex,
      endIndex: points.length - 1,
      distanceBeforeM,
      durationBeforeS: index === 0 ? 0 : (step.previous?.durationS ?? 0),
    };
  });
  return { steps, points, distanceM, durationS: lastStep.durationS };
}

/** The vertex at or before `offsetM` of the step's edge. */
export function findVertexAt({ points }: DrivenPath, step: DrivenStep, offsetM: number): number {
  const offsetsM = measureOffsetsM(points.slice(step.startIndex, step.endIndex + 1));
  const laterIndex = offsetsM.findIndex((vertexM) => vertexM > Math.max(offsetM - step.startM, 0));
  return laterIndex < 0 ? step.endIndex : step.startIndex + laterIndex - 1;
}

export function getRoadLabel({ name, refs }: RoadSigns): string | null {
  return name ?? refs?.[0] ?? null;
}

/** A stop on a junction can snap to a road that the leg never drives. */
function trimSteps(steps: PathStep[]): PathStep[] {
  const hasLength = (step: PathStep) => step.endM - step.startM >= MIN_END_STEP_LENGTH_M;
  const trimmed = steps.filter(
    (step, index) => hasLength(step) || (index > 0 && index < steps.length - 1),
  );
  if (trimmed.length === 0) return steps.slice(0, 1);
  const [first, ...others] = trimmed;
  return [{ ...first, isUTurn: first.isUTurn || steps[0].isUTurn }, ...others];
}

function getStepShape({ tile, edge, startM, endM }: PathStep): LatLng[] {
  const shape = tile.getShape(edge);
  const lengthM = tile.lengthsM[edge >> 1];
  return endM - startM === lengthM ? shape : sliceLine(shape, startM / lengthM, endM / lengthM);
}
