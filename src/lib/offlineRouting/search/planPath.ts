/** Chooses a leg's path: the pass rule, the exit from a closed road, and why there is no path. */
import { NodeKind, UNPAVED } from '../graph/format';
import type { RoadNetwork } from '../graph/roadNetwork';
import { type EdgePosition, isAlongHeading } from '../graph/snapping';
import { getRuleKey } from '../graph/tileRestrictions';
import { OfflineRouteError } from '../offlineRouteError';
import { isClosedByMarginOnly, isRestrictionViolated } from '../restrictions';
import type { LimitingRestriction, Restriction } from '../types';
import { type Costing, DEAD_END_TURN_PENALTY_S, type Stretch } from './costing';
import type { Path, PathQuery } from './pathQuery';
import { PathSearch } from './pathSearch';
import { getExitedZones, listSteps } from './pathStep';

const MAX_PASS_DURATION_RATIO = 1.5;
const MAX_ADDED_UNPAVED_DISTANCE_M = 100;
const NODE_RADIUS_M = 2;
const CLOSURE_MOUTH_LENGTH_M = 5;
/** A detour that costs this much more breaks a rule that ranks above the pass rule. */
const RULE_PENALTY_THRESHOLD_S = DEAD_END_TURN_PENALTY_S / 2;

export async function planPath(
  network: RoadNetwork,
  requestCosting: Costing,
  query: PathQuery,
  legIndex: number,
): Promise<Path> {
  const findPath = (costing: Costing, maxDurationS?: number) =>
    new PathSearch(network, costing, query, maxDurationS).findPath();

  let costing = requestCosting;
  const search = new PathSearch(network, costing, query);
  let path = await search.findPath();
  if (!path) {
    const hasExit = search.reachedOpenRoad || !query.startsOnClosedRoad;
    throw await explainFailure(network, costing, query, hasExit, legIndex);
  }

  if (listSteps(path.lastStep).some((step) => getExitedZones(step) & UNPAVED)) {
    const alternatingCosting = costing.withOptions({ alternatesSurfaces: true });
    const alternating = await findPath(alternatingCosting);
    if (alternating && measureUnpavedM(alternating) < measureUnpavedM(path)) {
      costing = alternatingCosting;
      path = alternating;
    }
  }

  const restrictions = findRestrictions(costing, listSteps(path.lastStep));
  if (!restrictions.some(({ kind }) => kind === 'hazardousPass')) return path;
  const maxDurationS = path.durationS * MAX_PASS_DURATION_RATIO;
  const detour = await findPath(costing.withOptions({ avoidsPasses: true }), maxDurationS);
  const isAcceptable =
    detour &&
    detour.cost - path.cost < RULE_PENALTY_THRESHOLD_S &&
    measureUnpavedM(detour) <= measureUnpavedM(path) + MAX_ADDED_UNPAVED_DISTANCE_M;
  return isAcceptable ? detour : path;
}

function measureUnpavedM({ lastStep }: Path): number {
  return listSteps(lastStep)
    .filter((step) => step.zones & UNPAVED)
    .reduce((totalM, step) => totalM + step.endM - step.startM, 0);
}

/**
 * A driver just past a node is at that node, as far as GPS can tell, so this adds the roads that
 * meet there. On a closed road it reaches farther. It never moves the driver forward.
 */
export function addNodeBehind(
  costing: Costing,
  origins: EdgePosition[],
  headingDeg?: number,
): EdgePosition[] {
  if (headingDeg === undefined) return origins;
  const maxOffsetM = isOnClosedRoad(costing, origins) ? CLOSURE_MOUTH_LENGTH_M : NODE_RADIUS_M;
  const nodeOrigins = origins
    .filter((origin) => origin.offsetM <= maxOffsetM && isAlongHeading(origin, headingDeg))
    .filter(({ tile, edge }) => tile.nodeKinds[tile.startNodes[edge]] !== NodeKind.blocked)
    .flatMap(({ tile, edge, distanceM }) =>
      tile
        .getExits(tile.startNodes[edge])
        .filter((exit) => tile.isDrivable(exit))
        .map((exit) => ({
          tile,
          edge: exit,
          offsetM: 0,
          distanceM,
          bearingDeg: tile.getStartBearingDeg(exit),
        })),
    );
  return [...origins, ...nodeOrigins];
}

/** True if the road is closed, at the position itself, in every direction that a car could take. */
export function isOnClosedRoad(costing: Costing, positions: EdgePosition[]): boolean {
  return positions.every(({ tile, edge, offsetM }) =>
    isClosed(costing, { tile, edge, startM: offsetM, endM: offsetM, zones: 0 }),
  );
}

function isClosed(costing: Costing, stretch: Stretch): boolean {
  return costing.findSpans(stretch).some((span) => span.isClosed);
}

function findRestrictions(costing: Costing, stretches: Stretch[]): Restriction[] {
  return stretches
    .flatMap((stretch) => costing.findSpans(stretch))
    .flatMap(({ restriction }) => restriction ?? []);
}

/** Searches again for the path that crosses the fewest closures, and names those. */
async function explainFailure(
  network: RoadNetwork,
  costing: Costing,
  query: PathQuery,
  hasExit: boolean,
  legIndex: number,
): Promise<OfflineRouteError> {
  const explainingCosting = costing.withOptions({ crossesClosures: true });
  const search = new PathSearch(network, explainingCosting, {
    ...query,
    startsOnClosedRoad: false,
  });
  const path = await search.findPath();
  const steps = path ? listSteps(path.lastStep) : [];
  const listLimits = (stretches: Stretch[]) =>
    listLimitingRestrictions(findRestrictions(costing, stretches), costing, legIndex);
  const openIndex = steps.findIndex((step) => !isClosed(costing, step));
  if (!hasExit) {
    const closedSteps = openIndex < 0 ? steps : steps.slice(0, openIndex);
    return new OfflineRouteError('no_safe_exit', listLimits(closedSteps));
  }
  if (!path && (search.reachedPackBorder || query.destinations.length === 0)) {
    return new OfflineRouteError('outside_packs');
  }
  // The closed road on which the driver starts has an exit, and is not what stops the route.
  const onwardLimits = listLimits(
    steps.slice(query.startsOnClosedRoad ? Math.max(openIndex, 0) : 0),
  );
  return new OfflineRouteError(
    'no_safe_route',
    onwardLimits.length > 0 ? onwardLimits : listLimits(steps),
  );
}

function listLimitingRestrictions(
  restrictions: Restriction[],
  { request }: Costing,
  legIndex: number,
): LimitingRestriction[] {
  const byRule = new Map<string, LimitingRestriction>();
  for (const restriction of restrictions) {
    const key = getRuleKey(restriction);
    if (!isRestrictionViolated(restriction, request) || byRule.has(key)) continue;
    const marginOnly = isClosedByMarginOnly(restriction, request);
    byRule.set(key, { ...restriction, legIndex, marginOnly });
  }
  return [...byRule.values()];
}
