import type { RoadNetwork } from '../graph/roadNetwork';
import { getRuleKey } from '../graph/tileRestrictions';
import { OfflineRouteError } from '../offlineRouteError';
import { isClosedByMarginOnly, isRestrictionViolated } from '../restrictions';
import type { LimitingRestriction, Restriction } from '../types';
import type { Costing, Stretch } from './costing';
import type { PathQuery } from './pathQuery';
import { PathSearch } from './pathSearch';
import { listSteps } from './pathStep';

/** Searches again for the path that crosses the fewest closures, and names those. */
export async function explainFailure(
  network: RoadNetwork,
  costing: Costing,
  query: PathQuery,
  reachedOpenRoad: boolean,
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
    listLimitingRestrictions(costing.findRestrictions(stretches), costing, legIndex);
  const openIndex = steps.findIndex((step) => !costing.isClosed(step));
  if (query.startsOnClosedRoad && !reachedOpenRoad) {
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
