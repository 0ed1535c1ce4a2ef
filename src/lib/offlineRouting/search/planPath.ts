/** Applies the rules that compare two whole paths. */
import { UNPAVED } from '../graph/format';
import type { RoadNetwork } from '../graph/roadNetwork';
import { type Costing, DEAD_END_TURN_PENALTY_S } from './costing';
import type { Path, PathQuery } from './pathQuery';
import { PathSearch } from './pathSearch';
import { getExitedZones, listSteps } from './pathStep';

const MAX_PASS_DURATION_RATIO = 1.5;
/** A detour that costs this much more breaks a rule that ranks above the pass rule. */
const RULE_PENALTY_THRESHOLD_S = DEAD_END_TURN_PENALTY_S / 2;

export async function planPath(
  network: RoadNetwork,
  requestCosting: Costing,
  query: PathQuery,
): Promise<{ path: Path | null; reachedOpenRoad: boolean }> {
  let costing = requestCosting;
  const search = new PathSearch(network, costing, query);
  let path = await search.findPath();
  if (!path) return { path, reachedOpenRoad: search.reachedOpenRoad };

  if (listSteps(path.lastStep).some((step) => getExitedZones(step) & UNPAVED)) {
    const alternatingCosting = costing.withOptions({ alternatesSurfaces: true });
    const alternating = await new PathSearch(network, alternatingCosting, query).findPath();
    if (alternating && measureUnpavedM(alternating) < measureUnpavedM(path)) {
      costing = alternatingCosting;
      path = alternating;
    }
  }

  const restrictions = costing.findRestrictions(listSteps(path.lastStep));
  if (restrictions.some(({ kind }) => kind === 'hazardousPass')) {
    const detourCosting = costing.withOptions({ avoidsPasses: true });
    const maxDurationS = path.durationS * MAX_PASS_DURATION_RATIO;
    const detour = await new PathSearch(network, detourCosting, query, maxDurationS).findPath();
    if (detour && detour.cost - path.cost < RULE_PENALTY_THRESHOLD_S) path = detour;
  }
  return { path, reachedOpenRoad: true };
}

function measureUnpavedM({ lastStep }: Path): number {
  return listSteps(lastStep)
    .filter((step) => step.zones & UNPAVED)
    .reduce((totalM, step) => totalM + step.endM - step.startM, 0);
}
