/** Puts a leg's stops on the roads, and searches between them. */
import { getDistanceM } from '@/lib/geo/geometry';

import { NodeKind } from '../graph/format';
import { snapOutsideIslands } from '../graph/islands';
import type { RoadNetwork } from '../graph/roadNetwork';
import { type EdgePosition, isAlongHeading, NODE_RADIUS_M, snapStop } from '../graph/snapping';
import { OfflineRouteError } from '../offlineRouteError';
import type { Costing } from './costing';
import { explainFailure } from './explainFailure';
import { moveToOpenJunction } from './openJunction';
import type { Path, PathQuery } from './pathQuery';
import { planPath } from './planPath';

type LegQuery = Pick<PathQuery, 'origin' | 'destination' | 'headingDeg' | 'findJoin'>;

const CLOSURE_MOUTH_LENGTH_M = 5;
/** A reroute to a farther stop first looks only for the route ahead, which saves snapping the stop. */
const MIN_JOIN_ONLY_DISTANCE_M = 12_000;

export async function planLeg(
  network: RoadNetwork,
  costing: Costing,
  leg: LegQuery,
  legIndex: number,
): Promise<Path> {
  const { origin, destination, headingDeg, findJoin } = leg;
  const createQuery = (snappedOrigins: EdgePosition[], destinations: EdgePosition[]): PathQuery => {
    const origins = moveToOpenJunction(costing, addNodeBehind(costing, snappedOrigins, headingDeg));
    return {
      ...leg,
      origins,
      destinations: moveToOpenJunction(costing, destinations),
      startsOnClosedRoad: isOnClosedRoad(costing, origins),
    };
  };

  const origins = await snapStop(network, origin, headingDeg);
  if (origins.length === 0) throw new OfflineRouteError('outside_packs');
  if (findJoin && getDistanceM(origin, destination) > MIN_JOIN_ONLY_DISTANCE_M) {
    const { path } = await planPath(network, costing, {
      ...createQuery(origins, []),
      isJoinOnly: true,
    });
    if (path) return path;
  }

  const destinations = await snapStop(network, destination);
  if (destinations.length === 0 && !findJoin) throw new OfflineRouteError('outside_packs');
  const query = createQuery(origins, destinations);
  const { path, reachedOpenRoad } = await planPath(network, costing, query);
  if (path) return path;
  const error = await explainFailure(network, costing, query, reachedOpenRoad, legIndex);
  if (error.limitingRestrictions.length > 0) throw error;

  // Not even a car has a path, so a stop may lie on an island.
  const connectedOrigins = await snapOutsideIslands(network, origin, 'origin', headingDeg);
  const connectedDestinations = await snapOutsideIslands(network, destination, 'destination');
  const movesOrigin = isMoved(origins, connectedOrigins);
  const movesDestination = isMoved(destinations, connectedDestinations);
  if (!movesOrigin && !movesDestination) throw error;
  const movedQuery = createQuery(
    movesOrigin ? connectedOrigins : origins,
    movesDestination ? connectedDestinations : destinations,
  );
  const retry = await planPath(network, costing, movedQuery);
  if (retry.path) return retry.path;
  throw await explainFailure(network, costing, movedQuery, retry.reachedOpenRoad, legIndex);
}

function isMoved([nearest]: EdgePosition[], connected: EdgePosition[]): boolean {
  return (
    connected.length > 0 &&
    !connected.some(({ tile, edge }) => tile === nearest.tile && edge === nearest.edge)
  );
}

/**
 * A driver just past a node is at that node, as far as GPS can tell, so this adds the roads that
 * meet there. On a closed road it reaches farther. It never moves the driver forward.
 */
function addNodeBehind(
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
function isOnClosedRoad(costing: Costing, positions: EdgePosition[]): boolean {
  return positions.every(({ tile, edge, offsetM }) =>
    costing.isClosed({ tile, edge, startM: offsetM, endM: offsetM }),
  );
}
