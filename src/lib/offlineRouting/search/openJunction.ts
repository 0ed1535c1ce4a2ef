/** A stop at a junction with an open road is on that road, and has no destination exemption. */
import { NodeKind } from '../graph/format';
import type { RoadTile } from '../graph/roadTile';
import { type EdgePosition, NODE_RADIUS_M } from '../graph/snapping';
import { isRestrictionViolated } from '../restrictions';
import type { ActiveSpan, Costing } from './costing';

/** Replaces each position at the end of a destination-only road with the open roads that meet it. */
export function moveToOpenJunction(costing: Costing, positions: EdgePosition[]): EdgePosition[] {
  return positions.flatMap((position) => {
    const spans = findViolatedSpans(costing, position.tile, position.edge);
    const isDestinationOnly = spans.length > 0 && !spans.some((span) => span.isClosed);
    const openPositions = isDestinationOnly ? listOpenPositionsAtNode(costing, position) : [];
    return openPositions.length > 0 ? openPositions : [position];
  });
}

function findViolatedSpans(costing: Costing, tile: RoadTile, edge: number): ActiveSpan[] {
  return costing
    .findSpans({ tile, edge, startM: 0, endM: tile.lengthsM[edge >> 1] })
    .filter(
      ({ restriction }) => !restriction || isRestrictionViolated(restriction, costing.request),
    );
}

function listOpenPositionsAtNode(
  costing: Costing,
  { tile, edge, offsetM, distanceM }: EdgePosition,
): EdgePosition[] {
  const remainingM = tile.lengthsM[edge >> 1] - offsetM;
  const node = tile.startNodes[offsetM <= remainingM ? edge : edge ^ 1];
  const isAtNode = Math.min(offsetM, remainingM) <= NODE_RADIUS_M;
  if (!isAtNode || tile.nodeKinds[node] === NodeKind.blocked) return [];
  return tile
    .getExits(node)
    .flatMap((exit) => [
      { edge: exit, offsetM: 0, bearingDeg: tile.getStartBearingDeg(exit) },
      {
        edge: exit ^ 1,
        offsetM: tile.lengthsM[exit >> 1],
        bearingDeg: tile.getEndBearingDeg(exit ^ 1),
      },
    ])
    .filter((end) => tile.isDrivable(end.edge))
    .filter((end) => findViolatedSpans(costing, tile, end.edge).length === 0)
    .map((end) => ({ ...end, tile, distanceM }));
}
