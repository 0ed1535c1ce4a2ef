import { TUNNEL } from '../graph/format';
import { getRuleKey } from '../graph/tileRestrictions';
import { isClosingRestriction } from '../restrictions';
import { type Costing, overlapsStretch } from '../search/costing';
import type { PathStep } from '../search/pathStep';
import type { Route, Stop } from '../types';
import { buildDrivenPath, type DrivenPath, type DrivenStep, findVertexAt } from './drivenSteps';
import { buildManeuvers } from './maneuvers';
import type { RouteSection } from './section';
import { buildWarnings } from './warnings';

/** `origin` is null where an earlier leg reports it, `destination` where another route continues. */
export function buildSection(
  lastStep: PathStep,
  costing: Costing,
  origin: Stop | null,
  destination: Stop | null,
): RouteSection {
  const path = buildDrivenPath(lastStep);
  const speedLimits = findRuns(path, ({ signs, edge }) => signs.limitsKph?.[edge & 1] ?? 0);
  return {
    points: path.points,
    maneuvers: buildManeuvers(path, destination),
    speedLimits: speedLimits.map(({ value, ...span }) => ({ ...span, speedKph: value })),
    tunnels: findRuns(path, ({ flags }) => flags & TUNNEL).map(({ startIndex, endIndex }) => ({
      startIndex,
      endIndex,
    })),
    warningDetails: buildWarnings(path, costing, origin, destination),
    routeRestrictions: listRouteRestrictions(path),
  };
}

/** The runs of consecutive steps that share a value other than zero. */
function findRuns({ steps }: DrivenPath, getValue: (step: DrivenStep) => number) {
  const runs: { startIndex: number; endIndex: number; value: number }[] = [];
  for (const step of steps) {
    const value = getValue(step);
    const last = runs[runs.length - 1];
    if (last?.value === value) last.endIndex = step.endIndex;
    else runs.push({ startIndex: step.startIndex, endIndex: step.endIndex, value });
  }
  return runs.filter(({ value }) => value !== 0);
}

/** Every limit on the path, whichever vehicle it affects, once for each unbroken stretch. */
function listRouteRestrictions(path: DrivenPath): Route['routeRestrictions'] {
  const restrictions: Route['routeRestrictions'] = [];
  let previousKeys: string[] = [];
  for (const step of path.steps) {
    const keys: string[] = [];
    for (const span of step.tile.restrictions.spansByEdge.get(step.edge) ?? []) {
      const { restriction } = span;
      if (!isClosingRestriction(restriction) || !overlapsStretch(span, step)) continue;
      const key = getRuleKey(restriction);
      keys.push(key);
      if (previousKeys.includes(key)) continue;
      const shapeIndex = Math.min(findVertexAt(path, step, span.startM), step.endIndex - 1);
      const position = span.isPoint ? {} : path.points[shapeIndex];
      restrictions.push({ ...restriction, ...position, shapeIndex });
    }
    previousKeys = keys;
  }
  return restrictions;
}
