import type { RoadNetwork } from '../graph/roadNetwork';
import { OfflineRouteError } from '../offlineRouteError';
import { findViolatedRestrictions } from '../restrictions';
import type { Costing, Stretch } from './costing';
import { listDistinctRestrictions } from './distinctRestrictions';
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
  const listLimits = (stretches: Stretch[]) => {
    const violated = findViolatedRestrictions(costing.findRestrictions(stretches), costing.request);
    return listDistinctRestrictions(violated, costing.request, legIndex);
  };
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
